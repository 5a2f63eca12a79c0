/** The refunds of the payment `p`, oldest first. */
export const REFUNDS_JSON = `(
  SELECT coalesce(json_agg(json_build_object(
    'id', id, 'amountCents', amount_cents, 'reason', reason, 'status', status
  ) ORDER BY created_at), '[]') FROM refunds WHERE payment_id = p.id)`;

const WITH_PAYMENT = `r.id, r.payment_id, r.amount_cents, r.reason, r.status, r.gateway_id,
  p.user_id, p.booking_id, p.currency,
  json_build_object('brand', p.card_brand, 'last4', p.card_last4) AS card`;

/** Nothing, if the id is taken. */
export function insertRefund(tx, { id, paymentId, amountCents, reason, status, now }) {
  return tx.row(
    `INSERT INTO refunds (id, gateway_id, payment_id, amount_cents, reason, status,
       created_at, due_at)
     VALUES ($1, $1, $2, $3, $4, $5, $6, $6) ON CONFLICT DO NOTHING RETURNING id`,
    [id, paymentId, amountCents, reason, status, now],
  );
}

export function refundById(db, id) {
  return db.row(
    `SELECT ${WITH_PAYMENT} FROM refunds r JOIN payments p ON p.id = r.payment_id WHERE r.id = $1`,
    [id],
  );
}

/** Nothing, unless the refund still had the status `from`. */
export function moveRefund(tx, id, { from, to }) {
  return tx.row('UPDATE refunds SET status = $3 WHERE id = $1 AND status = $2 RETURNING id', [
    id,
    from,
    to,
  ]);
}

/** Takes due refunds for this process. Each comes due again after 1 to 60 minutes. */
export function claimDueRefunds(db, now) {
  return db.rows(
    `UPDATE refunds r
     SET due_at = $1::timestamptz + least(2 ^ least(failures, 6), 60) * interval '1 min'
     FROM payments p WHERE p.id = r.payment_id AND r.id = ANY (ARRAY(
       SELECT id FROM refunds WHERE status = 'pending' AND due_at <= $1
       ORDER BY due_at LIMIT 50 FOR NO KEY UPDATE SKIP LOCKED))
     RETURNING ${WITH_PAYMENT}`,
    [now],
  );
}

/** Only the first to learn that a try has failed gives the refund its new id. */
export async function renewGatewayId(db, { id, gatewayId }) {
  await db.rows(
    `UPDATE refunds SET gateway_id = gen_random_uuid(), failures = failures + 1
     WHERE id = $1 AND gateway_id = $2`,
    [id, gatewayId],
  );
}
