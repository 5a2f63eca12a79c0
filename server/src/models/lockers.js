import { beachTime } from '../utils/beachTime.js';
import { pageBounds } from '../utils/paging.js';
import { BEACH_JSON, localBeach } from './beaches.js';

const STATE = `CASE
  WHEN NOT l.in_service THEN 'out_of_service'
  WHEN EXISTS (SELECT FROM bookings WHERE locker_id = l.id AND state = 'active') THEN 'in_use'
  ELSE 'available' END`;

/** The locker `l` as the API shows it. */
export const LOCKER_JSON = `json_build_object(
  'id', l.id, 'beachId', l.beach_id, 'name', l.name, 'code', l.code, 'lat', l.lat, 'lon', l.lon,
  'state', ${STATE}, 'online', l.online_since IS NOT NULL,
  'doorClosed', l.door_closed, 'lastSeenAt', l.last_seen_at)`;

// Puts "Locker 2" before "Locker 10".
const BY_NAME = 'length(l.name), l.name, l.id';

const bookedBetween = (from, until) => `EXISTS (
  SELECT FROM bookings WHERE locker_id = l.id AND closed_at IS NULL
    AND start_at < ${until} AND free_at > ${from})`;

const WITH_SERVICE_DETAILS = `SELECT ${LOCKER_JSON} AS locker, ${BEACH_JSON} AS beach,
  l.withdrawn, l.unsafe_settings FROM lockers l JOIN beaches h ON h.id = l.beach_id`;

function withServiceDetails({ locker, beach, ...service }) {
  const lastSeenAt = beachTime(locker.lastSeenAt, beach.timeZone);
  return { ...locker, ...service, lastSeenAt, beach: localBeach(beach) };
}

export async function lockerById(db, id) {
  const row = await db.row(`${WITH_SERVICE_DETAILS} WHERE l.id = $1`, [id]);
  return row && withServiceDetails(row);
}

/** A locker, its beach, and the spans in milliseconds that it or this renter is `taken` for. */
export function lockerOffer(db, lockerId, userId) {
  return db.row(
    `SELECT ${LOCKER_JSON} AS locker, ${BEACH_JSON} AS beach, (
       SELECT coalesce(json_agg(json_build_object(
         'start', extract(epoch FROM start_at) * 1000, 'end', extract(epoch FROM end_at) * 1000,
         'onLocker', locker_id = $1, 'own', user_id = $2)), '[]')
       FROM bookings WHERE closed_at IS NULL AND (locker_id = $1 OR user_id = $2)) AS taken
     FROM lockers l JOIN beaches h ON h.id = l.beach_id WHERE l.id = $1`,
    [lockerId, userId],
  );
}

export async function lockerByCode(db, code) {
  const row = await db.row(`${WITH_SERVICE_DETAILS} WHERE l.code = $1`, [code]);
  return row && withServiceDetails(row);
}

/** Those that need attention come first. Each group is read by index, only as far as needed. */
export async function pageOfLockers(db, { search, page }) {
  const isWell = '(l.in_service AND l.online_since IS NOT NULL)';
  const firstIds = (group) => `ARRAY(
    SELECT l.id FROM lockers l JOIN beaches h ON h.id = l.beach_id
    WHERE ${group} AND strpos(lower(concat_ws(' ', h.name, l.name, l.code)), lower($1)) > 0
    ORDER BY h.name, ${BY_NAME} LIMIT $2::int + $3::int)`;
  const rows = await db.rows(
    `${WITH_SERVICE_DETAILS}
     WHERE l.id = ANY ((${firstIds(`NOT ${isWell}`)} || ${firstIds(isWell)})[$3 + 1 : $3 + $2])
     ORDER BY ${isWell}, h.name, ${BY_NAME}`,
    [search, ...pageBounds(page)],
  );
  return rows.map(withServiceDetails);
}

/** Every locker, or those with these ids, and whether it is `booked` for part of the span. */
export async function lockersOnMap(db, { from, until, ids }) {
  const select = `SELECT ${LOCKER_JSON} AS locker, ${bookedBetween('$1', '$2')} AS booked
    FROM lockers l`;
  const rows = ids
    ? await db.rows(`${select} WHERE l.id = ANY ($3)`, [from, until, ids])
    : await db.rows(`${select} ORDER BY l.beach_id, ${BY_NAME}`, [from, until]);
  return rows.map(({ locker, booked }) => ({ ...locker, booked }));
}

export async function unbookedLockers(db, { beachId, from, until }) {
  const rows = await db.rows(
    `SELECT ${LOCKER_JSON} AS locker FROM lockers l
     WHERE l.beach_id = $1 AND NOT ${bookedBetween('$2', '$3')} ORDER BY ${BY_NAME}`,
    [beachId, from, until],
  );
  return rows.map((row) => row.locker);
}

export function countLockers(db) {
  return db.row(
    `SELECT count(*)::int AS total,
       count(*) FILTER (WHERE l.online_since IS NOT NULL AND ${STATE} = 'available')::int AS free
     FROM lockers l`,
  );
}

const LOCK = `SELECT id, beach_id, connection_id, online_since, in_service, unsafe_settings,
  door_closed FROM lockers`;

/**
 * Comes before every write to a locker's bookings. The exclusion constraint alone keeps slots
 * apart too, but writers that race on it deadlock.
 */
export function lockLocker(tx, id) {
  return tx.row(`${LOCK} WHERE id = $1 FOR NO KEY UPDATE`, [id]);
}

/** In the order of their ids, so that two such locks never wait for each other. */
export function lockLockerOfBooking(tx, bookingId, otherLockerId) {
  return tx.rows(
    `${LOCK} WHERE id IN ((SELECT locker_id FROM bookings WHERE id = $1), $2)
     ORDER BY id FOR NO KEY UPDATE`,
    [bookingId, otherLockerId],
  );
}

export function lockLockersOfRenter(tx, userId) {
  return tx.rows(
    `${LOCK} WHERE id IN (SELECT locker_id FROM bookings WHERE user_id = $1 AND closed_at IS NULL)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}

/** Nothing, if the code is taken. */
export function insertLocker(db, { beachId, name, lat, lon, code, secretHash }) {
  return db.row(
    `INSERT INTO lockers (beach_id, name, lat, lon, code, relay_secret_hash)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (code) DO NOTHING RETURNING id`,
    [beachId, name, lat, lon, code, secretHash],
  );
}

export async function saveLocker(db, { id, name, lat, lon }) {
  const values = [id, name, lat, lon];
  await db.rows('UPDATE lockers SET name = $2, lat = $3, lon = $4 WHERE id = $1', values);
}

/** Nothing, if it already was so. */
export function saveWithdrawn(db, id, withdrawn) {
  return db.row(
    'UPDATE lockers SET withdrawn = $2 WHERE id = $1 AND withdrawn <> $2 RETURNING id',
    [id, withdrawn],
  );
}
