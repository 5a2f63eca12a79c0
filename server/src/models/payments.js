import { beachTime } from '../utils/beachTime.js';
import { pageBounds } from '../utils/paging.js';
import { REFUNDS_JSON } from './refunds.js';

const PAYMENT = `id, user_id, booking_id, beach_id, amount_cents, currency, status, action_url`;

/** Nothing, if the id is taken. */
export function insertPayment(tx, payment) {
  const { id, userId, bookingId, beachId, amountCents, currency, card, now, dueAt } = payment;
  return tx.row(
    `INSERT INTO payments (id, user_id, booking_id, beach_id, amount_cents, currency,
       card_brand, card_last4, created_at, due_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING RETURNING ${PAYMENT}`,
    [id, userId, bookingId, beachId, amountCents, currency, card.brand, card.last4, now, dueAt],
  );
}

export function paymentById(db, id) {
  return db.row(`SELECT ${PAYMENT} FROM payments WHERE id = $1`, [id]);
}

/** Taken after the locker's lock, never before it. */
export function lockPayment(tx, id) {
  return tx.row(`SELECT ${PAYMENT} FROM payments WHERE id = $1 FOR NO KEY UPDATE`, [id]);
}

export function savePaymentOutcome(tx, id, { status, amountCents }) {
  return tx.row(
    `UPDATE payments SET status = $2, amount_cents = $3, action_url = NULL WHERE id = $1
     RETURNING ${PAYMENT}`,
    [id, status, amountCents],
  );
}

export function savePaymentAction(tx, id, { actionUrl, dueAt }) {
  return tx.row(
    `UPDATE payments SET action_url = $2, due_at = $3 WHERE id = $1 RETURNING ${PAYMENT}`,
    [id, actionUrl, dueAt],
  );
}

/** Takes overdue payments for this process, until `retryAt`. */
export function claimOverduePayments(db, now, retryAt) {
  return db.rows(
    `UPDATE payments SET due_at = $2 WHERE id = ANY (ARRAY(
       SELECT id FROM payments WHERE status = 'pending' AND due_at <= $1
       ORDER BY due_at LIMIT 50 FOR NO KEY UPDATE SKIP LOCKED))
     RETURNING ${PAYMENT}`,
    [now, retryAt],
  );
}

export async function countDeclines(db, userId, since) {
  const { declines } = await db.row(
    `SELECT count(*)::int AS declines FROM payments
     WHERE user_id = $1 AND created_at > $2 AND status = 'declined'`,
    [userId, since],
  );
  return declines;
}

export async function pageOfPayments(db, userId, page) {
  const rows = await db.rows(
    `SELECT p.id, p.booking_id, p.amount_cents, p.currency, p.created_at, h.name AS beach_name,
       h.time_zone, json_build_object('brand', p.card_brand, 'last4', p.card_last4) AS card,
       ${REFUNDS_JSON} AS refunds
     FROM payments p JOIN beaches h ON h.id = p.beach_id
     WHERE p.user_id = $1 AND p.status = 'paid'
     ORDER BY p.created_at DESC, p.id LIMIT $2 OFFSET $3`,
    [userId, ...pageBounds(page)],
  );
  return rows.map(({ timeZone, ...payment }) => ({
    ...payment,
    createdAt: beachTime(payment.createdAt, timeZone),
  }));
}

/** For each currency, what was paid since each zone's midnight, less its refunds. */
export function takingsSince(db, timeZones, midnights) {
  const earliest = new Date(Math.min(...midnights));
  return db.rows(
    `SELECT p.currency, sum(p.amount_cents - (
         SELECT coalesce(sum(amount_cents), 0) FROM refunds
         WHERE payment_id = p.id AND status IN ('pending', 'succeeded')))::float8 AS amount_cents
     FROM payments p JOIN beaches h ON h.id = p.beach_id
     JOIN unnest($1::text[], $2::timestamptz[]) AS day (time_zone, midnight) USING (time_zone)
     WHERE p.status = 'paid' AND p.created_at >= $3 AND p.created_at >= day.midnight
     GROUP BY p.currency ORDER BY p.currency`,
    [timeZones, midnights, timeZones.length > 0 ? earliest : null],
  );
}
