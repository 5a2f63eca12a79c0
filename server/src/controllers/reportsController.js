import { requireRegistered } from '../domain/accounts.js';
import { withOwnBooking } from '../domain/booking/withBooking.js';
import { withLocker } from '../domain/locker/withLocker.js';
import { fileReport, resolveByOperator } from '../domain/reports.js';
import {
  findPhoto,
  findReport,
  findReportsWithPeople,
  listOpenReportIds,
  listResolvedReportIds,
} from '../models/reports.js';
import { cleanPhoto } from '../services/photos.js';
import { pageBounds, paged } from '../utils/paging.js';
import { orNotFound, requireOwner } from '../utils/Refusal.js';
import { operatorReportView, reportView } from '../views/report.js';

export async function sendReport(req, res) {
  const { context } = req;
  const { requestId, bookingId, lockerId, photo, ...fields } = req.input;
  const userId = req.user.id;
  await context.rateLimits.count('reportsPerUser', userId);
  await requireRegistered(context.db, userId);

  const jpeg = photo && (await cleanPhoto(photo));
  const file = (scope) => fileReport(scope, { ...fields, id: requestId, userId, jpeg });
  if (bookingId) await withOwnBooking(context, { bookingId, userId }, file);
  else await withLocker(context, { lockerId, actorId: userId }, file);

  res.json(reportView(await findReport(context.db, requestId)));
}

export async function showPhoto(req, res) {
  const photo = orNotFound(await findPhoto(req.context.db, req.input.id));
  if (req.user.role !== 'operator') requireOwner(photo, req.user.id);
  res.type('jpeg').send(photo.jpeg);
}

export async function listReports(req, res) {
  const { db } = req.context;
  const { status, page } = req.input;
  const listIds = status === 'open' ? listOpenReportIds : listResolvedReportIds;
  const rows = await findReportsWithPeople(db, await listIds(db, pageBounds(page)));
  res.json(paged('reports', rows.map(operatorReportView), page));
}

export async function showReport(req, res) {
  const [row] = await findReportsWithPeople(req.context.db, [req.input.id]);
  res.json(operatorReportView(orNotFound(row)));
}

export async function resolveReport(req, res) {
  const { db, clock } = req.context;
  const { id: reportId, note } = req.input;
  await db.transaction((tx) =>
    resolveByOperator(tx, { reportId, note, actorId: req.user.id, now: clock.now() }),
  );
  res.json(reportView(await findReport(db, reportId)));
}
