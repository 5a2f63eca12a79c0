/** Returns undefined before the first heartbeat. */
export async function findLastHeartbeat(db) {
  const heartbeat = await db.row('SELECT at FROM heartbeat');
  return heartbeat?.at;
}

export async function saveHeartbeat(db, now) {
  await db.rows(
    'INSERT INTO heartbeat (at) VALUES ($1) ON CONFLICT (is_only_row) DO UPDATE SET at = $1',
    [now],
  );
}

/** Returns null if the service has not been down lately. */
export async function findLastServiceOutageEnd(db) {
  const { endedAt } = await db.row(
    'SELECT max(ended_at) AS ended_at FROM outages WHERE locker_id IS NULL',
  );
  return endedAt;
}

/** Without a `lockerId`, it was the whole service. */
export async function insertOutage(db, { lockerId, startedAt, endedAt }) {
  await db.rows('INSERT INTO outages (locker_id, started_at, ended_at) VALUES ($1, $2, $3)', [
    lockerId,
    startedAt,
    endedAt,
  ]);
}

/** Those of the service and of this locker. */
export function listOutagesSince(db, { lockerId, since }) {
  return db.rows(
    `SELECT started_at, ended_at FROM outages
     WHERE (locker_id IS NULL OR locker_id = $1) AND ended_at > $2`,
    [lockerId, since],
  );
}

export async function purgeOutages(db, before) {
  await db.rows('DELETE FROM outages WHERE ended_at < $1', [before]);
}
