/** Returns undefined if this request was stored before. */
export function insertHelpCall(tx, { bookingId, requestId, now }) {
  return tx.row(
    `INSERT INTO help_calls (booking_id, request_id, asked_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING request_id`,
    [bookingId, requestId, now],
  );
}

export async function markHelpCallsSeen(tx, { bookingId, now }) {
  await tx.rows('UPDATE help_calls SET seen_at = $2 WHERE booking_id = $1 AND seen_at IS NULL', [
    bookingId,
    now,
  ]);
}

export async function markHelpCallsEnded(tx, { bookingId, now }) {
  await tx.rows('UPDATE help_calls SET ended_at = $2 WHERE booking_id = $1 AND ended_at IS NULL', [
    bookingId,
    now,
  ]);
}
