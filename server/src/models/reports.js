import { beachTime } from '../utils/beachTime.js';
import { pageBounds } from '../utils/paging.js';
import { RENTER_JSON } from './users.js';

const REPORT = `r.id, r.booking_id, r.locker_id, r.user_id, r.category, r.items, r.text, r.cause,
  r.status, r.created_at,
  (SELECT '/api/reports/' || r.id || '/photo' FROM report_photos WHERE report_id = r.id)
    AS photo_url`;

const PREVIOUS_RENTAL_JSON = `(
  SELECT json_build_object('id', b.id, 'closedAt', b.closed_at, 'renter', ${RENTER_JSON})
  FROM bookings b JOIN users u ON u.id = b.user_id
  WHERE b.locker_id = r.locker_id AND b.closed_at <= r.created_at
    AND b.checked_in_at IS NOT NULL AND b.id IS DISTINCT FROM r.booking_id
  ORDER BY b.closed_at DESC LIMIT 1)`;

/** Nothing, if it was filed before. */
export function insertReport(tx, report, now) {
  const { id, bookingId, lockerId, userId, category, items, text, cause } = report;
  return tx.row(
    `INSERT INTO reports (id, booking_id, locker_id, user_id, category, items, text, cause,
       created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING RETURNING id`,
    [id, bookingId, lockerId, userId, category, items, text, cause, now],
  );
}

export async function insertPhoto(tx, reportId, jpeg) {
  await tx.rows('INSERT INTO report_photos VALUES ($1, $2)', [reportId, jpeg]);
}

export function reportById(db, id) {
  return db.row(`SELECT ${REPORT} FROM reports r WHERE r.id = $1`, [id]);
}

export function photoOfReport(db, id) {
  return db.row(
    'SELECT user_id, jpeg FROM reports JOIN report_photos ON report_id = id WHERE id = $1',
    [id],
  );
}

/** Safety reports first, then the newest. */
export async function pageOfOpenReports(db, page) {
  const order = `r.category <> 'safety', r.created_at DESC, r.id`;
  const rows = await db.rows(
    `SELECT ${REPORT}, ${RENTER_JSON} AS renter, ${PREVIOUS_RENTAL_JSON} AS previous,
       l.name AS locker_name, h.name AS beach_name, h.time_zone
     FROM (SELECT * FROM reports r WHERE status = 'open' ORDER BY ${order} LIMIT $1 OFFSET $2) r
     JOIN users u ON u.id = r.user_id
     JOIN lockers l ON l.id = r.locker_id JOIN beaches h ON h.id = l.beach_id
     ORDER BY ${order}`,
    pageBounds(page),
  );
  return rows.map(({ timeZone, previous, ...report }) => ({
    ...report,
    createdAt: beachTime(report.createdAt, timeZone),
    previousRental: previous && { ...previous, closedAt: beachTime(previous.closedAt, timeZone) },
  }));
}

export async function countOpenReports(db) {
  const row = await db.row(`SELECT count(*)::int AS open FROM reports WHERE status = 'open'`);
  return row.open;
}

/** Nothing, if it was resolved before. */
export function markResolved(tx, id) {
  return tx.row(
    `UPDATE reports SET status = 'resolved' WHERE id = $1 AND status = 'open' RETURNING id`,
    [id],
  );
}

export async function eraseReportsOf(tx, userIds) {
  await tx.rows(
    `WITH erased AS (UPDATE reports SET text = '' WHERE user_id = ANY ($1) RETURNING id)
     DELETE FROM report_photos WHERE report_id IN (SELECT id FROM erased)`,
    [userIds],
  );
}
