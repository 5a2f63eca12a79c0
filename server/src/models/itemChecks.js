import { KIT_ITEMS } from '@paddlehatch/rules';

export async function saveItemCheck(tx, { bookingId, stage, items, now }) {
  await tx.rows(
    `INSERT INTO item_checks (booking_id, stage, at, board, paddle, life_jacket, dry_bag, leash)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (booking_id, stage) DO UPDATE
     SET at = $3, board = $4, paddle = $5, life_jacket = $6, dry_bag = $7, leash = $8`,
    [bookingId, stage, now, ...KIT_ITEMS.map((item) => items[item])],
  );
}

export async function deleteItemChecks(tx, bookingId) {
  await tx.rows('DELETE FROM item_checks WHERE booking_id = $1', [bookingId]);
}
