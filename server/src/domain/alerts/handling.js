import { findAlert, listOpenAlerts, markAlertCleared } from '../../models/alerts.js';
import { orNotFound } from '../../utils/Refusal.js';
import { alertView } from '../../views/alert.js';
import { recordAndPublish } from '../events.js';
import { ALERT_KINDS } from './kinds.js';

const toAlert = (row) => alertView(row, ALERT_KINDS[row.kind]);

export async function loadAlert(db, alertId) {
  return toAlert(orNotFound(await findAlert(db, alertId)));
}

export async function loadOpenAlerts(db, bounds) {
  const rows = await listOpenAlerts(db, { ...bounds, kindsInOrder: Object.keys(ALERT_KINDS) });
  return rows.map(toAlert);
}

export async function dismissByOperator(tx, { alertId, actorId, now }) {
  const { kind, beachId, lockerId, bookingId } = await loadAlert(tx, alertId);
  if (!(await markAlertCleared(tx, { alertId, now }))) return;

  const subject = lockerId || bookingId ? { lockerId, bookingId } : { beachId };
  await recordAndPublish(tx, {
    ...subject,
    kind: 'alert_dismissed',
    details: { alert: kind },
    actorId,
    now,
  });
}
