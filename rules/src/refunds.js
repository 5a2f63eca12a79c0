const NEVER_REFUNDED = ['no_show', 'returned', 'operator'];

/** Whether a booking that ends for this reason is refunded: 'no', 'at_once' or 'if_approved'. */
export function refundOnEnding({ booking, reason }) {
  if (NEVER_REFUNDED.includes(reason)) return 'no';
  if (reason === 'door_not_closed') {
    // Either the renter never got the board or the contact is dead. An operator can tell which.
    return booking.doorOpenedAt ? 'no' : 'if_approved';
  }
  return booking.mayHaveReachedKit ? 'if_approved' : 'at_once';
}
