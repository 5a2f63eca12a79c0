// A paid booking starts and ends only here, whether a tap, the door, a job or an operator asks.
import { markActive, markDoorOpened, markEnded } from '../models/bookings.js';
import { deleteReturnAttempts } from '../models/returnAttempts.js';
import { logStep } from './bookings.js';

/** The lock has answered or the door has been open. Whichever comes second changes nothing. */
export async function activateBooking(step, { doorSeenOpen }) {
  const { tx, booking, now } = step;
  if (booking.closedAt || !booking.lastUnlockAt) return;

  if (doorSeenOpen && !booking.doorOpenedAt) await markDoorOpened(tx, booking.id, now);
  if (booking.state === 'reserved') {
    await markActive(tx, booking.id, now);
    await logStep(step, 'checked_in');
  }
}

export async function endBooking(step, { state, reason }) {
  const { tx, booking, now } = step;
  await markEnded(tx, booking.id, state, reason, now);
  if (booking.returning) await deleteReturnAttempts(tx, booking.id);
  await logStep(step, 'ended', { reason });
}
