import { randomUUID } from 'node:crypto';

import { isKitUnusable } from '@paddlehatch/rules';

import { findReport, insertPhoto, insertReport, markReportResolved } from '../models/reports.js';
import { orNotFound } from '../utils/Refusal.js';
import { raiseAlertAbout } from './alerts/raising.js';
import { recordAndPublish, recordBookingEvent, recordLockerEvent } from './events.js';
import { withdrawFaultyLocker } from './locker/service.js';

const ALERT_FOR_CATEGORY = { safety: 'safety_report', missing_item: 'missing_item_report' };

/** Files a report about the scope's locker, and about its booking if it has one. */
export async function fileReport(scope, { jpeg, alertKind, ...report }) {
  const { tx, booking, locker, now } = scope;
  const { id: reportId, category } = report;
  const isNew = await insertReport(tx, {
    ...report,
    bookingId: booking?.id,
    lockerId: locker.id,
    now,
  });
  if (!isNew) return;

  if (jpeg) await insertPhoto(tx, { reportId, jpeg });
  if (booking) await recordBookingEvent(scope, 'reported', { category });
  else await recordLockerEvent(scope, 'reported', { category });

  const kind = alertKind ?? ALERT_FOR_CATEGORY[category];
  if (kind) await raiseAlertAbout(scope, { kind, dedupeKey: reportId, reportId });
  if (booking?.state === 'active' && isKitUnusable(report.items)) await withdrawFaultyLocker(scope);
}

/** A report that we file in the renter's name. */
export function fileReportForRenter(scope, report) {
  const defaults = { id: randomUUID(), userId: scope.booking.userId, items: [], text: '' };
  return fileReport(scope, { ...defaults, ...report });
}

export async function fileDoorFault(scope, cause) {
  await fileReportForRenter(scope, { cause, category: 'locker_fault', alertKind: 'door_fault' });
  await withdrawFaultyLocker(scope);
}

export async function resolveByOperator(tx, { reportId, actorId, now }) {
  const { bookingId, lockerId } = orNotFound(await findReport(tx, reportId));
  if (!(await markReportResolved(tx, reportId))) return;
  await recordAndPublish(tx, { kind: 'report_resolved', bookingId, lockerId, actorId, now });
}
