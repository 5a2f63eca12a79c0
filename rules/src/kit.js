import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';

import { inOffsetOf, SECOND } from './time.js';

export const KIT_ITEMS = ['board', 'paddle', 'lifeJacket', 'dryBag', 'leash'];

/** How long one attempt to return the kit waits for the door, and how many may fail. */
export const DOOR_WAIT_MS = 60 * SECOND;
export const MAX_DOOR_FAILURES = 3;

/** The dry bag is the only item that a renter can go out without. */
export function isEssential(item) {
  return item !== 'dryBag';
}

/** `items` is all that a report names. Those that are not `missing` are damaged. */
export function isKitUnusable({ items, missing, safeToUse }) {
  return missing.some(isEssential) || (items.some(isEssential) && !safeToUse);
}

const KIT_CLAIM_MINUTES = 10;

/** Whether a report made at this `time` can lead to another locker or a refund. */
function isInTimeToClaim(booking, time) {
  const openedAt = booking.doorOpenedAt ?? booking.checkedInAt;
  return !isAfter(time, addMinutes(openedAt, KIT_CLAIM_MINUTES));
}

/** By when kit that was reported unusable has to be handed back. */
export function kitClaimDeadline({ kitUnusableSince }) {
  return inOffsetOf(kitUnusableSince, addMinutes(kitUnusableSince, KIT_CLAIM_MINUTES));
}

export function hasKitClaim(booking, now) {
  if (booking.state !== 'active' || !booking.kitUnusableSince) return false;
  return (
    isInTimeToClaim(booking, booking.kitUnusableSince) && !isAfter(now, kitClaimDeadline(booking))
  );
}

export function itemsReportedMissing({ kitReports }) {
  return kitReports.flatMap((report) => report.missing);
}

export function missingItems(items) {
  return KIT_ITEMS.filter((item) => !items[item]);
}

/** An item check, `{board: true, …}`, in which everything is there except `missing`. */
export function kitWithout(missing) {
  return Object.fromEntries(KIT_ITEMS.map((item) => [item, !missing.includes(item)]));
}
