import { calendarDateOf, inOffsetOf } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { flagLooks } from '../../theme';
import { joinWithDots, momentText, windWithTimeText, windWords } from '../../utils/texts';
import { Notice } from '../ui/Notice';

export function ConditionsNotice({ beach }) {
  const { t } = useTranslation();
  const moment = useClockValue((now) => momentText(t, beach.flagUpdatedAt, now));
  const wind = useClockValue((now) => windWithTimeText(t, beach, now));
  const { tone, icon } = flagLooks[beach.flag];
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={joinWithDots(t(`flags.${beach.flag}`), windWords(t, beach))}
      body={[wind, t('weather.updated', { moment })].filter(Boolean).join('\n')}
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

/** There from when a closure is announced until it is over. */
export function ClosureNotice({ beach: { closure, flagUpdatedAt }, children }) {
  const { t } = useTranslation();
  const isAhead = useClockValue(
    (now) => Boolean(closure) && calendarDateOf(inOffsetOf(flagUpdatedAt, now)) <= closure.until,
  );
  if (!isAhead) return null;
  return (
    <Notice
      icon="calendar-remove-outline"
      title={t('closure.dates', closure)}
      body={closure.reason}>
      {children}
    </Notice>
  );
}
