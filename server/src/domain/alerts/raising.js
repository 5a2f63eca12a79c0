import { countClearedAlerts, insertAlert } from '../../models/alerts.js';
import { queueMailToOperators } from '../../models/mails.js';
import { publishMessage } from '../../models/messages.js';

/** Stores the alert, sends it live and mails it, once for each `dedupeKey`. */
export async function raiseAlert(tx, alert) {
  const raised = await insertAlert(tx, alert);
  if (!raised) return;
  await queueMailToOperators(tx, { kind: 'alert', aboutId: raised.id, now: alert.now });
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

/** Retries raise nothing more, but a new failure after the alert was cleared does. */
export async function raiseUnlessOpen(scope, kind) {
  const bookingId = scope.booking.id;
  const cleared = await countClearedAlerts(scope.tx, { bookingId, kind });
  await raiseAlertAbout(scope, { kind, dedupeKey: `${bookingId} ${cleared}` });
}
