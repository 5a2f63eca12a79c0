export const CHANNEL = 'paddlehatch';

export function noticeText(topic, notice) {
  return JSON.stringify({ topic, ...notice });
}

/** Tells every server process. Inside a transaction, they hear it when it commits. */
export async function publish(db, topic, notice) {
  await db.rows(`SELECT pg_notify('${CHANNEL}', $1)`, [noticeText(topic, notice)]);
}
