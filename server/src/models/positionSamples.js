/** The little that an upload needs to know of its booking. It is the most frequent call. */
export function findTrackedBooking(db, { bookingId, userId }) {
  return db.row(
    `SELECT booking.id, booking.locker_id, booking.state, booking.end_at, booking.checked_in_at,
       booking.closed_at, locker.beach_id, locker.lat, locker.lon, beach.flag, beach.flag_since,
       beach.flag_updated_at, beach.max_distance_m, beach.time_zone,
       (SELECT count(*)::int FROM events WHERE booking_id = booking.id) AS revision,
       (SELECT to_jsonb(sample) FROM position_samples sample
        WHERE booking_id = booking.id ORDER BY at DESC LIMIT 1) AS last_position
     FROM bookings booking
     JOIN lockers locker ON locker.id = booking.locker_id
     JOIN beaches beach ON beach.id = locker.beach_id
     WHERE booking.id = $1 AND booking.user_id = $2 AND booking.state <> 'held'`,
    [bookingId, userId],
  );
}

/** A sample that is sent again is held once. */
export async function insertSamples(db, { bookingId, samples }) {
  await db.rows(
    `INSERT INTO position_samples (booking_id, at, lat, lon, accuracy_m, distance_m)
     SELECT $1, * FROM json_to_recordset($2)
       AS (at timestamptz, lat float8, lon float8, "accuracyM" float8, "distanceM" int)
     ON CONFLICT DO NOTHING`,
    [bookingId, JSON.stringify(samples)],
  );
}

export function listSamples(db, bookingId) {
  return db.rows(
    'SELECT lat, lon, accuracy_m, at FROM position_samples WHERE booking_id = $1 ORDER BY at',
    [bookingId],
  );
}

export async function purgeSamples(db, before) {
  await db.rows('DELETE FROM position_samples WHERE at < $1', [before]);
}

export async function eraseSamplesOf(tx, userIds) {
  await tx.rows(
    `DELETE FROM position_samples
     WHERE booking_id IN (SELECT id FROM bookings WHERE user_id = ANY ($1))`,
    [userIds],
  );
}
