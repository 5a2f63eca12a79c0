// The writes of a booking's state. Only domain/booking/lifecycle.js calls them.
// Each update returns undefined if the booking was not in the state that it leaves.

export function insertHold(
  tx,
  { userId, lockerId, startAt, endAt, freeAt, adults, children, priceCents, currency },
) {
  return tx.row(
    `INSERT INTO bookings (user_id, locker_id, start_at, end_at, free_at, adults, children,
       price_cents, currency, weight_confirmed, state)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, true, 'held') RETURNING id`,
    [userId, lockerId, startAt, endAt, freeAt, adults, children, priceCents, currency],
  );
}

export async function deleteHold(tx, bookingId) {
  await tx.rows(`DELETE FROM bookings WHERE id = $1 AND state = 'held'`, [bookingId]);
}

export async function deleteHoldsOfUser(tx, userId) {
  await tx.rows(`DELETE FROM bookings WHERE user_id = $1 AND state = 'held'`, [userId]);
}

export function markReserved(tx, { bookingId, earliestStart }) {
  return tx.row(
    `UPDATE bookings SET state = 'reserved'
     WHERE id = $1 AND state = 'held' AND start_at >= $2
     RETURNING id`,
    [bookingId, earliestStart],
  );
}

export function markCheckedIn(tx, { bookingId, from, now }) {
  return tx.row(
    `UPDATE bookings SET state = 'active', checked_in_at = $3
     WHERE id = $1 AND state = ANY ($2)
     RETURNING id`,
    [bookingId, from, now],
  );
}

export function markEnded(tx, { bookingId, from, to, reason, now }) {
  return tx.row(
    `UPDATE bookings SET state = $3, end_reason = $4, closed_at = $5
     WHERE id = $1 AND state = ANY ($2)
     RETURNING id`,
    [bookingId, from, to, reason, now],
  );
}
