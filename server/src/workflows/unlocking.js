import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { recordLockedOut } from '../domain/booking/opening.js';
import { withBooking } from '../domain/booking/withBooking.js';
import { Refusal } from '../utils/Refusal.js';

/** For how many more milliseconds the last unlock might yet open a door that never has. */
export function unlockTimeLeft({ clock, timeouts }, booking) {
  if (!booking.lastUnlockAt || booking.doorOpenedAt) return 0;
  return Math.max(
    0,
    timeouts.unlockMs - differenceInMilliseconds(clock.now(), booking.lastUnlockAt),
  );
}

/** Waits for the relay, so it is never called inside a transaction. An unlock is never queued. */
export async function releaseLock({ relays }, locker, onceFor) {
  if (!locker.onlineSince) throw new Refusal('locker_not_responding');
  const isReleased = await relays.unlock({ connectionId: locker.connectionId, onceFor });
  if (!isReleased) throw new Refusal('locker_not_responding');
}

/** For a renter whose things may be inside: if the lock stays shut, the operator hears of it. */
export async function unlockForRenter(context, { bookingId, locker }) {
  try {
    await releaseLock(context, locker);
  } catch (error) {
    await withBooking(context, { bookingId }, recordLockedOut);
    throw error;
  }
}
