import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';
import { subHours } from 'date-fns/subHours';

import { isKitUnusable } from './kit.js';
import { lockerRefusal } from './opening.js';
import { inOffsetOf } from './time.js';

const FREE_CANCEL_LEAD_HOURS = 2;
const KIT_CLAIM_MINUTES = 10;

export function freeCancelDeadline({ startAt }) {
  return inOffsetOf(startAt, subHours(startAt, FREE_CANCEL_LEAD_HOURS));
}

/** Our locker has let this booking down, so the renter may switch lockers or be refunded. */
export function isLockerAtFault(booking, now) {
  return (
    booking.state === 'reserved' && (booking.lockerFailed || Boolean(lockerRefusal(booking, now)))
  );
}

export function canClaimForKit(booking, now) {
  return (
    booking.state === 'active' && !isAfter(now, addMinutes(booking.checkedInAt, KIT_CLAIM_MINUTES))
  );
}

/** The ground on which the renter may now cancel for a full refund, or null. */
export function cancelGround(booking, now) {
  if (booking.state === 'reserved') {
    if (booking.beach.flag !== 'green') return 'flag';
    if (isLockerAtFault(booking, now)) return 'locker';
    if (!isAfter(now, freeCancelDeadline(booking))) return 'early';
  }
  if (booking.state === 'active') {
    if (canClaimForKit(booking, now) && isKitUnusable(booking.reportedItems)) return 'kit';
    if (!booking.doorOpenedAt) return 'door_stuck';
  }
  return null;
}
