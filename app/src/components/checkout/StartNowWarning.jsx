import { checkInWindow, inOffsetOf, OPENING_RADIUS_M } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../../hooks/useClockValue';
import { useDistanceTo } from '../../hooks/useOwnPosition';
import { Notice } from '../ui/Notice';

/** For someone who books "Start now" without being seen at the locker. */
export function StartNowWarning({ locker, slot }) {
  const { t } = useTranslation();
  const distanceM = useDistanceTo(locker);
  const deadline = useClockValue((now) =>
    t('confirm.deadline', checkInWindow({ startAt: inOffsetOf(slot.startAt, now) })),
  );
  if (distanceM !== null && distanceM <= OPENING_RADIUS_M) return null;

  return (
    <Notice
      icon="walk"
      title={distanceM === null ? t('confirm.areYouThere') : t('confirm.farAway', { distanceM })}
      body={deadline}
    />
  );
}
