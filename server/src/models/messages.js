export const CHANNEL = 'paddlehatch';

/** Tells every server process. Inside a transaction, they hear it when it commits. */
export async function publishMessage(db, topic, message = {}) {
  await db.rows('SELECT pg_notify($1, $2)', [CHANNEL, JSON.stringify({ topic, ...message })]);
}
