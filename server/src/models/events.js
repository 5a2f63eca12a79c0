import { beachTime } from '../utils/beachTime.js';
import { CHANNEL, noticeText } from './notices.js';

/** Writes a change into the log and announces it, so that no logged change goes unheard. */
export async function logEvent(db, event) {
  const { kind, now, actorId, booking, beachId, details = {} } = event;
  const lockerId = event.lockerId ?? booking?.lockerId;
  const bookingId = event.bookingId ?? booking?.id;
  const change = { beachId, lockerId, bookingId, userId: booking?.userId };
  await db.rows(
    `INSERT INTO events (kind, at, actor_id, beach_id, locker_id, booking_id, details)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING pg_notify('${CHANNEL}', $8)`,
    [kind, now, actorId, beachId, lockerId, bookingId, details, noticeText('changed', change)],
  );
}

const latestEventsBy = (column, limit) => async (db, id, timeZone) => {
  const events = await db.rows(
    `SELECT e.id, e.kind, e.at, e.details, e.actor_id, coalesce(u.name, u.email) AS actor_name
     FROM events e LEFT JOIN users u ON u.id = e.actor_id
     WHERE e.${column} = $1 ORDER BY e.id DESC LIMIT ${limit}`,
    [id],
  );
  return events.map((event) => ({ ...event, at: beachTime(event.at, timeZone) }));
};

export const eventsOfBooking = latestEventsBy('booking_id', 200);
export const eventsOfLocker = latestEventsBy('locker_id', 15);
export const eventsOfBeach = latestEventsBy('beach_id', 15);
