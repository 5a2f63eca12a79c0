import { insertEventAndPublish } from '../models/events.js';

/**
 * Writes a change into the history and tells every server process, so that no recorded change
 * goes unheard. `userId` is the renter whose phone should hear of it.
 */
export function recordAndPublish(db, { userId, ...event }) {
  const { beachId, lockerId, bookingId } = event;
  const message = { topic: 'changed', beachId, lockerId, bookingId, userId };
  return insertEventAndPublish(db, { event, message });
}

export function recordBookingEvent({ tx, booking, now, actorId }, kind, details) {
  const { id: bookingId, lockerId, userId } = booking;
  return recordAndPublish(tx, { kind, details, bookingId, lockerId, userId, actorId, now });
}

export function recordLockerEvent({ tx, locker, now, actorId }, kind, details) {
  return recordAndPublish(tx, { kind, details, lockerId: locker.id, actorId, now });
}
