import { MINUTE, shiftIso } from './time.js';

const CHECK_IN_LEAD = 10 * MINUTE;
export const CHECK_IN_GRACE = 30 * MINUTE;
const BELONGINGS_GRACE = 5 * MINUTE;

export function hasEnded({ state }) {
  return state !== 'reserved' && state !== 'active';
}

export function checkInWindow({ startAt }) {
  return {
    opensAt: shiftIso(startAt, -CHECK_IN_LEAD),
    closesAt: shiftIso(startAt, CHECK_IN_GRACE),
  };
}

export function windowRefusal(booking, now) {
  const sinceStart = now - Date.parse(booking.startAt);
  if (sinceStart < -CHECK_IN_LEAD) return { code: 'too_early', values: checkInWindow(booking) };
  if (sinceStart > CHECK_IN_GRACE) return { code: 'too_late', values: checkInWindow(booking) };
  return null;
}

export function flagRefusal({ flag }) {
  return flag === 'green' ? null : { code: 'flag_not_green' };
}

/** A board that is out is only in the way once this booking's own check-in has opened. */
export function lockerRefusal(booking, now) {
  const { state } = booking.locker;
  if (state === 'out_of_service') return { code: 'locker_out_of_service' };
  const isDue = now >= Date.parse(booking.startAt) - CHECK_IN_LEAD;
  return state === 'in_use' && isDue ? { code: 'board_still_out' } : null;
}

/** What stands in the way of a first opening, apart from where the renter is. */
export function checkInRefusal(booking, now) {
  if (booking.state !== 'reserved') return { code: 'booking_ended' };
  return windowRefusal(booking, now) ?? flagRefusal(booking.beach) ?? lockerRefusal(booking, now);
}

export function canFetchBelongings(booking, now) {
  return (
    hasEnded(booking) &&
    Boolean(booking.doorOpenedAt) &&
    now - Date.parse(booking.closedAt) <= BELONGINGS_GRACE
  );
}

export function activeRefusal(booking) {
  if (booking.state === 'active') return null;
  return { code: booking.state === 'reserved' ? 'not_checked_in' : 'booking_ended' };
}

/** No flag and no service state is asked about: a renter can always reach their things. */
export function reopenRefusal(booking, now) {
  if (canFetchBelongings(booking, now)) return null;
  const isTimeUp = now > Date.parse(booking.endAt);
  return activeRefusal(booking) ?? (isTimeUp ? { code: 'time_is_up' } : null);
}
