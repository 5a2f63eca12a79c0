export function insertSession(db, { userId, expiresAt }) {
  return db.row('INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id', [
    userId,
    expiresAt,
  ]);
}

export function findUserOfSession(db, sessionId) {
  return db.row(
    `SELECT users.id, users.role FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.id = $1 AND users.deletion_requested_at IS NULL`,
    [sessionId],
  );
}

export async function extendSession(db, { sessionId, expiresAt }) {
  await db.rows('UPDATE sessions SET expires_at = $2 WHERE id = $1', [sessionId, expiresAt]);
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
