import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { metresBetween } from './distance.js';
import { lockerCodeRefusal } from './lockerCode.js';
import { MINUTE } from './time.js';

export const OPENING_RADIUS_M = 200;
const USABLE_ACCURACY_M = 100;
const USABLE_AGE_MS = MINUTE;

function isRecent(position, now) {
  return Boolean(position) && Math.abs(differenceInMilliseconds(now, position.at)) <= USABLE_AGE_MS;
}

export function isUsablePosition(position, now) {
  return isRecent(position, now) && position.accuracyM <= USABLE_ACCURACY_M;
}

/**
 * Whether the renter is at their locker. A first opening needs a position. With `allowCodeOnly`,
 * the door's code stands in for one that the phone could not get.
 */
export function presenceRefusal({ locker, position, lockerCode, now, allowCodeOnly }) {
  const codeRefusal = lockerCode ? lockerCodeRefusal(locker, lockerCode) : null;
  if (codeRefusal) return codeRefusal;

  if (isRecent(position, now)) {
    const isUsable = isUsablePosition(position, now);
    const distanceM = Math.round(metresBetween(locker, position));
    // A poor fix cannot show that the renter is near, but it can show that they are not.
    const nearestM = isUsable ? distanceM : distanceM - position.accuracyM;
    if (nearestM > OPENING_RADIUS_M) {
      return { code: 'too_far', values: { distanceM, radiusM: OPENING_RADIUS_M } };
    }
    if (isUsable) return null;
  }

  if (!allowCodeOnly) return { code: 'no_fix' };
  return lockerCode ? null : { code: 'code_needed' };
}
