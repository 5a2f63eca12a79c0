import { DEFAULT_EMERGENCY_PHONE, DEFAULT_MAX_DISTANCE_M } from '@paddlehatch/rules';

import { beachTime } from '../utils/beachTime.js';
import { pageBounds } from '../utils/paging.js';

/** The beach `h` as the API shows it, once `localBeach` has been over it. */
export const BEACH_JSON = `json_build_object(
  'id', h.id, 'name', h.name, 'lat', h.lat, 'lon', h.lon, 'timeZone', h.time_zone,
  'currency', h.currency, 'hourlyRateCents', h.hourly_rate_cents,
  'opensAt', h.opens_at, 'closesAt', h.closes_at, 'maxDistanceM', h.max_distance_m,
  'operatorPhone', h.operator_phone, 'emergencyPhone', h.emergency_phone,
  'flag', h.flag, 'flagUpdatedAt', h.flag_updated_at, 'flagSince', h.flag_since,
  'windKn', h.wind_kn, 'gustsKn', h.gusts_kn, 'offshore', h.offshore)`;

export function localBeach(beach) {
  return {
    ...beach,
    flagUpdatedAt: beachTime(beach.flagUpdatedAt, beach.timeZone),
    flagSince: beachTime(beach.flagSince, beach.timeZone),
  };
}

export async function beachById(db, id) {
  const row = await db.row(`SELECT ${BEACH_JSON} AS beach FROM beaches h WHERE id = $1`, [id]);
  return row && localBeach(row.beach);
}

export async function allBeaches(db) {
  const rows = await db.rows(`SELECT ${BEACH_JSON} AS beach FROM beaches h ORDER BY name, id`);
  return rows.map((row) => localBeach(row.beach));
}

const WITH_AFLOAT = `SELECT ${BEACH_JSON} AS beach,
    (SELECT count(*)::int FROM lockers l JOIN bookings b ON b.locker_id = l.id
     WHERE l.beach_id = h.id AND b.state = 'active') AS afloat
  FROM beaches h`;

const withAfloat = ({ beach, afloat }) => ({ ...localBeach(beach), afloat });

export async function beachWithAfloat(db, id) {
  const row = await db.row(`${WITH_AFLOAT} WHERE id = $1`, [id]);
  return row && withAfloat(row);
}

export async function pageOfBeaches(db, { search, page }) {
  const rows = await db.rows(
    `${WITH_AFLOAT} WHERE strpos(lower(name), lower($1)) > 0
     ORDER BY name, id LIMIT $2 OFFSET $3`,
    [search, ...pageBounds(page)],
  );
  return rows.map(withAfloat);
}

export async function beachTimeZones(db) {
  const rows = await db.rows('SELECT DISTINCT time_zone FROM beaches');
  return rows.map((row) => row.timeZone);
}

const detailsOf = (beach) => [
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
];

export function insertBeach(db, beach, now) {
  const defaults = {
    maxDistanceM: DEFAULT_MAX_DISTANCE_M,
    emergencyPhone: DEFAULT_EMERGENCY_PHONE,
  };
  return db.row(
    `INSERT INTO beaches (name, lat, lon, time_zone, currency, hourly_rate_cents, opens_at,
       closes_at, operator_phone, max_distance_m, emergency_phone, flag_updated_at, flag_since)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $12) RETURNING id`,
    [...detailsOf({ ...defaults, ...beach }), now],
  );
}

export function saveBeach(db, beach) {
  return db.row(
    `UPDATE beaches SET name = $1, lat = $2, lon = $3, time_zone = $4, currency = $5,
       hourly_rate_cents = $6, opens_at = $7, closes_at = $8, operator_phone = $9,
       max_distance_m = coalesce($10, max_distance_m),
       emergency_phone = coalesce($11, emergency_phone)
     WHERE id = $12 RETURNING id`,
    [...detailsOf(beach), beach.id],
  );
}

/** Phones keep the flag with the latest time, so that time rises even when two changes race. */
export async function saveFlag(db, { id, flag, windKn, gustsKn, offshore }, now) {
  await db.rows(
    `UPDATE beaches SET flag = $2, wind_kn = $3, gusts_kn = $4, offshore = $5,
       flag_updated_at = greatest($6, flag_updated_at + interval '1 ms'),
       flag_since = CASE WHEN flag = $2 THEN flag_since ELSE $6 END
     WHERE id = $1`,
    [id, flag, windKn, gustsKn, offshore, now],
  );
}
