import { IS_WATCHED } from './bookings.js';

const SELECT_WITH_AFLOAT = `
  SELECT beach.*, (
    SELECT count(*)::int FROM lockers locker JOIN bookings booking ON booking.locker_id = locker.id
    WHERE locker.beach_id = beach.id AND ${IS_WATCHED}
  ) AS afloat
  FROM beaches beach`;

export function findBeach(db, beachId) {
  return db.row(`${SELECT_WITH_AFLOAT} WHERE id = $1`, [beachId]);
}

export function searchBeaches(db, { search, limit, offset }) {
  return db.rows(
    `${SELECT_WITH_AFLOAT} WHERE strpos(lower(name), lower($1)) > 0
     ORDER BY name, id LIMIT $2 OFFSET $3`,
    [search, limit, offset],
  );
}

export function listAllBeaches(db) {
  return db.rows('SELECT * FROM beaches ORDER BY name, id');
}

export function insertBeach(db, { beach, now }) {
  return db.row(
    `INSERT INTO beaches (name, lat, lon, time_zone, currency, hourly_rate_cents, opens_at,
       closes_at, operator_phone, max_distance_m, emergency_phone, notes, flag_updated_at, flag_since)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $13) RETURNING id`,
    [...columnValues(beach), now],
  );
}

export async function updateBeach(db, beach) {
  await db.rows(
    `UPDATE beaches SET name = $1, lat = $2, lon = $3, time_zone = $4, currency = $5,
       hourly_rate_cents = $6, opens_at = $7, closes_at = $8, operator_phone = $9,
       max_distance_m = $10, emergency_phone = $11, notes = $12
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

export function lockBeach(tx, beachId) {
  return tx.row('SELECT * FROM beaches WHERE id = $1 FOR NO KEY UPDATE', [beachId]);
}

/** Phones keep the flag with the latest time, so that time rises even when two changes race. */
export async function updateFlag(db, { id, flag, windKn, gustsKn, offshore, flagLapsed, now }) {
  await db.rows(
    `UPDATE beaches SET flag = $2, wind_kn = $3, gusts_kn = $4, offshore = $5, flag_lapsed = $7,
       flag_updated_at = greatest($6, flag_updated_at + interval '1 ms'),
       flag_since = CASE WHEN flag = $2 THEN flag_since ELSE $6 END
     WHERE id = $1`,
    [id, flag, windKn, gustsKn, offshore, now, flagLapsed],
  );
}
