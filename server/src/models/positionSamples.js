export function listSamples(db, bookingId) {
  return db.rows(
    `SELECT lat, lon, accuracy_m, distance_m, at FROM position_samples
     WHERE booking_id = $1 ORDER BY at`,
    [bookingId],
  );
}

/** So many at most, so that a backlog cannot run into the statement timeout. */
export async function purgeSamples(db, before) {
  await db.rows(
    `DELETE FROM position_samples
     WHERE ctid = ANY (ARRAY(SELECT ctid FROM position_samples WHERE at < $1 LIMIT 500000))`,
    [before],
  );
}

export async function eraseSamplesOf(tx, userIds) {
  await tx.rows(
    `DELETE FROM position_samples
     WHERE booking_id IN (SELECT id FROM bookings WHERE user_id = ANY ($1))`,
    [userIds],
  );
}
