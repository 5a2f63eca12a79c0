import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { closureRefusal } from './closure.js';

const UNRELIABLE_FOR_MINUTES = 15;

export function isAlwaysOpen({ opensAt, closesAt }) {
  return opensAt === '00:00' && closesAt === '24:00';
}

export function hasJustFailed({ unansweredAt }, now) {
  return Boolean(unansweredAt) && differenceInMinutes(now, unansweredAt) < UNRELIABLE_FOR_MINUTES;
}

/** Returns why the locker cannot be booked for any time, or null. */
export function lockerClosedRefusal(locker) {
  if (locker.state === 'out_of_service') return { code: 'locker_out_of_service' };
  return locker.lastSeenAt ? null : { code: 'locker_not_ready' };
}

/**
 * Returns why the locker cannot be rented from this moment on, or null. The map, the operator's
 * count and "Start now" all ask this.
 *
 * @param {{beach: import('./types.js').MapBeach, locker: import('./types.js').MapLocker}} place
 */
export function rentNowRefusal({ beach, locker }, now) {
  const closed = lockerClosedRefusal(locker);
  if (closed) return closed;
  if (beach.closedNow) return closureRefusal(beach);
  if (locker.booked) return { code: 'slot_taken' };
  if (!beach.openNow) {
    return { code: 'outside_hours', values: { opensAt: beach.opensAt, closesAt: beach.closesAt } };
  }
  if (locker.state === 'in_use') return { code: 'board_still_out' };
  if (beach.flag !== 'green') return { code: 'flag_not_green' };
  if (!locker.online) return { code: 'locker_offline' };
  if (hasJustFailed(locker, now)) return { code: 'locker_unreliable' };
  return null;
}
