import { IS_WATCHED } from './bookings.js';

/** Its first parameter is the latest start that `reserved_starts` holds. */
const SELECT_WITH_BOOKINGS = `
  SELECT beach.*, (
    SELECT count(*)::int FROM lockers locker JOIN bookings booking ON booking.locker_id = locker.id
    WHERE locker.beach_id = beach.id AND ${IS_WATCHED}
  ) AS afloat, ARRAY(
    SELECT start_at FROM bookings
    WHERE locker_id = ANY (ARRAY(SELECT id FROM lockers WHERE beach_id = beach.id))
      AND closed_at IS NULL AND state = 'reserved' AND start_at <= $1
  ) AS reserved_starts
  FROM beaches beach`;

export function findBeach(db, beachId) {
  return db.row('SELECT * FROM beaches WHERE id = $1', [beachId]);
}

export function findBeachWithBookings(db, { beachId, startingBy }) {
  return db.row(`${SELECT_WITH_BOOKINGS} WHERE id = $2`, [startingBy, beachId]);
}

export function searchBeaches(db, { search, startingBy, limit, offset }) {
  return db.rows(
    `${SELECT_WITH_BOOKINGS} WHERE $2 = '' OR strpos(fold(name), fold($2)) > 0
     ORDER BY fold(name), id LIMIT $3 OFFSET $4`,
    [startingBy, search, limit, offset],
  );
}

export function listAllBeaches(db) {
  return db.rows('SELECT * FROM beaches ORDER BY fold(name), id');
}

export function listBeachesWithClosure(db) {
  return db.rows('SELECT id, time_zone, closure FROM beaches WHERE closure IS NOT NULL');
}

export async function listTimeZones(db) {
  const beaches = await db.rows('SELECT DISTINCT time_zone FROM beaches');
  return beaches.map((beach) => beach.timeZone);
}

export function findBeachByRequest(db, requestId) {
  return db.row('SELECT id FROM beaches WHERE request_id = $1', [requestId]);
}

/** Returns undefined if its request id was used before. */
export function insertBeach(db, { beach, now }) {
  return db.row(
    `INSERT INTO beaches (name, lat, lon, time_zone, currency, hourly_rate_cents, opens_at,
       closes_at, operator_phone, max_distance_m, emergency_phone, notes,
       flag_updated_at, flag_since, request_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $13, $14)
     ON CONFLICT DO NOTHING RETURNING id`,
    [...columnValues(beach), now, beach.requestId],
  );
}

export async function updateClosure(tx, { beachId, closure }) {
  await tx.rows('UPDATE beaches SET closure = $2 WHERE id = $1', [beachId, closure]);
}

export async function updateBeach(db, beach) {
  await db.rows(
    `UPDATE beaches SET name = $1, lat = $2, lon = $3, time_zone = $4, currency = $5,
       hourly_rate_cents = $6, opens_at = $7, closes_at = $8, operator_phone = $9,
       max_distance_m = $10, emergency_phone = $11, notes = $12, version = version + 1
     WHERE id = $13`,
    [...columnValues(beach), beach.id],
  );
}

function columnValues(beach) {
  return [
    beach.name,
    beach.lat,
    beach.lon,
    beach.timeZone,
    beach.currency,
    beach.hourlyRateCents,
    beach.opensAt,
    beach.closesAt,
    beach.operatorPhone,
    beach.maxDistanceM,
    beach.emergencyPhone,
    beach.notes,
  ];
}

/** Taken before any locker's lock. */
export function lockBeach(tx, beachId) {
  return tx.row('SELECT * FROM beaches WHERE id = $1 FOR NO KEY UPDATE', [beachId]);
}

/** Phones keep the flag with the latest time, so that time rises even when two changes race. */
export async function updateFlag(
  db,
  { id, flag, windKn, gustsKn, windUpdatedAt, offshore, flagLapsed, now },
) {
  await db.rows(
    `UPDATE beaches SET flag = $2, wind_kn = $3, gusts_kn = $4, offshore = $5, flag_lapsed = $7,
       wind_updated_at = $8,
       flag_updated_at = greatest($6, flag_updated_at + interval '1 ms'),
       flag_since = CASE WHEN flag = $2 THEN flag_since ELSE $6 END
     WHERE id = $1`,
    [id, flag, windKn, gustsKn, offshore, now, flagLapsed, windUpdatedAt],
  );
}
