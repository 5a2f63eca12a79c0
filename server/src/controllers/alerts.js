import { DAY, GREEN_FLAG_LIFE, MINUTE } from '@paddlehatch/rules';

import { alertsDue, clearSettledAlerts } from '../models/alertConditions.js';
import { alertById, insertAlert, markCleared, pageOfOpenAlerts } from '../models/alerts.js';
import { rentalById } from '../models/bookingViews.js';
import { logEvent } from '../models/events.js';
import { queueAlertMails } from '../models/mails.js';
import { publish } from '../models/notices.js';
import { paged } from '../utils/paging.js';
import { orNotFound } from '../utils/Refusal.js';

/** Stores the alert, sends it live and mails it, once for each occasion. */
export async function raiseAlert(tx, alert, now) {
  const raised = await insertAlert(tx, alert, now);
  if (!raised) return;
  await queueAlertMails(tx, raised.id, now);
  await publish(tx, 'alert', { alertId: raised.id });
}

export function raiseBookingAlert({ tx, booking, now }, alert) {
  const where = { beachId: booking.beach.id, lockerId: booking.lockerId, bookingId: booking.id };
  return raiseAlert(tx, { ...alert, ...where }, now);
}

export async function raiseTimedAlerts({ db, clock }) {
  const now = clock.now();
  const ago = (time) => new Date(now - time);
  const due = await alertsDue(db, {
    overdue: ago(30 * MINUTE),
    recalled: ago(3 * MINUTE),
    doorOpenUnattended: ago(2 * MINUTE),
    doorOpenInRental: ago(5 * MINUTE),
    offline: ago(5 * MINUTE),
    flagSet: ago(GREEN_FLAG_LIFE),
    refundOwed: ago(DAY),
  });

  for (const alert of due) {
    const rental = alert.bookingId && (await rentalById(db, alert.bookingId));
    const position = rental?.state === 'active' && rental.lastPosition;
    const details = position ? { position } : {};
    await db.transaction((tx) => raiseAlert(tx, { ...alert, details }, now));
  }
}

export async function clearAlerts({ db, clock }) {
  const cleared = await clearSettledAlerts(db, clock.now());
  if (cleared.length > 0) await publish(db, 'changed', {});
}

export async function listAlerts({ db }, { page }) {
  return paged('alerts', await pageOfOpenAlerts(db, page), page);
}

export async function dismissAlert({ db, clock }, { id }, caller) {
  await db.transaction(async (tx) => {
    const now = clock.now();
    const { kind, beachId, lockerId, bookingId } = orNotFound(await alertById(tx, id));
    if (!(await markCleared(tx, id, now))) return;

    const where = lockerId || bookingId ? { bookingId, lockerId } : { beachId };
    const details = { alert: kind };
    await logEvent(tx, { kind: 'alert_dismissed', ...where, actorId: caller.id, details, now });
  });
}
