// The writes of a booking's state and phase. Only domain/booking/lifecycle.js calls them.
// `from` lists stages: the phase of an active booking, or else its state. Each update returns
// undefined if the booking was in none of them.

export function insertHold(
  tx,
  {
    userId,
    lockerId,
    startAt,
    endAt,
    freeAt,
    adults,
    children,
    jacketsConfirmed,
    termsVersion,
    priceCents,
    currency,
  },
) {
  return tx.row(
    `INSERT INTO bookings (user_id, locker_id, start_at, end_at, free_at, adults, children,
       jackets_confirmed, terms_version, price_cents, currency, weight_confirmed, state)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, true, 'held') RETURNING id`,
    [
      userId,
      lockerId,
      startAt,
      endAt,
      freeAt,
      adults,
      children,
      jacketsConfirmed,
      termsVersion,
      priceCents,
      currency,
    ],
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

export function markActive(tx, { bookingId, from, to, maxDistanceM, now }) {
  return tx.row(
    `UPDATE bookings SET state = 'active', phase = $3, max_distance_m = $4,
       checked_in_at = coalesce(checked_in_at, $5)
     WHERE id = $1 AND coalesce(phase, state) = ANY ($2)
     RETURNING id`,
    [bookingId, from, to, maxDistanceM, now],
  );
}

export function markSwitched(tx, { bookingId, from, lockerId, startAt, endAt, freeAt }) {
  return tx.row(
    `UPDATE bookings SET state = 'reserved', phase = NULL, checked_in_at = NULL,
       locker_id = $3, start_at = $4, end_at = $5, free_at = $6,
       locker_failed = false, board_late_at = NULL, board_back_at = NULL
     WHERE id = $1 AND coalesce(phase, state) = ANY ($2)
     RETURNING id`,
    [bookingId, from, lockerId, startAt, endAt, freeAt],
  );
}

export function markEnded(tx, { bookingId, from, to, reason, now }) {
  return tx.row(
    `UPDATE bookings SET state = $3, phase = NULL, end_reason = $4, closed_at = $5
     WHERE id = $1 AND coalesce(phase, state) = ANY ($2)
     RETURNING id`,
    [bookingId, from, to, reason, now],
  );
}
