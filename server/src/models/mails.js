export async function queueMail(tx, { userId, kind, aboutId, now }) {
  await tx.rows('INSERT INTO mails (user_id, kind, about_id, due_at) VALUES ($1, $2, $3, $4)', [
    userId,
    kind,
    aboutId,
    now,
  ]);
}

/** An operator who is still owed this mail does not get it a second time. */
export async function queueMailToOperators(tx, { kind, aboutId, isUrgent, now }) {
  await tx.rows(
    `INSERT INTO mails (user_id, kind, about_id, is_urgent, due_at)
     SELECT id, $1, $2, $3, $4 FROM users
     WHERE role = 'operator'
       AND NOT EXISTS (SELECT FROM mails WHERE user_id = users.id AND about_id = $2)`,
    [kind, aboutId, isUrgent, now],
  );
}

export async function queueLockerClosedMails(tx, { lockerId, now }) {
  await tx.rows(
    `INSERT INTO mails (user_id, kind, about_id, due_at)
     SELECT user_id, 'locker_closed', id, $2 FROM bookings
     WHERE locker_id = $1 AND closed_at IS NULL AND state = 'reserved'`,
    [lockerId, now],
  );
}

export async function queueMailToBooked(tx, { kind, beachId, startingBy, now }) {
  await tx.rows(
    `INSERT INTO mails (user_id, kind, about_id, due_at)
     SELECT user_id, $1, booking.id, $4 FROM bookings booking JOIN lockers ON lockers.id = locker_id
     WHERE beach_id = $2 AND closed_at IS NULL AND state = 'reserved' AND start_at <= $3`,
    [kind, beachId, startingBy, now],
  );
}

/** Takes due mail for this process, urgent first. Each comes due again after 1 to 60 minutes. */
export function claimDueMails(db, { now, limit }) {
  return db.rows(
    `WITH due AS (
       SELECT id FROM mails WHERE due_at <= $1
       ORDER BY is_urgent DESC, due_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE mails mail
     SET tries = tries + 1, due_at = $1::timestamptz + least(tries + 1, 60) * interval '1 min',
       first_tried_at = coalesce(first_tried_at, $1)
     FROM due, users recipient WHERE mail.id = due.id AND recipient.id = mail.user_id
     RETURNING mail.*, recipient.email, recipient.language, recipient.role`,
    [now, limit],
  );
}

export async function deleteMail(db, mailId) {
  await db.rows('DELETE FROM mails WHERE id = $1', [mailId]);
}
