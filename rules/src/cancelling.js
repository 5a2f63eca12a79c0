import { isKitUnusable } from './kit.js';
import { lockerRefusal } from './opening.js';
import { HOUR, MINUTE, shiftIso } from './time.js';

const FREE_CANCEL_LEAD = 2 * HOUR;
const KIT_CLAIM_GRACE = 10 * MINUTE;

export function freeCancelDeadline({ startAt }) {
  return shiftIso(startAt, -FREE_CANCEL_LEAD);
}

/** Our locker has let this booking down, so the renter may switch lockers or be refunded. */
export function isLockerAtFault(booking, now) {
  return (
    booking.state === 'reserved' && (booking.lockerFailed || Boolean(lockerRefusal(booking, now)))
  );
}

export function canClaimForKit(booking, now) {
  return booking.state === 'active' && now - Date.parse(booking.checkedInAt) <= KIT_CLAIM_GRACE;
}

/** The ground on which the renter may now cancel for a full refund, or null. */
export function cancelGround(booking, now) {
  if (booking.state === 'reserved') {
    if (booking.beach.flag !== 'green') return 'flag';
    if (isLockerAtFault(booking, now)) return 'locker';
    if (now <= Date.parse(freeCancelDeadline(booking))) return 'early';
  }
  if (booking.state === 'active') {
    if (canClaimForKit(booking, now) && isKitUnusable(booking.reportedItems)) return 'kit';
    if (!booking.doorOpenedAt) return 'door_stuck';
  }
  return null;
}
