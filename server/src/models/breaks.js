export async function insertBreak(tx, { bookingId, now }) {
  await tx.rows('INSERT INTO breaks (booking_id, started_at) VALUES ($1, $2)', [bookingId, now]);
}

export async function markBreakEnded(tx, { bookingId, now }) {
  await tx.rows('UPDATE breaks SET ended_at = $2 WHERE booking_id = $1 AND ended_at IS NULL', [
    bookingId,
    now,
  ]);
}

/** One that lasted until the rental's end has no `endedAt`. */
export function listBreaks(db, bookingId) {
  return db.rows('SELECT started_at, ended_at FROM breaks WHERE booking_id = $1', [bookingId]);
}
