// Each of these picks and orders bookings, and returns their ids for `findBookings`.
import { SPANS } from './takings.js';

const idsOf = (rows) => rows.map((row) => row.id);

/** Those of these users, and any others in `bookingIds`. Active first, then upcoming, then past. */
export async function listBookingIdsOfUsers(db, { userIds, bookingIds = [], limit, offset }) {
  const rows = await db.rows(
    `SELECT id FROM bookings WHERE (user_id = ANY ($1) OR id = ANY ($2)) AND state <> 'held'
     ORDER BY state <> 'active', closed_at DESC NULLS FIRST, start_at, id LIMIT $3 OFFSET $4`,
    [userIds, bookingIds, limit, offset],
  );
  return idsOf(rows);
}

/** Those that start within the `spans` of `dateSpans`, beach by beach. */
export async function listBookingIdsStartingIn(db, { spans, beachId, limit, offset }) {
  const rows = await db.rows(
    `SELECT booking.id FROM ${SPANS}
     JOIN bookings booking ON start_at >= span.start AND start_at < span.finish
     JOIN lockers locker ON locker.id = booking.locker_id
     JOIN beaches beach ON beach.id = locker.beach_id AND beach.time_zone = span.zone
     WHERE state <> 'held' AND (beach.id = $2 OR $2 IS NULL)
     ORDER BY fold(beach.name), beach.id, start_at, booking.id LIMIT $3 OFFSET $4`,
    [JSON.stringify(spans), beachId, limit, offset],
  );
  return idsOf(rows);
}

export async function listPastRentalIdsAtLocker(db, { lockerId, limit, offset }) {
  const rows = await db.rows(
    `SELECT id FROM bookings WHERE locker_id = $1 AND closed_at IS NOT NULL AND checked_in_at IS NOT NULL
     ORDER BY closed_at DESC, id LIMIT $2 OFFSET $3`,
    [lockerId, limit, offset],
  );
  return idsOf(rows);
}

export async function listOpenBookingIdsOfUser(db, userId) {
  const rows = await db.rows(
    `SELECT id FROM bookings WHERE user_id = $1 AND closed_at IS NULL AND state <> 'held'`,
    [userId],
  );
  return idsOf(rows);
}

export async function listOpenBookingIdsAtLocker(db, lockerId) {
  const rows = await db.rows(
    `SELECT id FROM bookings WHERE locker_id = $1 AND closed_at IS NULL AND state <> 'held'
     ORDER BY start_at`,
    [lockerId],
  );
  return idsOf(rows);
}

/**
 * On one beach, or on all without a `beachId`. Those with an open alert of these kinds come first,
 * in that order, and then those who are farthest out.
 */
export async function listActiveBookingIds(db, { beachId, kindsInOrder, limit, offset }) {
  const rows = await db.rows(
    `SELECT booking.id FROM bookings booking
     JOIN lockers locker ON locker.id = booking.locker_id
     LEFT JOIN watches watch ON watch.booking_id = booking.id
     WHERE booking.state = 'active' AND (locker.beach_id = $1 OR $1 IS NULL)
     ORDER BY
       (SELECT min(array_position($2, kind)) FROM alerts
        WHERE booking_id = booking.id AND cleared_at IS NULL),
       (watch.range #>> '{fix,distanceM}')::int DESC NULLS LAST,
       booking.phase = 'break', booking.start_at, booking.id
     LIMIT $3 OFFSET $4`,
    [beachId, kindsInOrder, limit, offset],
  );
  return idsOf(rows);
}

export async function listReservationIdsStartedBefore(db, time) {
  const rows = await db.rows(
    `SELECT id FROM bookings WHERE closed_at IS NULL AND state = 'reserved' AND start_at < $1`,
    [time],
  );
  return idsOf(rows);
}

/** Reservations that have started while their board is still out, and have not been told so. */
export async function listUntoldWaitingBookingIds(db, now) {
  const rows = await db.rows(
    `SELECT waiting.id FROM bookings waiting
     JOIN bookings late ON late.locker_id = waiting.locker_id AND late.state = 'active'
     WHERE waiting.closed_at IS NULL AND waiting.state = 'reserved'
       AND waiting.start_at <= $1 AND waiting.board_late_at IS NULL`,
    [now],
  );
  return idsOf(rows);
}

/** Rentals that have reached their end without the door opening, and have no fault filed. */
export async function listUnreportedStuckBookingIds(db, now) {
  const rows = await db.rows(
    `SELECT id FROM bookings booking
     WHERE state = 'active' AND phase = 'opening' AND end_at <= $1
       AND NOT EXISTS (SELECT FROM reports WHERE booking_id = booking.id
                       AND locker_id = booking.locker_id AND cause = 'door_stuck')`,
    [now],
  );
  return idsOf(rows);
}

export async function listStowingBookingIds(db) {
  return idsOf(
    await db.rows(`SELECT id FROM bookings WHERE state = 'active' AND phase = 'stowing'`),
  );
}

export async function listBreakIdsEndingBy(db, time) {
  const rows = await db.rows(
    `SELECT id FROM bookings WHERE state = 'active' AND phase = 'break' AND end_at <= $1`,
    [time],
  );
  return idsOf(rows);
}

export async function findActiveBookingId(db, lockerId) {
  const row = await db.row(`SELECT id FROM bookings WHERE locker_id = $1 AND state = 'active'`, [
    lockerId,
  ]);
  return row?.id;
}
