/** The little that an upload needs to know of its booking. It is the most frequent call. */
export function findWatchedBooking(db, { bookingId, userId }) {
  return db.row(
    `SELECT booking.id, booking.locker_id, booking.state, booking.phase, booking.end_at,
       booking.checked_in_at, booking.closed_at, locker.beach_id, locker.lat, locker.lon,
       beach.flag, beach.flag_since, beach.flag_updated_at, beach.time_zone,
       coalesce(booking.max_distance_m, beach.max_distance_m) AS max_distance_m,
       (SELECT count(*)::int FROM events WHERE booking_id = booking.id) AS revision,
       ARRAY(SELECT to_json(break) FROM breaks break WHERE booking_id = booking.id) AS breaks,
       (SELECT to_json(watch) FROM watches watch WHERE booking_id = booking.id) AS watch
     FROM bookings booking
     JOIN lockers locker ON locker.id = booking.locker_id
     JOIN beaches beach ON beach.id = locker.beach_id
     WHERE booking.id = $1 AND booking.user_id = $2 AND booking.state <> 'held'`,
    [bookingId, userId],
  );
}

/**
 * One statement, so that neither is stored without the other. A sample sent again is held once, and
 * those past the trip's `maxSamples` are left out.
 */
export async function saveWatchAndSamples(db, { bookingId, watch, samples, maxSamples }) {
  const { range, trend, exitCount, heardAt, fixHeardAt, battery, distanceControl } = watch;
  await db.rows(
    `WITH samples AS (
       INSERT INTO position_samples (booking_id, at, lat, lon, accuracy_m, distance_m)
       SELECT $1, * FROM json_to_recordset($2)
         AS (at timestamptz, lat float8, lon float8, "accuracyM" float8, "distanceM" int)
       LIMIT greatest(0, $10 - coalesce((SELECT sample_count FROM watches WHERE booking_id = $1), 0))
       ON CONFLICT DO NOTHING RETURNING at
     )
     INSERT INTO watches (booking_id, range, trend, exit_count, heard_at, fix_heard_at, battery,
       distance_control, sample_count)
     VALUES ($1, $3, $4, $5, $6, $7, $8, $9, (SELECT count(*) FROM samples))
     ON CONFLICT (booking_id) DO UPDATE SET range = $3, trend = $4, exit_count = $5,
       heard_at = $6, fix_heard_at = $7, battery = $8, distance_control = $9,
       sample_count = watches.sample_count + excluded.sample_count`,
    [
      bookingId,
      JSON.stringify(samples),
      range,
      trend,
      exitCount,
      heardAt,
      fixHeardAt,
      battery,
      distanceControl,
      maxSamples,
    ],
  );
}

/** Forgets where the renter was, and counts silence from now. */
export async function resetWatch(tx, { bookingId, range, now }) {
  await tx.rows(
    'UPDATE watches SET range = $2, trend = NULL, fix_heard_at = $3 WHERE booking_id = $1',
    [bookingId, range, now],
  );
}

export async function purgeWatches(db, before) {
  await db.rows('DELETE FROM watches WHERE heard_at < $1', [before]);
}

export async function eraseWatchesOf(tx, userIds) {
  await tx.rows(
    'DELETE FROM watches WHERE booking_id IN (SELECT id FROM bookings WHERE user_id = ANY ($1))',
    [userIds],
  );
}
