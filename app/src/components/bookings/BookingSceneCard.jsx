import {
  checkInWindow,
  hasEnded,
  isHeldByFlag,
  lockerProblem,
  partyText,
  placeText,
} from '@paddlehatch/rules';
import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClockValue } from '../../hooks/useClockValue';
import { cannotUseLocker, isKitLost, statusText } from '../../utils/bookingStatus';
import { joinWithDots, slotText, spanText } from '../../utils/texts';
import { SceneCard } from '../drawings/SceneCard';

function headline(t, booking, now) {
  const countdown = (name, until) =>
    isBefore(now, until) &&
    t(`booking.headline.${name}`, { span: spanText(t, now, Date.parse(until)) });

  if (isHeldByFlag(booking, now)) return t(`flags.${booking.beach.flag}`);
  if (booking.state === 'reserved') {
    if (cannotUseLocker(booking, now)) {
      return t(`booking.problems.${lockerProblem(booking, now).code}`);
    }
    const { closesAt } = checkInWindow(booking);
    return (
      countdown('startsIn', booking.startAt) ||
      countdown('openWithin', closesAt) ||
      t('booking.windowClosed')
    );
  }
  if (booking.state === 'active') return countdown('left', booking.endAt) || t('water.timeUp');
  return isKitLost(booking)
    ? t('booking.headline.kitLost')
    : t(`booking.headline.${booking.state}`);
}

export function BookingSceneCard({ booking }) {
  const { t } = useTranslation();
  const title = useClockValue((now) => headline(t, booking, now));
  const slot = useClockValue((now) => slotText(t, booking, now));
  useAnnouncement(booking.closedAt && title);

  return (
    <SceneCard
      eyebrow={placeText(booking)}
      title={title}
      detail={joinWithDots(statusText(t, booking), slot, partyText(t, booking))}
      flag={hasEnded(booking) ? undefined : booking.beach.flag}
      hasPaddler={booking.phase === 'out'}
      hasParasol={booking.phase === 'break'}
    />
  );
}
