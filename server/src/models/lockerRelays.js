// The columns of `lockers` that mirror its relay.

export function lockerOfSecret(db, secretHash) {
  return db.row('SELECT id FROM lockers WHERE relay_secret_hash = $1', [secretHash]);
}

export async function saveRelaySecret(db, id, secretHash) {
  await db.rows(
    `UPDATE lockers SET relay_secret_hash = $2, connection_id = NULL, online_since = NULL
     WHERE id = $1`,
    [id, secretHash],
  );
}

/** Nothing, if the secret has been replaced since the relay dialled. */
export function saveConnection(db, { secretHash, connectionId, unsafeSettings, now }) {
  return db.row(
    `UPDATE lockers SET connection_id = $2, unsafe_settings = $3, last_seen_at = $4,
       online_since = CASE WHEN connection_id = $2 THEN coalesce(online_since, $4) ELSE $4 END
     WHERE relay_secret_hash = $1 RETURNING id`,
    [secretHash, connectionId, unsafeSettings, now],
  );
}

/** Nothing, if a newer connection has taken over. */
export function clearConnection(db, { lockerId, connectionId, now }) {
  return db.row(
    `UPDATE lockers SET connection_id = NULL, online_since = NULL, last_seen_at = $3
     WHERE id = $1 AND connection_id = $2 RETURNING id`,
    [lockerId, connectionId, now],
  );
}

export async function saveDoor(db, id, doorClosed, now) {
  await db.rows(
    'UPDATE lockers SET door_closed = $2, door_moved_at = $3, last_seen_at = $3 WHERE id = $1',
    [id, doorClosed, now],
  );
}

// These two skip locked rows: waiting for many lockers at once could deadlock with a renter.

export function markSeen(db, connectionIds, now) {
  return db.rows(
    `UPDATE lockers l SET last_seen_at = $2, online_since = coalesce(l.online_since, $2)
     FROM (SELECT id, online_since FROM lockers WHERE connection_id = ANY ($1)
           FOR NO KEY UPDATE SKIP LOCKED) before
     WHERE l.id = before.id RETURNING l.id, before.online_since IS NULL AS was_offline`,
    [connectionIds, now],
  );
}

export function markSilentOffline(db, unseenSince) {
  return db.rows(
    `UPDATE lockers SET online_since = NULL WHERE id IN (
       SELECT id FROM lockers WHERE online_since IS NOT NULL AND last_seen_at < $1
       FOR NO KEY UPDATE SKIP LOCKED)
     RETURNING id`,
    [unseenSince],
  );
}
