import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { isKitUnusable, KIT_ITEMS } from '@paddlehatch/rules';

import {
  findReport,
  findReportByCause,
  markReportResolved,
  savePhoto,
  saveReport,
} from '../models/reports.js';
import { orNotFound, Refusal } from '../utils/Refusal.js';
import { raiseAlertAbout, raiseOrUpdateForReport } from './alerts/raising.js';
import { recordAndPublish, recordBookingEvent, recordLockerEvent } from './events.js';
import { withdrawFaultyLocker } from './locker/service.js';

/** What a report says, with all that its sender may leave out filled in. */
function contentOf({ category, items = [], missing, safeToUse, text = '' }) {
  const missingItems = missing ?? (category === 'missing_item' ? items : []);
  return {
    category,
    text,
    items: KIT_ITEMS.filter((item) => items.includes(item) || missingItems.includes(item)),
    missing: KIT_ITEMS.filter((item) => missingItems.includes(item)),
    safeToUse: safeToUse ?? null,
  };
}

function alertKindFor(content) {
  if (content.category === 'safety') return 'safety_report';
  if (content.category === 'missing_item') return 'missing_item_report';
  return isKitUnusable(content) ? 'unsafe_kit' : null;
}

/**
 * Files a report about the scope's locker, and about its booking if it has one. Whatever is sent
 * again under the same id replaces it.
 */
export async function fileReport(scope, { id, userId, cause, jpeg, ...fields }) {
  const { tx, booking, locker, now } = scope;
  const bookingId = booking?.id ?? null;
  const content = contentOf(fields);

  const earlier = await findReport(tx, id);
  if (earlier && (earlier.userId !== userId || earlier.bookingId !== bookingId)) {
    throw new Refusal('request_id_used');
  }

  if (!earlier || !isDeepStrictEqual(contentOf(earlier), content)) {
    const unusableSince = isKitUnusable(content) ? (earlier?.unusableSince ?? now) : null;
    await saveReport(tx, {
      ...content,
      id,
      userId,
      cause,
      bookingId,
      lockerId: locker.id,
      unusableSince,
      now,
    });
    await actOnReport(scope, { reportId: id, content });
  }
  if (jpeg) await savePhoto(tx, { reportId: id, jpeg });
}

async function actOnReport(scope, { reportId, content }) {
  const details = { category: content.category, reportId };
  if (scope.booking) await recordBookingEvent(scope, 'reported', details);
  else await recordLockerEvent(scope, 'reported', details);

  const kind = alertKindFor(content);
  if (kind) await raiseOrUpdateForReport(scope, { kind, reportId });
  if (scope.booking?.state === 'active' && isKitUnusable(content)) {
    await withdrawFaultyLocker(scope);
  }
}

/** Files the fault in the renter's name, once for each cause at each locker. */
export async function fileDoorFault(scope, cause) {
  const { tx, booking, locker } = scope;
  if (await findReportByCause(tx, { bookingId: booking.id, lockerId: locker.id, cause })) return;

  const reportId = randomUUID();
  await fileReport(scope, {
    id: reportId,
    userId: booking.userId,
    cause,
    category: 'locker_fault',
  });
  await raiseAlertAbout(scope, {
    kind: 'door_fault',
    dedupeKey: reportId,
    reportId,
    details: { cause },
  });
  await withdrawFaultyLocker(scope);
}

export async function resolveByOperator(tx, { reportId, note, actorId, now }) {
  const { bookingId, lockerId } = orNotFound(await findReport(tx, reportId));
  if (!(await markReportResolved(tx, { reportId, note }))) return;
  await recordAndPublish(tx, {
    kind: 'report_resolved',
    details: { reportId },
    bookingId,
    lockerId,
    actorId,
    now,
  });
}
