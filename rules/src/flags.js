import { addHours } from 'date-fns/addHours';
import { isAfter } from 'date-fns/isAfter';

export const FLAGS = ['green', 'yellow', 'red'];
export const FLAG_STALE_AFTER_HOURS = 12;

export function isFlagStale({ flag, flagUpdatedAt }, now) {
  return flag === 'green' && isAfter(now, addHours(flagUpdatedAt, FLAG_STALE_AFTER_HOURS));
}

/** Those who are booked within this time hear of each change of flag. */
export const FLAG_MATTERS_HOURS = 12;

export function isHeldByFlag({ state, beach, startAt }, now) {
  return (
    state === 'reserved' &&
    beach.flag !== 'green' &&
    !isAfter(startAt, addHours(now, FLAG_MATTERS_HOURS))
  );
}
