/** Adds the report, or replaces what it says. A resolved one is opened again. */
export async function saveReport(
  tx,
  {
    id,
    bookingId,
    lockerId,
    userId,
    cause,
    category,
    items,
    missing,
    safeToUse,
    text,
    unusableSince,
    now,
  },
) {
  await tx.rows(
    `INSERT INTO reports (id, booking_id, locker_id, user_id, cause, created_at,
       category, items, missing, safe_to_use, text, unusable_since)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO UPDATE SET status = 'open',
       category = $7, items = $8, missing = $9, safe_to_use = $10, text = $11, unusable_since = $12`,
    [
      id,
      bookingId,
      lockerId,
      userId,
      cause,
      now,
      category,
      items,
      missing,
      safeToUse,
      text,
      unusableSince,
    ],
  );
}

export function findReportByCause(db, { bookingId, lockerId, cause }) {
  return db.row('SELECT * FROM reports WHERE booking_id = $1 AND locker_id = $2 AND cause = $3', [
    bookingId,
    lockerId,
    cause,
  ]);
}

/** For a report of items that have all turned up. */
export async function markReportRetracted(tx, reportId) {
  await tx.rows(
    `UPDATE reports SET status = 'resolved', items = '{}', missing = '{}', unusable_since = NULL
     WHERE id = $1`,
    [reportId],
  );
}

export async function savePhoto(tx, { reportId, jpeg }) {
  await tx.rows(
    `INSERT INTO report_photos (report_id, jpeg) VALUES ($1, $2)
     ON CONFLICT (report_id) DO UPDATE SET jpeg = $2`,
    [reportId, jpeg],
  );
}

export function findReport(db, reportId) {
  return db.row(
    `SELECT *, EXISTS (SELECT FROM report_photos WHERE report_id = $1) AS has_photo
     FROM reports WHERE id = $1`,
    [reportId],
  );
}

export function findPhoto(db, reportId) {
  return db.row(
    'SELECT user_id, jpeg FROM reports JOIN report_photos ON report_id = id WHERE id = $1',
    [reportId],
  );
}

/** Safety reports first, then the newest. */
export async function listOpenReportIds(db, { limit, offset }) {
  const reports = await db.rows(
    `SELECT id FROM reports WHERE status = 'open'
     ORDER BY category <> 'safety', created_at DESC, id LIMIT $1 OFFSET $2`,
    [limit, offset],
  );
  return reports.map((report) => report.id);
}

export async function listResolvedReportIds(db, { limit, offset }) {
  const reports = await db.rows(
    `SELECT id FROM reports WHERE status = 'resolved' ORDER BY created_at DESC, id LIMIT $1 OFFSET $2`,
    [limit, offset],
  );
  return reports.map((report) => report.id);
}

export async function listReportIdsOfBooking(db, bookingId) {
  const reports = await db.rows(
    'SELECT id FROM reports WHERE booking_id = $1 ORDER BY created_at DESC',
    [bookingId],
  );
  return reports.map((report) => report.id);
}

/** In the order of the ids, each with its author and with whoever had the kit before. */
export function findReportsWithPeople(db, reportIds) {
  return db.rows(
    `SELECT report.*, locker.name AS locker_name, beach.name AS beach_name, beach.time_zone,
       to_json(author) AS renter,
       EXISTS (SELECT FROM report_photos WHERE report_id = report.id) AS has_photo,
       (SELECT jsonb_build_object('id', earlier.id, 'closed_at', earlier.closed_at, 'renter', renter)
        FROM bookings earlier JOIN users renter ON renter.id = earlier.user_id
        WHERE earlier.locker_id = report.locker_id AND earlier.closed_at <= report.created_at
          AND earlier.checked_in_at IS NOT NULL AND earlier.id IS DISTINCT FROM report.booking_id
        ORDER BY earlier.closed_at DESC LIMIT 1) AS previous_rental
     FROM reports report
     JOIN users author ON author.id = report.user_id
     JOIN lockers locker ON locker.id = report.locker_id
     JOIN beaches beach ON beach.id = locker.beach_id
     WHERE report.id = ANY ($1) ORDER BY array_position($1, report.id)`,
    [reportIds],
  );
}

export async function countOpenReports(db) {
  const { count } = await db.row(`SELECT count(*)::int FROM reports WHERE status = 'open'`);
  return count;
}

/** Returns undefined if the report was already resolved. */
export function markReportResolved(tx, { reportId, note }) {
  return tx.row(
    `UPDATE reports SET status = 'resolved', note = $2 WHERE id = $1 AND status = 'open' RETURNING id`,
    [reportId, note],
  );
}

export async function eraseReportsOf(tx, userIds) {
  await tx.rows(
    `WITH erased AS (UPDATE reports SET text = '', note = '' WHERE user_id = ANY ($1) RETURNING id)
     DELETE FROM report_photos WHERE report_id IN (SELECT id FROM erased)`,
    [userIds],
  );
}
