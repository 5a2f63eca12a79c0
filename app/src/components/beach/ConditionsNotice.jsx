import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { flagLooks } from '../../theme';
import { joinWithDots, momentText, windText, windWords } from '../../utils/texts';
import { Notice } from '../ui/Notice';

export function ConditionsNotice({ beach }) {
  const { t } = useTranslation();
  const moment = useClockValue((now) => momentText(t, beach.flagUpdatedAt, now));
  const { tone, icon } = flagLooks[beach.flag];
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={joinWithDots(t(`flags.${beach.flag}`), windWords(t, beach))}
      body={joinWithDots(windText(t, beach), t('weather.updated', { moment }))}
    />
  );
}

export function LocalNotes({ beach }) {
  const { t } = useTranslation();
  if (!beach.notes) return null;
  return (
    <Notice
      tone="info"
      icon="map-marker-alert-outline"
      title={t('locker.localNotes')}
      body={beach.notes}
    />
  );
}
