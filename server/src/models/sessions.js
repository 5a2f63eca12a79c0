export function insertSession(db, userId, expiresAt) {
  return db.row('INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id', [
    userId,
    expiresAt,
  ]);
}

export function userOfSession(db, sessionId) {
  return db.row(
    `SELECT u.id, u.role FROM sessions s JOIN users u ON u.id = s.user_id
     WHERE s.id = $1 AND u.deletion_requested_at IS NULL`,
    [sessionId],
  );
}

export async function extendSession(db, id, expiresAt) {
  await db.rows('UPDATE sessions SET expires_at = $2 WHERE id = $1', [id, expiresAt]);
}

export async function revokeSession(db, id) {
  await db.rows('DELETE FROM sessions WHERE id = $1', [id]);
}

export async function revokeSessionsOf(db, userId) {
  await db.rows('DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function purgeSessions(db, now) {
  await db.rows('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
