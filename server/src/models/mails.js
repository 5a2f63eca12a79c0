const INSERT = 'INSERT INTO mails (user_id, kind, about_id, due_at)';

export async function queueMail(tx, { userId, kind, aboutId, now }) {
  await tx.rows(`${INSERT} VALUES ($1, $2, $3, $4)`, [userId, kind, aboutId, now]);
}

export async function queueAlertMails(tx, alertId, now) {
  await tx.rows(`${INSERT} SELECT id, 'alert', $1, $2 FROM users WHERE role = 'operator'`, [
    alertId,
    now,
  ]);
}

export async function queueLockerClosedMails(tx, lockerId, now) {
  await tx.rows(
    `${INSERT} SELECT user_id, 'locker_closed', id, $2 FROM bookings
     WHERE locker_id = $1 AND closed_at IS NULL AND state = 'reserved'`,
    [lockerId, now],
  );
}

/** Takes due mail for this process, alerts first. Each comes due again after 1 to 60 minutes. */
export function claimDueMails(db, now, limit) {
  return db.rows(
    `UPDATE mails m SET tries = tries + 1,
       due_at = $1::timestamptz + least(tries + 1, 60) * interval '1 min'
     FROM users u WHERE u.id = m.user_id AND m.id = ANY (ARRAY(
       SELECT id FROM mails WHERE due_at <= $1
       ORDER BY kind <> 'alert', due_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED))
     RETURNING m.id, m.kind, m.about_id, u.email, u.language`,
    [now, limit],
  );
}

export async function deleteMail(db, id) {
  await db.rows('DELETE FROM mails WHERE id = $1', [id]);
}
