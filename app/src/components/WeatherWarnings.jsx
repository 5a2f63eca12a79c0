import { isFlagStale } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useTimed } from '../hooks/useTimed';
import { Notice } from './Notice';

export function WeatherWarnings({ beach }) {
  const { t } = useTranslation();
  const isStale = useTimed((now) => isFlagStale(beach, now));
  return (
    <>
      {beach.offshore && (
        <Notice
          icon="weather-windy"
          title={t('weather.offshore')}
          body={t('weather.offshoreWarning')}
        />
      )}
      {isStale && (
        <Notice
          icon="clock-alert-outline"
          title={t('weather.stale')}
          body={t('weather.staleWarning')}
        />
      )}
    </>
  );
}
