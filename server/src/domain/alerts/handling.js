import {
  findAlert,
  listOpenAlerts,
  listOpenAlertsOfBookings,
  markAlertCleared,
  markAlertsAcknowledged,
} from '../../models/alerts.js';
import { markHelpCallsSeen } from '../../models/helpCalls.js';
import { orNotFound } from '../../utils/Refusal.js';
import { alertView } from '../../views/alert.js';
import { recordAndPublish } from '../events.js';
import { ALERT_KINDS, KINDS_IN_ORDER } from './kinds.js';

const toAlert = (row) => alertView(row, ALERT_KINDS[row.kind]);

export async function loadAlert(db, alertId) {
  return toAlert(orNotFound(await findAlert(db, alertId)));
}

export async function loadOpenAlerts(db, bounds) {
  const rows = await listOpenAlerts(db, { ...bounds, kindsInOrder: KINDS_IN_ORDER });
  return rows.map(toAlert);
}

/** Adds to each booking its open `alerts`, the most pressing first. */
export async function withOpenAlerts(db, bookings) {
  const bookingIds = bookings.map((booking) => booking.id);
  const alerts = (
    await listOpenAlertsOfBookings(db, { bookingIds, kindsInOrder: KINDS_IN_ORDER })
  ).map(toAlert);
  return bookings.map((booking) => ({
    ...booking,
    alerts: alerts.filter((alert) => alert.bookingId === booking.id),
  }));
}

/** "I'm on it" covers all that is open about the same rental, and stops its mail. */
export async function acknowledgeByOperator(tx, { alertId, actorId, now }) {
  const alert = await loadAlert(tx, alertId);
  const marked = await markAlertsAcknowledged(tx, { alertId, bookingId: alert.bookingId, now });
  if (marked.length === 0) return;

  await markHelpCallsSeen(tx, { bookingId: alert.bookingId, now });
  await recordAndPublish(tx, { kind: 'alert_acknowledged', ...eventAbout(alert), actorId, now });
}

export async function dismissByOperator(tx, { alertId, actorId, now }) {
  const alert = await loadAlert(tx, alertId);
  const details = alert.kind === 'out_of_range' ? { dismissedAtM: alert.position?.distanceM } : {};
  if (!(await markAlertCleared(tx, { alertId, details, now }))) return;

  if (alert.kind === 'help_asked') await markHelpCallsSeen(tx, { bookingId: alert.bookingId, now });
  await recordAndPublish(tx, { kind: 'alert_dismissed', ...eventAbout(alert), actorId, now });
}

function eventAbout({ kind, beachId, lockerId, bookingId, renter }) {
  const subject = lockerId || bookingId ? { lockerId, bookingId, userId: renter?.id } : { beachId };
  return { ...subject, details: { alert: kind } };
}
