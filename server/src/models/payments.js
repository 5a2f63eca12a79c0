import { ACCOUNTS_OF_SAME_EMAIL } from './users.js';

/** Returns undefined if the id is taken. */
export function insertPayment(
  tx,
  {
    id,
    userId,
    bookingId,
    beachId,
    addedMinutes,
    amountCents,
    currency,
    card,
    cardExpiry,
    now,
    dueAt,
  },
) {
  return tx.row(
    `INSERT INTO payments (id, user_id, booking_id, beach_id, amount_cents, currency,
       card_brand, card_last4, card_expiry, created_at, due_at, added_minutes)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO NOTHING RETURNING *`,
    [
      id,
      userId,
      bookingId,
      beachId,
      amountCents,
      currency,
      card.brand,
      card.last4,
      cardExpiry,
      now,
      dueAt,
      addedMinutes,
    ],
  );
}

export function findPayment(db, paymentId) {
  return db.row('SELECT * FROM payments WHERE id = $1', [paymentId]);
}

/** Taken after the locker's lock, never before it. */
export function lockPayment(tx, paymentId) {
  return tx.row('SELECT * FROM payments WHERE id = $1 FOR NO KEY UPDATE', [paymentId]);
}

export function markPaymentPaid(tx, { paymentId, amountCents, now }) {
  return tx.row(
    `UPDATE payments SET status = 'paid', amount_cents = $2, paid_at = $3, action_url = NULL
     WHERE id = $1 AND status <> 'paid' RETURNING *`,
    [paymentId, amountCents, now],
  );
}

/** For a payment that has lost its hold. It stays pending while the gateway has not said. */
export function markPaymentUnpaid(tx, { paymentId, status }) {
  return tx.row(
    `UPDATE payments SET status = $2, action_url = NULL
     WHERE id = $1 AND status = 'pending' RETURNING *`,
    [paymentId, status],
  );
}

/** A payment with no booking can buy nothing. */
export async function detachPayment(tx, paymentId) {
  await tx.rows('UPDATE payments SET booking_id = NULL WHERE id = $1', [paymentId]);
}

export function markBankCheckStarted(tx, { paymentId, actionUrl, dueAt }) {
  return tx.row(
    `UPDATE payments SET action_url = $2, due_at = $3
     WHERE id = $1 AND status = 'pending' RETURNING *`,
    [paymentId, actionUrl, dueAt],
  );
}

/** Takes overdue payments for this process, until `retryAt`. */
export function claimOverduePayments(db, { now, retryAt }) {
  return db.rows(
    `WITH overdue AS (
       SELECT id FROM payments WHERE status = 'pending' AND due_at <= $1
       ORDER BY due_at LIMIT 50 FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE payments payment SET due_at = $2 FROM overdue WHERE payment.id = overdue.id
     RETURNING payment.*`,
    [now, retryAt],
  );
}

/** What of the renter's earlier payments bears on a new order. */
export function findPaymentStanding(tx, { userId, requestId, declinesSince }) {
  return tx.row(
    `SELECT
       (SELECT to_json(payment) FROM payments payment WHERE id = $2 AND user_id = $1) AS repeated,
       (SELECT to_json(payment) FROM payments payment
        WHERE user_id = $1 AND status = 'pending' LIMIT 1) AS pending,
       (SELECT count(*)::int FROM payments
        WHERE user_id = ANY (ARRAY(${ACCOUNTS_OF_SAME_EMAIL}))
          AND created_at > $3 AND status = 'declined') AS declines,
       EXISTS (SELECT FROM abandoned_requests WHERE user_id = $1 AND request_id = $2) AS is_abandoned`,
    [userId, requestId, declinesSince],
  );
}

const SELECT_WITH_PURCHASE = `
  SELECT payment.*, beach.name AS beach_name, beach.time_zone, locker.name AS locker_name,
    booking.start_at, booking.end_at,
    ARRAY(SELECT to_json(refund) FROM refunds refund
          WHERE payment_id = payment.id ORDER BY created_at) AS refunds
  FROM payments payment
  JOIN beaches beach ON beach.id = payment.beach_id
  LEFT JOIN bookings booking ON booking.id = payment.booking_id
  LEFT JOIN lockers locker ON locker.id = booking.locker_id`;

/** Those of the newest 200 payments with this card, or with an id or a refund's id in this range. */
export async function searchPaidBookingIds(db, { last4, firstId, lastId }) {
  const payments = await db.rows(
    `SELECT booking_id FROM payments
     WHERE card_last4 = $1 OR id BETWEEN $2 AND $3
       OR id = ANY (ARRAY(SELECT payment_id FROM refunds WHERE id BETWEEN $2 AND $3))
     ORDER BY due_at DESC LIMIT 200`,
    [last4, firstId, lastId],
  );
  return payments.map((payment) => payment.bookingId);
}

export function findPaymentWithPurchase(db, paymentId) {
  return db.row(`${SELECT_WITH_PURCHASE} WHERE payment.id = $1`, [paymentId]);
}

export function listPaymentsOfUser(db, { userId, limit, offset }) {
  return db.rows(
    `${SELECT_WITH_PURCHASE} WHERE payment.user_id = $1 AND payment.status = 'paid'
     ORDER BY payment.created_at DESC, payment.id LIMIT $2 OFFSET $3`,
    [userId, limit, offset],
  );
}

/** For each currency, what was paid since each zone's midnight, less its refunds. */
export function sumTakingsSince(db, { timeZones, midnights }) {
  return db.rows(
    `SELECT payment.currency, sum(payment.amount_cents - (
         SELECT coalesce(sum(amount_cents), 0) FROM refunds
         WHERE payment_id = payment.id AND status IN ('pending', 'succeeded')
       ))::float8 AS amount_cents
     FROM payments payment
     JOIN beaches beach ON beach.id = payment.beach_id
     JOIN unnest($1::text[], $2::timestamptz[]) AS day (time_zone, midnight) USING (time_zone)
     WHERE payment.status = 'paid' AND payment.created_at >= day.midnight
       AND payment.created_at >= ANY ($2)
     GROUP BY payment.currency ORDER BY payment.currency`,
    [timeZones, midnights],
  );
}
