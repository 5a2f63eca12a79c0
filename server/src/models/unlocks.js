export function insertUnlock(tx, { lockerId, bookingId, askedBy, purpose, inDoubt, now }) {
  return tx.row(
    `INSERT INTO unlocks (locker_id, booking_id, asked_by, purpose, in_doubt, sent_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING *`,
    [lockerId, bookingId, askedBy, purpose, inDoubt, now],
  );
}

export function findNewestUnlock(db, lockerId) {
  return db.row('SELECT * FROM unlocks WHERE locker_id = $1 ORDER BY id DESC LIMIT 1', [lockerId]);
}

/** Returns undefined if the answer was already recorded. */
export function markUnlockAnswered(db, { unlockId, now }) {
  return db.row(
    'UPDATE unlocks SET answered_at = $2 WHERE id = $1 AND answered_at IS NULL RETURNING *',
    [unlockId, now],
  );
}

export async function markUnlockOpened(tx, { unlockId, now }) {
  await tx.rows(
    'UPDATE unlocks SET opened_at = coalesce(opened_at, $2), shut_at = NULL WHERE id = $1',
    [unlockId, now],
  );
}

/** Returns the unlocks that the door stood open for. */
export function markUnlocksShut(tx, { lockerId, now }) {
  return tx.rows(
    `UPDATE unlocks SET shut_at = $2
     WHERE locker_id = $1 AND opened_at IS NOT NULL AND shut_at IS NULL RETURNING *`,
    [lockerId, now],
  );
}

export async function markUnlockSaidOpen(tx, { unlockId, now }) {
  await tx.rows('UPDATE unlocks SET said_open_at = $2 WHERE id = $1', [unlockId, now]);
}

export async function markUnlockWaitedOut(db, unlockId) {
  await db.rows('UPDATE unlocks SET waited_out = true WHERE id = $1', [unlockId]);
}

export async function markUnlocksInDoubt(db, { lockerId, sentSince }) {
  await db.rows('UPDATE unlocks SET in_doubt = true WHERE locker_id = $1 AND sent_at >= $2', [
    lockerId,
    sentSince,
  ]);
}
