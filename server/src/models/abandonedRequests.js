export async function insertAbandonedRequest(tx, { userId, requestId, now }) {
  await tx.rows(
    `INSERT INTO abandoned_requests (user_id, request_id, at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [userId, requestId, now],
  );
}

export async function purgeAbandonedRequests(db, before) {
  await db.rows('DELETE FROM abandoned_requests WHERE at < $1', [before]);
}
