import { beachTime } from '../utils/beachTime.js';

/** The newest position of the booking `b`, for `localPosition`. */
export const NEWEST_POSITION_JSON = `(
  SELECT json_build_object('lat', lat, 'lon', lon, 'distanceM', distance_m, 'at', at)
  FROM position_samples WHERE booking_id = b.id ORDER BY at DESC LIMIT 1)`;

export function localPosition(position, timeZone) {
  return position && { ...position, at: beachTime(position.at, timeZone) };
}

/** The little that an upload needs to know of its booking. It is the most frequent call. */
export function trackedBooking(db, { bookingId, userId }) {
  return db.row(
    `SELECT b.id, b.locker_id, b.state, b.end_at, b.checked_in_at, b.closed_at, l.beach_id,
       l.lat, l.lon, h.flag, h.flag_since, h.flag_updated_at, h.max_distance_m, h.time_zone,
       ${NEWEST_POSITION_JSON} AS newest
     FROM bookings b JOIN lockers l ON l.id = b.locker_id JOIN beaches h ON h.id = l.beach_id
     WHERE b.id = $1 AND b.user_id = $2 AND b.state <> 'held'`,
    [bookingId, userId],
  );
}

/** A sample that is sent again is held once. */
export async function insertSamples(db, bookingId, samples) {
  await db.rows(
    `INSERT INTO position_samples (booking_id, at, lat, lon, accuracy_m, distance_m)
     SELECT $1, * FROM json_to_recordset($2)
       AS (at timestamptz, lat float8, lon float8, "accuracyM" float8, "distanceM" int)
     ON CONFLICT DO NOTHING`,
    [bookingId, JSON.stringify(samples)],
  );
}

export function samplesOf(db, bookingId) {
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
