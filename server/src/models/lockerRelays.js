// The columns of `lockers` that mirror its relay.

export function findLockerBySecret(db, secretHash) {
  return db.row('SELECT id FROM lockers WHERE relay_secret_hash = $1 AND NOT retired', [
    secretHash,
  ]);
}

export async function updateRelaySecret(db, { lockerId, secretHash }) {
  await db.rows(
    `UPDATE lockers SET relay_secret_hash = $2, connection_id = NULL, online_since = NULL
     WHERE id = $1`,
    [lockerId, secretHash],
  );
}

/** Returns undefined if the secret has been replaced since the relay connected. */
export function markRelayConnected(db, { secretHash, connectionId, unsafeSettings, now }) {
  return db.row(
    `UPDATE lockers SET connection_id = $2, unsafe_settings = $3, last_seen_at = $4,
       online_since = CASE WHEN connection_id = $2 THEN coalesce(online_since, $4) ELSE $4 END
     WHERE relay_secret_hash = $1 RETURNING id`,
    [secretHash, connectionId, unsafeSettings, now],
  );
}

/** Returns undefined if a newer connection has taken over. */
export function markRelayDisconnected(db, { lockerId, connectionId, now }) {
  return db.row(
    `UPDATE lockers SET connection_id = NULL, online_since = NULL, last_seen_at = $3
     WHERE id = $1 AND connection_id = $2 RETURNING id`,
    [lockerId, connectionId, now],
  );
}

export async function updateDoor(db, { lockerId, doorClosed, now }) {
  await db.rows(
    `UPDATE lockers SET door_closed = $2, door_moved_at = $3, last_seen_at = $3,
       unanswered_at = CASE WHEN $2 IS FALSE THEN NULL ELSE unanswered_at END
     WHERE id = $1`,
    [lockerId, doorClosed, now],
  );
}

export async function markLockerUnanswered(db, { lockerId, now }) {
  await db.rows('UPDATE lockers SET unanswered_at = $2 WHERE id = $1', [lockerId, now]);
}

// These two skip locked rows: waiting for many lockers at once could deadlock with a renter.

export function markRelaysSeen(db, { connectionIds, now }) {
  return db.rows(
    `WITH seen AS (
       SELECT id, online_since IS NULL AS was_offline FROM lockers
       WHERE connection_id = ANY ($1) FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE lockers locker SET last_seen_at = $2, online_since = coalesce(online_since, $2)
     FROM seen WHERE locker.id = seen.id
     RETURNING seen.*`,
    [connectionIds, now],
  );
}

export function markUnseenRelaysOffline(db, unseenSince) {
  return db.rows(
    `WITH unseen AS (
       SELECT id FROM lockers WHERE online_since IS NOT NULL AND last_seen_at < $1
       FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE lockers locker SET online_since = NULL FROM unseen WHERE locker.id = unseen.id
     RETURNING locker.id, locker.last_seen_at`,
    [unseenSince],
  );
}
