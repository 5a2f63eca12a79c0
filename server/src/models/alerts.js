const SELECT_ALERTS = `
  SELECT alert.*, beach.name AS beach_name, beach.time_zone, locker.name AS locker_name,
    to_jsonb(renter) AS renter
  FROM alerts alert
  JOIN beaches beach ON beach.id = alert.beach_id
  LEFT JOIN lockers locker ON locker.id = alert.locker_id
  LEFT JOIN bookings booking ON booking.id = alert.booking_id
  LEFT JOIN users renter ON renter.id = booking.user_id`;

export function findAlert(db, alertId) {
  return db.row(`${SELECT_ALERTS} WHERE alert.id = $1`, [alertId]);
}

export function listOpenAlerts(db, { kindsInOrder, limit, offset }) {
  return db.rows(
    `${SELECT_ALERTS} WHERE alert.cleared_at IS NULL
     ORDER BY array_position($1, alert.kind), alert.created_at, alert.id LIMIT $2 OFFSET $3`,
    [kindsInOrder, limit, offset],
  );
}

/** Each open alert, with the rows that it is about. */
export function listOpenAlertsWithSubjects(db) {
  return db.rows(
    `SELECT to_jsonb(alert) AS alert, to_jsonb(beach) AS beach, to_jsonb(locker) AS locker,
       to_jsonb(booking) AS booking, to_jsonb(report) AS report, to_jsonb(refund) AS refund
     FROM alerts alert
     JOIN beaches beach ON beach.id = alert.beach_id
     LEFT JOIN lockers locker ON locker.id = alert.locker_id
     LEFT JOIN bookings booking ON booking.id = alert.booking_id
     LEFT JOIN reports report ON report.id = alert.report_id
     LEFT JOIN refunds refund ON refund.id = alert.refund_id
     WHERE alert.cleared_at IS NULL`,
  );
}

/** Returns those of the keys under which an alert of this kind has been raised. */
export async function listRaisedKeys(db, { kind, dedupeKeys }) {
  const alerts = await db.rows(
    'SELECT dedupe_key FROM alerts WHERE kind = $1 AND dedupe_key = ANY ($2)',
    [kind, dedupeKeys],
  );
  return alerts.map((alert) => alert.dedupeKey);
}

export async function countOpenAlerts(db) {
  const { count } = await db.row('SELECT count(*)::int FROM alerts WHERE cleared_at IS NULL');
  return count;
}

export async function countClearedAlerts(db, { bookingId, kind }) {
  const { count } = await db.row(
    `SELECT count(*)::int FROM alerts
     WHERE booking_id = $1 AND kind = $2 AND cleared_at IS NOT NULL`,
    [bookingId, kind],
  );
  return count;
}

/** Returns undefined if an alert of this kind was raised under this key before. */
export function insertAlert(
  tx,
  { kind, dedupeKey, beachId, lockerId, bookingId, reportId, refundId, details = {}, now },
) {
  return tx.row(
    `INSERT INTO alerts (kind, dedupe_key, beach_id, locker_id, booking_id, report_id, refund_id,
       details, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT DO NOTHING RETURNING id`,
    [kind, dedupeKey, beachId, lockerId, bookingId, reportId, refundId, details, now],
  );
}

/** Returns undefined if the alert was already cleared. */
export function markAlertCleared(db, { alertId, now }) {
  return db.row(
    'UPDATE alerts SET cleared_at = $2 WHERE id = $1 AND cleared_at IS NULL RETURNING id',
    [alertId, now],
  );
}

export async function purgeAlertPositions(db, before) {
  await db.rows(
    `UPDATE alerts SET details = details - 'position'
     WHERE (details #>> '{position,at}')::timestamptz < $1`,
    [before],
  );
}

export async function eraseAlertPositionsOf(tx, userIds) {
  await tx.rows(
    `UPDATE alerts SET details = details - 'position'
     WHERE booking_id IN (SELECT id FROM bookings WHERE user_id = ANY ($1))`,
    [userIds],
  );
}
