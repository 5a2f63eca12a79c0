export const BOARD_OUT = `EXISTS (SELECT FROM bookings WHERE locker_id = locker.id AND state = 'active')`;

const SELECT_LOCKERS = `SELECT locker.*, ${BOARD_OUT} AS board_out FROM lockers locker`;

const SELECT_WITH_BEACH = `
  SELECT locker.*, ${BOARD_OUT} AS board_out, to_json(beach) AS beach
  FROM lockers locker JOIN beaches beach ON beach.id = locker.beach_id`;

// Puts "Locker 2" before "Locker 10".
const BY_NAME = 'length(locker.name), locker.name, locker.id';

export function findLocker(db, lockerId) {
  return db.row(`${SELECT_WITH_BEACH} WHERE locker.id = $1`, [lockerId]);
}

/** With `taken`, as `listTakenSlots` gives it for this locker and this renter. */
export async function findLockerOnOffer(db, { lockerId, userId }) {
  const row = await db.row(
    `SELECT to_json(locker) AS locker, to_json(beach) AS beach, ${BOARD_OUT} AS board_out,
       to_json(ARRAY(
         SELECT slot FROM (
           SELECT locker_id, user_id, start_at, free_at FROM bookings
           WHERE closed_at IS NULL AND (locker_id = $1 OR user_id = $2)
         ) slot
       )) AS taken
     FROM lockers locker JOIN beaches beach ON beach.id = locker.beach_id WHERE locker.id = $1`,
    [lockerId, userId],
  );
  for (const slot of row?.taken ?? []) {
    slot.startAt = new Date(slot.startAt);
    slot.freeAt = new Date(slot.freeAt);
  }
  return row;
}

export function findLockerByCode(db, code) {
  return db.row(`${SELECT_WITH_BEACH} WHERE locker.code = $1 AND NOT retired`, [code]);
}

/** In the order of the ids. */
export function findLockers(db, lockerIds) {
  return db.rows(
    `${SELECT_WITH_BEACH} WHERE locker.id = ANY ($1) ORDER BY array_position($1, locker.id)`,
    [lockerIds],
  );
}

/** Beach by beach. */
export async function searchLockerIds(db, { search, beachId, limit, offset }) {
  const lockers = await db.rows(
    `SELECT locker.id FROM lockers locker JOIN beaches beach ON beach.id = locker.beach_id
     WHERE NOT retired AND (beach.id = $2 OR $2 IS NULL)
       AND ($1 = '' OR strpos(fold(concat_ws(' ', beach.name, locker.name, code)), fold($1)) > 0)
     ORDER BY fold(beach.name), beach.id, ${BY_NAME}
     LIMIT $3 OFFSET $4`,
    [search, beachId, limit, offset],
  );
  return lockers.map((locker) => locker.id);
}

export function listAllLockers(db) {
  return db.rows(`${SELECT_LOCKERS} WHERE NOT retired ORDER BY locker.beach_id, ${BY_NAME}`);
}

export function listLockersOnBeach(db, beachId) {
  return db.rows(
    `${SELECT_LOCKERS} WHERE locker.beach_id = $1 AND NOT retired ORDER BY ${BY_NAME}`,
    [beachId],
  );
}

export function findLockerByRequest(db, requestId) {
  return db.row('SELECT * FROM lockers WHERE request_id = $1', [requestId]);
}

/** Returns undefined if the code or the request id is taken. */
export function insertLocker(
  db,
  { requestId, beachId, name, lat, lon, spot = '', code, secretHash },
) {
  return db.row(
    `INSERT INTO lockers (request_id, beach_id, name, lat, lon, spot, code, relay_secret_hash)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING RETURNING id`,
    [requestId, beachId, name, lat, lon, spot, code, secretHash],
  );
}

export async function markLockerRetired(tx, lockerId) {
  await tx.rows('UPDATE lockers SET retired = true, withdrawn = true WHERE id = $1', [lockerId]);
}

export async function updateLocker(db, { id, name, lat, lon, spot }) {
  await db.rows(
    'UPDATE lockers SET name = $2, lat = $3, lon = $4, spot = $5, version = version + 1 WHERE id = $1',
    [id, name, lat, lon, spot],
  );
}

/** Returns undefined if the locker already had this value. */
export function updateWithdrawn(db, { lockerId, withdrawn }) {
  return db.row(
    'UPDATE lockers SET withdrawn = $2 WHERE id = $1 AND withdrawn <> $2 AND NOT retired RETURNING id',
    [lockerId, withdrawn],
  );
}
