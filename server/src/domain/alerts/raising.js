import { randomUUID } from 'node:crypto';

import { findNewestAlert, insertAlert, moveOpenAlertToReport } from '../../models/alerts.js';
import { queueMailToOperators } from '../../models/mails.js';
import { publishMessage } from '../../models/messages.js';
import { ALERT_KINDS } from './kinds.js';

/** Stores the alert, sends it live and mails it, once for each `dedupeKey`. */
export async function raiseAlert(tx, alert) {
  const raised = await insertAlert(tx, alert);
  if (!raised) return;
  await queueMailToOperators(tx, {
    kind: 'alert',
    aboutId: raised.id,
    isUrgent: ALERT_KINDS[alert.kind].urgent,
    now: alert.now,
  });
  await publishMessage(tx, 'alert', { alertId: raised.id });
}

/** Raises an alert about the scope's locker, and about its booking if it has one. */
export function raiseAlertAbout({ tx, locker, booking, now }, alert) {
  return raiseAlert(tx, {
    ...alert,
    beachId: locker.beachId,
    lockerId: locker.id,
    bookingId: booking?.id,
    now,
  });
}

/** Repeats raise nothing more, but a new cause after the alert was cleared does. */
export async function raiseUnlessOpen(scope, alert) {
  const newest = await findNewestAlert(scope.tx, {
    ...alert,
    lockerId: scope.locker.id,
    bookingId: scope.booking?.id,
  });
  if (newest && !newest.clearedAt) return;
  await raiseAlertAbout(scope, { ...alert, dedupeKey: randomUUID() });
}

/** A reporter has one open alert of a kind at a locker, so that their reports bury nothing. */
export async function raiseOrUpdateForReport(scope, { kind, reportId }) {
  if (await moveOpenAlertToReport(scope.tx, { kind, reportId })) return;
  await raiseAlertAbout(scope, { kind, reportId, dedupeKey: randomUUID() });
}
