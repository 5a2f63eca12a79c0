import { calendarDateOf, inOffsetOf } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { Notice } from '../ui/Notice';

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
