// Each of these picks and orders bookings, and returns their ids for `findBookings`.

const idsOf = (rows) => rows.map((row) => row.id);

/** Active first, then upcoming, then past. */
export async function listBookingIdsOfUsers(db, { userIds, limit, offset }) {
  const rows = await db.rows(
    `SELECT id FROM bookings WHERE user_id = ANY ($1) AND state <> 'held'
     ORDER BY state <> 'active', closed_at DESC NULLS FIRST, start_at, id LIMIT $2 OFFSET $3`,
    [userIds, limit, offset],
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

/** On one beach, or on all without a `beachId`. */
export async function listActiveBookingIds(db, { beachId, limit, offset }) {
  const rows = await db.rows(
    `SELECT booking.id FROM bookings booking JOIN lockers locker ON locker.id = booking.locker_id
     WHERE booking.state = 'active' AND (locker.beach_id = $1 OR $1 IS NULL)
     ORDER BY booking.start_at, booking.id LIMIT $2 OFFSET $3`,
    [beachId, limit, offset],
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

/** The booking whose renter is at this door: the active one, or one whose unlock was sent. */
export async function findBookingIdAtDoor(db, lockerId) {
  const row = await db.row(
    `SELECT id FROM bookings
     WHERE locker_id = $1 AND closed_at IS NULL AND last_unlock_at IS NOT NULL
     ORDER BY state <> 'active', last_unlock_at DESC`,
    [lockerId],
  );
  return row?.id;
}
