const SELECT_ALERTS = `
  SELECT alert.*, beach.name AS beach_name, beach.time_zone, locker.name AS locker_name,
    to_json(booking) AS booking, to_json(renter) AS renter, watch.range -> 'fix' AS fix,
    report.text AS report_text
  FROM alerts alert
  JOIN beaches beach ON beach.id = alert.beach_id
  LEFT JOIN lockers locker ON locker.id = alert.locker_id
  LEFT JOIN bookings booking ON booking.id = alert.booking_id
  LEFT JOIN reports report ON report.id = alert.report_id
  LEFT JOIN users renter ON renter.id = coalesce(booking.user_id, report.user_id)
  LEFT JOIN watches watch ON watch.booking_id = booking.id`;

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

export function listOpenAlertsOfBookings(db, { bookingIds, kindsInOrder }) {
  return db.rows(
    `${SELECT_ALERTS} WHERE alert.booking_id = ANY ($1) AND alert.cleared_at IS NULL
     ORDER BY array_position($2, alert.kind)`,
    [bookingIds, kindsInOrder],
  );
}

export function listAlertsOfBooking(db, bookingId) {
  return db.rows('SELECT id, kind, created_at FROM alerts WHERE booking_id = $1', [bookingId]);
}

/** An open one, if there is one. Otherwise the one that was cleared last. */
export function findNewestAlert(db, { kind, lockerId, bookingId }) {
  return db.row(
    `SELECT * FROM alerts WHERE kind = $1 AND locker_id = $2 AND booking_id IS NOT DISTINCT FROM $3
     ORDER BY cleared_at DESC NULLS FIRST LIMIT 1`,
    [kind, lockerId, bookingId],
  );
}

/** Each open alert, with the rows that it is about. */
export function listOpenAlertsWithSubjects(db) {
  return db.rows(
    `SELECT to_json(alert) AS alert, to_json(beach) AS beach, to_json(locker) AS locker,
       to_json(booking) AS booking, to_json(report) AS report, to_json(refund) AS refund,
       (SELECT to_json(watch) FROM watches watch WHERE booking_id = booking.id) AS watch,
       (SELECT to_json(unlock) FROM unlocks unlock
        WHERE locker_id = locker.id ORDER BY id DESC LIMIT 1) AS unlock,
       EXISTS (SELECT FROM help_calls
               WHERE booking_id = booking.id AND ended_at IS NULL) AS needs_help,
       (SELECT blocked FROM users WHERE id = booking.user_id) AS is_blocked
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

export function countOpenAlerts(db, urgentKinds) {
  return db.row(
    `SELECT count(*)::int AS total, count(*) FILTER (WHERE kind = ANY ($1))::int AS urgent
     FROM alerts WHERE cleared_at IS NULL`,
    [urgentKinds],
  );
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

/** Returns undefined if the report's author has no open alert of this kind at its locker. */
export function moveOpenAlertToReport(tx, { kind, reportId }) {
  return tx.row(
    `UPDATE alerts alert
     SET report_id = later.id, booking_id = coalesce(later.booking_id, alert.booking_id)
     FROM reports earlier JOIN reports later USING (user_id, locker_id)
     WHERE later.id = $2 AND alert.report_id = earlier.id AND kind = $1 AND cleared_at IS NULL
     RETURNING alert.id`,
    [kind, reportId],
  );
}

/** Adds the `details` to the alert's own. Returns undefined if the alert was already cleared. */
export function markAlertCleared(db, { alertId, details = {}, now }) {
  return db.row(
    `UPDATE alerts SET cleared_at = $2, details = details || $3
     WHERE id = $1 AND cleared_at IS NULL RETURNING id`,
    [alertId, now, details],
  );
}

/** Gives its key up too, so that the same cause can raise it again. */
export async function markAlertSetAside(db, { alertId, now }) {
  await db.rows('UPDATE alerts SET cleared_at = $2, dedupe_key = id WHERE id = $1', [alertId, now]);
}

/** Those that are about the locker alone, and not about a booking or a report. */
export async function markAlertsOfLockerCleared(tx, { lockerId, now }) {
  await tx.rows(
    `UPDATE alerts SET cleared_at = $2
     WHERE locker_id = $1 AND booking_id IS NULL AND report_id IS NULL AND cleared_at IS NULL`,
    [lockerId, now],
  );
}

export async function markAlertsOfKindCleared(tx, { kind, bookingId, now }) {
  await tx.rows(
    'UPDATE alerts SET cleared_at = $3 WHERE kind = $1 AND booking_id = $2 AND cleared_at IS NULL',
    [kind, bookingId, now],
  );
}

/** Marks the alert, and the other open ones of its booking. Returns those that were not yet marked. */
export function markAlertsAcknowledged(tx, { alertId, bookingId, now }) {
  return tx.rows(
    `UPDATE alerts SET acknowledged_at = $3
     WHERE (id = $1 OR booking_id = $2) AND cleared_at IS NULL AND acknowledged_at IS NULL
     RETURNING kind`,
    [alertId, bookingId, now],
  );
}

/** Takes the unacknowledged alerts of these kinds, on bookings that had no mail for any since then. */
export function claimAlertsToRepeat(tx, { kinds, unmailedSince, now }) {
  return tx.rows(
    `WITH waiting AS (
       SELECT id, max(coalesce(repeated_at, created_at)) OVER (PARTITION BY booking_id) AS mailed_at
       FROM alerts WHERE kind = ANY ($1) AND cleared_at IS NULL AND acknowledged_at IS NULL
     )
     UPDATE alerts alert SET repeated_at = $3 FROM waiting
     WHERE alert.id = waiting.id AND waiting.mailed_at <= $2
       AND coalesce(alert.repeated_at, alert.created_at) <= $2
     RETURNING alert.id, alert.kind, alert.booking_id`,
    [kinds, unmailedSince, now],
  );
}
