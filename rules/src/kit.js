import { SECOND } from './time.js';

export const KIT_ITEMS = ['board', 'paddle', 'lifeJacket', 'dryBag', 'leash'];

/** Nobody goes out without one of these. */
export const ESSENTIAL_ITEMS = KIT_ITEMS.filter((item) => item !== 'dryBag');

/** How long one attempt to return the kit waits for the door, and how many may fail. */
export const DOOR_WAIT = 60 * SECOND;
export const MAX_DOOR_FAILURES = 3;

export function missingItems(items) {
  return KIT_ITEMS.filter((item) => !items[item]);
}

/** An item check, `{board: true, …}`, in which everything is there except `missing`. */
export function kitWithout(missing) {
  return Object.fromEntries(KIT_ITEMS.map((item) => [item, !missing.includes(item)]));
}
