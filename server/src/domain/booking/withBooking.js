import { findBooking } from '../../models/bookings.js';
import { lockLockersOfBooking } from '../../models/lockerLocks.js';
import { lockRenterOfBooking } from '../../models/users.js';
import { orNotFound, requireOwner } from '../../utils/Refusal.js';
import { bookingView } from '../../views/booking.js';

/**
 * What every change to a booking takes.
 *
 * @typedef {object} BookingScope
 * @property {object} tx The transaction, which holds the locker's lock
 * @property {import('@paddlehatch/rules/src/types.js').Booking} booking As it was when locked
 * @property {object} locker The locker's row
 * @property {Date} now
 * @property {string} [actorId] Who asked, unless it was the door or a job
 */

/**
 * Locks the booking's locker, and any other, then reads the booking as it now stands.
 *
 * @returns {Promise<BookingScope>}
 */
export async function lockBooking(tx, { bookingId, otherLockerId, actorId, clock }) {
  while (true) {
    const lockers = await lockLockersOfBooking(tx, { bookingId, otherLockerId });
    const booking = await loadBooking(tx, bookingId);
    const locker = lockers.find((locked) => locked.id === booking.lockerId);
    // Otherwise it was switched to another locker while we waited for the lock.
    if (locker) return { tx, booking, locker, now: clock.now(), actorId };
  }
}

/** For a transaction that already holds the locker's lock. */
export async function addBookingToScope(lockerScope, bookingId) {
  return { ...lockerScope, booking: await loadBooking(lockerScope.tx, bookingId) };
}

/** Locks the locker of what is being paid for, and returns its row. Undefined if that has gone. */
export async function lockHold(tx, bookingId) {
  const [locker] = await lockLockersOfBooking(tx, { bookingId });
  return locker;
}

/**
 * Runs `work(scope)` in a transaction in which nothing else can change the booking. Work that may
 * change the renter too says `locksRenter`, because that lock comes first.
 */
export function withBooking({ db, clock }, { bookingId, actorId, locksRenter }, work) {
  return db.transaction(async (tx) => {
    if (locksRenter) await lockRenterOfBooking(tx, bookingId);
    return work(await lockBooking(tx, { bookingId, actorId, clock }));
  });
}

/** The same, for the booking's own renter. */
export function withOwnBooking(context, { bookingId, userId, locksRenter }, work) {
  return withBooking(context, { bookingId, actorId: userId, locksRenter }, (scope) => {
    requireOwner(scope.booking, userId);
    return work(scope);
  });
}

export async function loadBooking(db, bookingId) {
  return bookingView(orNotFound(await findBooking(db, bookingId)));
}

export async function loadOwnBooking(db, { bookingId, userId }) {
  const booking = await loadBooking(db, bookingId);
  requireOwner(booking, userId);
  return booking;
}
