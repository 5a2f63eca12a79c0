import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';

import { hasKitClaim } from './kit.js';

// For longer than this, a door that never opened is more likely a contact that is stuck.
const STUCK_DOOR_BELIEVED_MINUTES = 10;

export function isStuckDoorInDoubt(booking, now) {
  return (
    booking.state === 'active' &&
    isAfter(now, addMinutes(booking.checkedInAt, STUCK_DOOR_BELIEVED_MINUTES))
  );
}

/** Whether a booking that ends for this reason is refunded: 'no', 'at_once' or 'if_approved'. */
export function refundOnEnding({ booking, reason, now }) {
  if (['no_show', 'operator', 'kit_not_returned'].includes(reason)) return 'no';
  if (reason === 'operator_cancelled') return 'at_once';

  if (['returned', 'break_ran_out', 'door_not_closed'].includes(reason)) {
    // Either the renter never got the board or the contact is dead. An operator can tell which.
    if (!booking.doorOpenedAt) return 'if_approved';
    // The kit is handed back when the door is opened for it.
    return hasKitClaim(booking, booking.unlock.sentAt) ? 'if_approved' : 'no';
  }

  return booking.mayHaveReachedKit || isStuckDoorInDoubt(booking, now) ? 'if_approved' : 'at_once';
}
