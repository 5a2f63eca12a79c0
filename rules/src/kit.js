import { SECOND } from './time.js';

export const KIT_ITEMS = ['board', 'paddle', 'lifeJacket', 'dryBag', 'leash'];

/** How long one attempt to return the kit waits for the door, and how many may fail. */
export const DOOR_WAIT_MS = 60 * SECOND;
export const MAX_DOOR_FAILURES = 3;

/** The dry bag is the only item that a renter can go out without. */
export function isKitUnusable(faultyItems) {
  return faultyItems.some((item) => item !== 'dryBag');
}

export function missingItems(items) {
  return KIT_ITEMS.filter((item) => !items[item]);
}

/** An item check, `{board: true, …}`, in which everything is there except `missing`. */
export function kitWithout(missing) {
  return Object.fromEntries(KIT_ITEMS.map((item) => [item, !missing.includes(item)]));
}
