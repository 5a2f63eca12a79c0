import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';
import { subMinutes } from 'date-fns/subMinutes';

import { inOffsetOf, isAtOrAfter, isToday } from './time.js';

const CHECK_IN_LEAD_MINUTES = 10;
export const CHECK_IN_GRACE_MINUTES = 30;
export const DOOR_STILL_SHUT_MINUTES = 2;
export const STOWING_MINUTES = 5;
const BELONGINGS_GRACE_MINUTES = 5;

export function hasEnded({ state }) {
  return state !== 'reserved' && state !== 'active';
}

export function checkInWindow({ startAt }) {
  return {
    opensAt: inOffsetOf(startAt, subMinutes(startAt, CHECK_IN_LEAD_MINUTES)),
    closesAt: inOffsetOf(startAt, addMinutes(startAt, CHECK_IN_GRACE_MINUTES)),
  };
}

export function windowRefusal(booking, now) {
  const window = checkInWindow(booking);
  const values = isToday(window.opensAt, now) ? window : { ...window, cause: 'another_day' };
  if (isBefore(now, values.opensAt)) return { code: 'too_early', values };
  if (isAfter(now, values.closesAt)) return { code: 'too_late', values };
  return null;
}

export function flagRefusal({ flag }) {
  return flag === 'green' ? null : { code: 'flag_not_green' };
}

/** A board that is out is only in the way once this booking's own check-in has opened. */
export function lockerRefusal(booking, now) {
  const { state } = booking.locker;
  if (state === 'out_of_service') return { code: 'locker_out_of_service' };
  const isDue = isAtOrAfter(now, checkInWindow(booking).opensAt);
  return state === 'in_use' && isDue ? { code: 'board_still_out' } : null;
}

/** What stands in the way of a first opening, apart from where the renter is. */
export function checkInRefusal(booking, now) {
  if (booking.state !== 'reserved') return { code: 'booking_ended' };
  return windowRefusal(booking, now) ?? flagRefusal(booking.beach) ?? lockerRefusal(booking, now);
}

export function canFetchBelongings(booking, now) {
  if (!hasEnded(booking) || !booking.doorOpenedAt) return false;
  return !isAfter(now, addMinutes(booking.closedAt, BELONGINGS_GRACE_MINUTES));
}

export function activeRefusal(booking) {
  if (booking.state === 'active') return null;
  return { code: booking.state === 'reserved' ? 'not_checked_in' : 'booking_ended' };
}

/** No flag and no service state is asked about: a renter can always reach their things. */
export function reopenRefusal(booking, now) {
  if (canFetchBelongings(booking, now)) return null;
  const isTimeUp = isAfter(now, booking.endAt);
  return activeRefusal(booking) ?? (isTimeUp ? { code: 'time_is_up' } : null);
}

export function breakRefusal(booking, now) {
  if (booking.phase === 'returning') return { code: 'return_under_way' };
  return activeRefusal(booking) ?? reopenRefusal(booking, now);
}

/** The renter may be on the water, so their phone is tracked. */
export function isWatched({ state, phase }) {
  return state === 'active' && phase !== 'break';
}

/** The door was seen to open for this booking's newest unlock, and has not been seen to shut. */
export function isDoorOpenFor({ unlock }) {
  return Boolean(unlock?.openedAt) && !unlock.shutAt;
}
