import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';
import { subHours } from 'date-fns/subHours';

import { hasKitClaim } from './kit.js';
import { lockerRefusal } from './opening.js';
import { inOffsetOf } from './time.js';

const FREE_CANCEL_LEAD_HOURS = 2;

export function freeCancelDeadline({ startAt }) {
  return inOffsetOf(startAt, subHours(startAt, FREE_CANCEL_LEAD_HOURS));
}

/** How our locker is letting this reservation down, as a refusal, or null. */
export function lockerProblem(booking, now) {
  if (booking.state !== 'reserved') return null;
  const refusal = lockerRefusal(booking, now);
  if (refusal) return refusal;
  if (!booking.locker.online) return { code: 'locker_offline' };
  return booking.lockerFailed ? { code: 'locker_unreliable' } : null;
}

export function switchRefusal(booking, now) {
  const isStuck = booking.phase === 'opening' && isBefore(now, booking.endAt);
  if (!lockerProblem(booking, now) && !isStuck && !hasKitClaim(booking, now)) {
    return { code: 'cannot_switch' };
  }
  return booking.hasUsedSwitch ? { code: 'switched_already' } : null;
}

/** The ground on which the renter may now cancel for a full refund, or null. */
export function cancelGround(booking, now) {
  if (booking.state === 'reserved') {
    if (booking.beach.flag !== 'green') return 'flag';
    if (lockerProblem(booking, now) || booking.boardBackAt) return 'locker';
    if (!isAfter(now, freeCancelDeadline(booking))) return 'early';
  }
  if (booking.state === 'active') {
    if (hasKitClaim(booking, now)) return 'kit';
    if (!booking.doorOpenedAt) return 'door_stuck';
  }
  return null;
}

/** The refusal for a booking that has no `cancelGround`. */
export function tooLateToCancel(booking) {
  if (booking.state !== 'reserved') return { code: 'cannot_cancel' };
  return { code: 'cannot_cancel', values: { cause: 'deadline', at: freeCancelDeadline(booking) } };
}
