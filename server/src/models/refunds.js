/** Returns undefined if the id is taken. */
export function insertRefund(
  tx,
  { id, groupId = id, paymentId, amountCents, reason, status, now },
) {
  const approvedAt = status === 'pending' ? now : null;
  return tx.row(
    `INSERT INTO refunds (id, gateway_id, group_id, payment_id, amount_cents, reason, status,
       created_at, due_at, approved_at)
     VALUES ($1, $1, $2, $3, $4, $5, $6, $7, $7, $8) ON CONFLICT DO NOTHING RETURNING id`,
    [id, groupId, paymentId, amountCents, reason, status, now, approvedAt],
  );
}

export function findRefund(db, refundId) {
  return db.row(
    `SELECT refund.*, to_json(payment) AS payment
     FROM refunds refund JOIN payments payment ON payment.id = refund.payment_id
     WHERE refund.id = $1`,
    [refundId],
  );
}

/** Returns those of the group that were still awaiting approval. */
export function markRefundsDecided(tx, { groupId, status, approvedAt }) {
  return tx.rows(
    `UPDATE refunds SET status = $2, approved_at = $3
     WHERE group_id = $1 AND status = 'awaiting_approval' RETURNING id`,
    [groupId, status, approvedAt],
  );
}

/** Returns undefined if the refund was no longer pending. */
export function markRefundPaid(tx, { refundId, now }) {
  return tx.row(
    `UPDATE refunds SET status = 'succeeded', paid_at = $2, problem = NULL, problem_code = NULL
     WHERE id = $1 AND status = 'pending' RETURNING id`,
    [refundId, now],
  );
}

/** Only the first to learn that this try has failed gives the refund its new gateway id. */
export async function markRefundTryFailed(db, { refundId, gatewayId, code, dueAt }) {
  await db.rows(
    `UPDATE refunds SET gateway_id = gen_random_uuid(), failures = failures + 1,
       problem = 'refused', problem_code = $3, due_at = $4
     WHERE id = $1 AND gateway_id = $2`,
    [refundId, gatewayId, code, dueAt],
  );
}

export async function markRefundDelayed(db, { refundId, problem, code }) {
  await db.rows(
    `UPDATE refunds SET problem = $2, problem_code = $3 WHERE id = $1 AND status = 'pending'`,
    [refundId, problem, code],
  );
}

export async function markRefundDue(db, { refundId, now }) {
  await db.rows(`UPDATE refunds SET due_at = $2 WHERE id = $1 AND status = 'pending'`, [
    refundId,
    now,
  ]);
}

/** Takes due refunds for this process. Each comes due again after 1 to 60 minutes. */
export function claimDueRefunds(db, now) {
  return db.rows(
    `WITH due AS (
       SELECT id FROM refunds WHERE status = 'pending' AND due_at <= $1
       ORDER BY due_at LIMIT 50 FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE refunds refund
     SET due_at = $1::timestamptz + least(2 ^ least(failures, 6), 60) * interval '1 min'
     FROM due, payments payment WHERE refund.id = due.id AND payment.id = refund.payment_id
     RETURNING refund.*, payment.user_id, payment.booking_id`,
    [now],
  );
}
