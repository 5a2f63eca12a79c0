import { isFlagStale } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { Notice } from '../ui/Notice';

export function WeatherWarnings({ beach }) {
  const { t } = useTranslation();
  const isStale = useClockValue((now) => isFlagStale(beach, now));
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
