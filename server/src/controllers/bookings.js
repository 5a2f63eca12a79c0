import { bookingById, pageOfBookings } from '../models/bookingViews.js';
import { logEvent } from '../models/events.js';
import { lockLockerOfBooking } from '../models/lockers.js';
import { paged } from '../utils/paging.js';
import { orNotFound } from '../utils/Refusal.js';

export async function listBookings({ db }, { page }, caller) {
  return paged('bookings', await pageOfBookings(db, caller.id, page), page);
}

/** Someone else's booking looks exactly like one that does not exist. */
function ownedBy(caller, booking) {
  return orNotFound(booking?.userId === caller.id && booking);
}

export async function showBooking({ db }, { id }, caller) {
  return ownedBy(caller, await bookingById(db, id));
}

/** Locks the booking's locker, and any other, then reads the booking as it now stands. */
export async function lockBooking(tx, id, otherLockerId) {
  const lockers = await lockLockerOfBooking(tx, id, otherLockerId);
  const booking = orNotFound(await bookingById(tx, id));
  const locker = lockers.find((locked) => locked.id === booking.lockerId);
  // It may have been switched to another locker while we waited for the lock.
  return locker ? { booking, locker } : lockBooking(tx, id, otherLockerId);
}

/**
 * Runs `work` in a transaction in which nothing else can change the booking. It is handed a
 * step, `{tx, booking, locker, now, actorId}`, which is what every change to a booking takes.
 */
export function withBooking({ db, clock }, { id, actorId }, work) {
  return db.transaction(async (tx) => {
    const locked = await lockBooking(tx, id);
    return work({ tx, ...locked, now: clock.now(), actorId });
  });
}

export function withOwnBooking(context, id, caller, work) {
  return withBooking(context, { id, actorId: caller.id }, (step) => {
    ownedBy(caller, step.booking);
    return work(step);
  });
}

export function logStep({ tx, booking, now, actorId }, kind, details) {
  return logEvent(tx, { kind, booking, now, actorId, details });
}
