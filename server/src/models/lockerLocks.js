// A locker's lock comes before every write to its bookings. The exclusion constraint alone keeps
// slots apart too, but writers that race on it deadlock. Several lockers are locked in the order
// of their ids, so that two transactions never wait for each other.

export function lockLocker(tx, lockerId) {
  return tx.row('SELECT * FROM lockers WHERE id = $1 FOR NO KEY UPDATE', [lockerId]);
}

/** For a caller that reads what it needs afterwards. */
export async function lockLockerUnread(tx, lockerId) {
  await tx.rows('SELECT FROM lockers WHERE id = $1 FOR NO KEY UPDATE', [lockerId]);
}

export function lockLockersOfBooking(tx, { bookingId, otherLockerId }) {
  return tx.rows(
    `SELECT id, beach_id, in_service, connection_id, online_since, last_seen_at, door_closed
     FROM lockers WHERE id IN ((SELECT locker_id FROM bookings WHERE id = $1), $2)
     ORDER BY id FOR NO KEY UPDATE`,
    [bookingId, otherLockerId],
  );
}

export async function lockLockersOfUser(tx, userId) {
  await tx.rows(
    `SELECT FROM lockers
     WHERE id IN (SELECT locker_id FROM bookings WHERE user_id = $1 AND closed_at IS NULL)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}

export function lockLockersOfBeach(tx, beachId) {
  return tx.rows('SELECT * FROM lockers WHERE beach_id = $1 ORDER BY id FOR NO KEY UPDATE', [
    beachId,
  ]);
}
