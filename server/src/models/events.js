import { CHANNEL } from './messages.js';

/** Stores the event, and publishes the message in the same statement. */
export async function insertEventAndPublish(db, { event, message }) {
  const { kind, now, actorId, beachId, lockerId, bookingId, details = {} } = event;
  await db.rows(
    `WITH event AS (
       INSERT INTO events (kind, at, actor_id, beach_id, locker_id, booking_id, details)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
     )
     SELECT pg_notify($8, $9)`,
    [kind, now, actorId, beachId, lockerId, bookingId, details, CHANNEL, JSON.stringify(message)],
  );
}

const SELECT_EVENTS = `
  SELECT event.*, coalesce(actor.name, actor.email) AS actor_name
  FROM events event LEFT JOIN users actor ON actor.id = event.actor_id`;

export function listEventsOfBooking(db, bookingId) {
  return db.rows(`${SELECT_EVENTS} WHERE booking_id = $1 ORDER BY event.id DESC LIMIT 200`, [
    bookingId,
  ]);
}

export function listEventsOfLocker(db, lockerId) {
  return db.rows(`${SELECT_EVENTS} WHERE locker_id = $1 ORDER BY event.id DESC LIMIT 15`, [
    lockerId,
  ]);
}

export function listEventsOfBeach(db, beachId) {
  return db.rows(`${SELECT_EVENTS} WHERE beach_id = $1 ORDER BY event.id DESC LIMIT 15`, [beachId]);
}

/** The flags that were set, and the doors that operators opened, while a rental ran. */
export function listEventsAroundRental(db, { beachId, lockerId, from, until }) {
  return db.rows(
    `${SELECT_EVENTS} WHERE at BETWEEN $3 AND $4
       AND (beach_id = $1 AND kind = 'flag_set' OR locker_id = $2 AND kind = 'opened_remotely')`,
    [beachId, lockerId, from, until],
  );
}
