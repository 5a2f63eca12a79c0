import { randomUUID } from 'node:crypto';

import { isKitUnusable } from '@paddlehatch/rules';

import { logEvent } from '../models/events.js';
import { lockLocker } from '../models/lockers.js';
import {
  insertPhoto,
  insertReport,
  markResolved,
  pageOfOpenReports,
  photoOfReport,
  reportById,
} from '../models/reports.js';
import { cleanPhoto } from '../services/photos.js';
import { paged } from '../utils/paging.js';
import { orNotFound, Refusal } from '../utils/Refusal.js';
import { raiseAlert } from './alerts.js';
import { withOwnBooking } from './bookings.js';
import { withdrawLocker } from './lockerService.js';

const ALERT_FOR_CATEGORY = { safety: 'safety_report', missing_item: 'missing_item_report' };

async function fileReport({ tx, booking, locker, now, actorId }, report) {
  const { id, category, jpeg, alertKind = ALERT_FOR_CATEGORY[category] } = report;
  const where = { beachId: locker.beachId, lockerId: locker.id, bookingId: booking?.id };
  if (!(await insertReport(tx, { ...report, ...where }, now))) return;

  if (jpeg) await insertPhoto(tx, id, jpeg);
  const details = { category };
  await logEvent(tx, { kind: 'reported', booking, lockerId: locker.id, actorId, details, now });
  if (alertKind) await raiseAlert(tx, { kind: alertKind, occasion: id, ...where }, now);
  if (booking?.state === 'active' && isKitUnusable(report.items)) {
    await withdrawLocker(tx, { lockerId: locker.id, now });
  }
}

/** A report that a step of the rental files in the renter's name. */
export function fileStepReport(step, report) {
  const defaults = { id: randomUUID(), userId: step.booking.userId, items: [], text: '' };
  return fileReport(step, { ...defaults, ...report });
}

export async function fileDoorFault(step, cause) {
  await fileStepReport(step, { cause, category: 'locker_fault', alertKind: 'door_fault' });
  await withdrawLocker(step.tx, { lockerId: step.locker.id, now: step.now });
}

export async function sendReport(context, input, caller) {
  const { db, clock, spend } = context;
  const { requestId: id, bookingId, lockerId, category, items, text, photo } = input;
  await spend('reportsPerUser', caller.id);
  const jpeg = photo && (await cleanPhoto(photo));
  const report = { id, userId: caller.id, category, items, text, jpeg };

  if (bookingId) {
    await withOwnBooking(context, bookingId, caller, (step) => fileReport(step, report));
  } else {
    await db.transaction(async (tx) => {
      const locker = orNotFound(await lockLocker(tx, lockerId));
      await fileReport({ tx, locker, now: clock.now(), actorId: caller.id }, report);
    });
  }

  const filed = await reportById(db, id);
  if (filed.userId !== caller.id) throw new Refusal('request_id_used');
  return filed;
}

export async function showPhoto({ db }, { id }, caller) {
  const photo = await photoOfReport(db, id);
  const maySee = caller.role === 'operator' || photo?.userId === caller.id;
  return orNotFound(maySee && photo).jpeg;
}

export async function listOpenReports({ db }, { page }) {
  return paged('reports', await pageOfOpenReports(db, page), page);
}

export function resolveReport({ db, clock }, { id }, caller) {
  return db.transaction(async (tx) => {
    const wasOpen = await markResolved(tx, id);
    const report = orNotFound(await reportById(tx, id));
    const { bookingId, lockerId } = report;
    const action = { bookingId, lockerId, actorId: caller.id, now: clock.now() };
    if (wasOpen) await logEvent(tx, { kind: 'report_resolved', ...action });
    return report;
  });
}
