export function listSavedCards(db, userId) {
  return db.rows('SELECT * FROM saved_cards WHERE user_id = $1 ORDER BY saved_at DESC, id', [
    userId,
  ]);
}

export function findSavedCard(db, { cardId, userId }) {
  return db.row('SELECT * FROM saved_cards WHERE id = $1 AND user_id = $2', [cardId, userId]);
}

/** Calls off any removal of the same card. It saves nothing for a deleted account. */
export async function saveCard(tx, { userId, gatewayId, brand, last4, expMonth, expYear, now }) {
  await tx.rows(
    `WITH called_off AS (DELETE FROM card_removals WHERE user_id = $1 AND gateway_id = $2)
     INSERT INTO saved_cards (user_id, gateway_id, brand, last4, exp_month, exp_year, saved_at)
     SELECT id, $2, $3, $4, $5, $6, $7 FROM users WHERE id = $1 AND deletion_requested_at IS NULL
     ON CONFLICT (user_id, gateway_id) DO UPDATE SET exp_month = $5, exp_year = $6, saved_at = $7`,
    [userId, gatewayId, brand, last4, expMonth, expYear, now],
  );
}

/** Queues its removal at the gateway. Returns undefined if the user has no such card. */
export function deleteSavedCard(db, { cardId, userId, now }) {
  return db.row(
    `WITH deleted AS (DELETE FROM saved_cards WHERE id = $1 AND user_id = $2 RETURNING *)
     INSERT INTO card_removals (user_id, gateway_id, due_at)
     SELECT user_id, gateway_id, $3 FROM deleted RETURNING id`,
    [cardId, userId, now],
  );
}

/** Queues the user's removal at the gateway, if they ever asked for a card to be remembered. */
export async function deleteSavedCardsOf(tx, { userId, now }) {
  await tx.rows(
    `WITH deleted AS (DELETE FROM saved_cards WHERE user_id = $1)
     INSERT INTO card_removals (user_id, due_at)
     SELECT $1, $2 WHERE EXISTS (SELECT FROM payments WHERE user_id = $1 AND card_expiry IS NOT NULL)`,
    [userId, now],
  );
}

/** Takes due removals for this process. A pending payment may yet save a card, so they wait for it. */
export function claimCardRemovals(db, { now, retryAt }) {
  return db.rows(
    `WITH due AS (
       SELECT id FROM card_removals removal
       WHERE due_at <= $1
         AND NOT EXISTS (SELECT FROM payments WHERE user_id = removal.user_id AND status = 'pending')
       LIMIT 50 FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE card_removals removal SET due_at = $2 FROM due WHERE removal.id = due.id
     RETURNING removal.*`,
    [now, retryAt],
  );
}

export async function deleteCardRemoval(db, removalId) {
  await db.rows('DELETE FROM card_removals WHERE id = $1', [removalId]);
}
