import { metresBetween } from './distance.js';
import { lockerCodeRefusal } from './lockerCode.js';
import { MINUTE } from './time.js';

export const OPENING_RADIUS_M = 200;
const USABLE_ACCURACY_M = 100;
const USABLE_AGE_MS = MINUTE;

export function isUsablePosition(position, now) {
  return (
    Boolean(position) &&
    position.accuracyM <= USABLE_ACCURACY_M &&
    Math.abs(now - new Date(position.at)) <= USABLE_AGE_MS
  );
}

/**
 * Whether the renter is at their locker. A first opening needs a position. With `allowCodeOnly`,
 * the door's code stands in for one that the phone could not get.
 */
export function presenceRefusal({ locker, position, lockerCode, now, allowCodeOnly }) {
  const codeRefusal = lockerCode ? lockerCodeRefusal(locker, lockerCode) : null;
  if (codeRefusal) return codeRefusal;

  if (!isUsablePosition(position, now)) {
    if (!allowCodeOnly) return { code: 'no_fix' };
    return lockerCode ? null : { code: 'code_needed' };
  }

  const distanceM = Math.round(metresBetween(locker, position));
  if (distanceM <= OPENING_RADIUS_M) return null;
  return { code: 'too_far', values: { distanceM, radiusM: OPENING_RADIUS_M } };
}
