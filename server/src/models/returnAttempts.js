export async function insertReturnAttempt(tx, { bookingId, deadlineAt }) {
  const values = [bookingId, deadlineAt];
  await tx.rows('INSERT INTO return_attempts (booking_id, deadline_at) VALUES ($1, $2)', values);
}

export async function failReturnAttempt(tx, bookingId) {
  await tx.rows('UPDATE return_attempts SET failed = true WHERE booking_id = $1', [bookingId]);
}

export async function deleteReturnAttempts(tx, bookingId) {
  await tx.rows('DELETE FROM return_attempts WHERE booking_id = $1', [bookingId]);
}

export async function listBookingIdsWithExpiredAttempt(db, now) {
  const attempts = await db.rows(
    'SELECT booking_id FROM return_attempts WHERE NOT failed AND deadline_at <= $1',
    [now],
  );
  return attempts.map((attempt) => attempt.bookingId);
}
