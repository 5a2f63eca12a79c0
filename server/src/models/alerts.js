import { beachTime } from '../utils/beachTime.js';
import { pageBounds } from '../utils/paging.js';
import { RENTER_JSON } from './users.js';

const URGENT_KINDS = ['recall_silent', 'out_of_range', 'overdue', 'safety_report'];
const KINDS_BY_URGENCY = [
  ...URGENT_KINDS,
  'renter_locked_out',
  'unlock_unconfirmed',
  'door_fault',
  'door_open',
  'missing_item_report',
  'refund_to_approve',
  'refund_failing',
  'unsafe_relay',
  'locker_offline',
  'stale_flag',
];

const ALERTS = `SELECT a.id, a.kind, a.beach_id, a.locker_id, a.booking_id, a.details, a.created_at,
    h.name AS beach_name, h.time_zone,
    (SELECT name FROM lockers WHERE id = a.locker_id) AS locker_name,
    (SELECT ${RENTER_JSON} FROM bookings b JOIN users u ON u.id = b.user_id
     WHERE b.id = a.booking_id) AS renter
  FROM alerts a JOIN beaches h ON h.id = a.beach_id`;

function toAlert({ timeZone, ...alert }) {
  const createdAt = beachTime(alert.createdAt, timeZone);
  return { ...alert, createdAt, urgent: URGENT_KINDS.includes(alert.kind) };
}

/** Nothing, if this occasion was raised before. */
export function insertAlert(tx, { kind, occasion, beachId, lockerId, bookingId, details }, now) {
  return tx.row(
    `INSERT INTO alerts (kind, occasion, beach_id, locker_id, booking_id, details, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING id`,
    [kind, occasion, beachId, lockerId, bookingId, details ?? {}, now],
  );
}

export async function alertById(db, id) {
  const row = await db.row(`${ALERTS} WHERE a.id = $1`, [id]);
  return row && toAlert(row);
}

export async function pageOfOpenAlerts(db, page) {
  const rows = await db.rows(
    `${ALERTS} WHERE a.cleared_at IS NULL
     ORDER BY array_position($1, a.kind), a.created_at, a.id LIMIT $2 OFFSET $3`,
    [KINDS_BY_URGENCY, ...pageBounds(page)],
  );
  return rows.map(toAlert);
}

export async function countOpenAlerts(db) {
  const row = await db.row('SELECT count(*)::int AS open FROM alerts WHERE cleared_at IS NULL');
  return row.open;
}

export async function countClearedAlerts(db, bookingId, kind) {
  const cleared = await db.rows(
    'SELECT id FROM alerts WHERE booking_id = $1 AND kind = $2 AND cleared_at IS NOT NULL',
    [bookingId, kind],
  );
  return cleared.length;
}

/** Nothing, if it was cleared before. */
export function markCleared(tx, id, now) {
  return tx.row(
    'UPDATE alerts SET cleared_at = $2 WHERE id = $1 AND cleared_at IS NULL RETURNING id',
    [id, now],
  );
}

const DROP_POSITION = `UPDATE alerts SET details = details - 'position' WHERE details ? 'position'`;

export async function purgeAlertPositions(db, before) {
  await db.rows(`${DROP_POSITION} AND (details #>> '{position,at}')::timestamptz < $1`, [before]);
}

export async function eraseAlertPositionsOf(tx, userIds) {
  await tx.rows(
    `${DROP_POSITION} AND booking_id IN (SELECT id FROM bookings WHERE user_id = ANY ($1))`,
    [userIds],
  );
}
