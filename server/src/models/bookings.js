// Every write here needs the lock on the booking's locker.
import { TURNAROUND } from '../utils/slots.js';

export function insertHold(tx, { userId, lockerId, slot, adults, children, priceCents, currency }) {
  const { startAt, endAt } = slot.times;
  const freeAt = new Date(slot.end + TURNAROUND);
  return tx.row(
    `INSERT INTO bookings (user_id, locker_id, start_at, end_at, free_at, adults, children,
       price_cents, currency, weight_confirmed, state)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, true, 'held') RETURNING id`,
    [userId, lockerId, startAt, endAt, freeAt, adults, children, priceCents, currency],
  );
}

/** Nothing, if the hold is gone or started before `earliestStart`. */
export function reserveHold(tx, id, earliestStart) {
  return tx.row(
    `UPDATE bookings SET state = 'reserved' WHERE id = $1 AND start_at >= $2 RETURNING id`,
    [id, earliestStart],
  );
}

export async function deleteHold(tx, id) {
  await tx.rows(`DELETE FROM bookings WHERE id = $1 AND state = 'held'`, [id]);
}

export async function deleteHoldsOf(tx, userId) {
  await tx.rows(`DELETE FROM bookings WHERE user_id = $1 AND state = 'held'`, [userId]);
}

const setting = (assignments) => {
  const text = `UPDATE bookings SET ${assignments} WHERE id = $1`;
  return (tx, id, ...values) => tx.rows(text, [id, ...values]);
};

export const markActive = setting(`state = 'active', checked_in_at = $2`);
export const markEnded = setting('state = $2, end_reason = $3, closed_at = $4');
export const markTurnedAway = setting('turned_away = true, locker_failed = locker_failed OR $2');
export const markUnlockSent = setting(
  'first_unlock_at = coalesce(first_unlock_at, $2), last_unlock_at = $2',
);
export const markDoorOpened = setting('door_opened_at = $2');
export const markReturnStarted = setting('return_started_at = $2');
export const markReturnCalledOff = setting('return_started_at = NULL');
export const markRecallDelivered = setting('recall_delivered_at = $2');
export const markRecallAcknowledged = setting('recall_acknowledged_at = $2');
export const moveToLocker = setting(
  `locker_id = $2, left_door_unwatched = $3, turned_away = turned_away OR start_at <= $4,
   locker_failed = false, first_unlock_at = NULL, last_unlock_at = NULL`,
);

/** Those whose start has passed lost part of their window, so they can be no no-show. */
export async function excuseWaitingRenters(tx, lockerId, now) {
  await tx.rows(
    `UPDATE bookings SET turned_away = true
     WHERE locker_id = $1 AND closed_at IS NULL AND start_at <= $2`,
    [lockerId, now],
  );
}

export function reservationsStartedBefore(db, time) {
  return db.rows(
    `SELECT id FROM bookings WHERE closed_at IS NULL AND state = 'reserved' AND start_at < $1`,
    [time],
  );
}

/** Whether another renter has had, or is getting, this booking's locker at any time since then. */
export async function wasUsedByAnother(db, booking, since) {
  const other = await db.row(
    `SELECT id FROM bookings WHERE locker_id = $1 AND id <> $2 AND last_unlock_at IS NOT NULL
       AND (closed_at IS NULL OR closed_at > $3) LIMIT 1`,
    [booking.lockerId, booking.id, since],
  );
  return Boolean(other);
}

export async function countAfloat(db) {
  const row = await db.row(`SELECT count(*)::int AS afloat FROM bookings WHERE state = 'active'`);
  return row.afloat;
}
