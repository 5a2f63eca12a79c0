import { ALERT_KINDS } from '../domain/alerts/kinds.js';
import { listOpenAlertsWithSubjects, markAlertCleared } from '../models/alerts.js';
import { publishMessage } from '../models/messages.js';
import { forEachRow } from './forEachRow.js';

export async function clearFinishedAlerts(context) {
  const { db, clock } = context;
  const now = clock.now();

  await forEachRow(context, await listOpenAlertsWithSubjects(db), async (subjects) => {
    const { id: alertId, kind } = subjects.alert;
    if (!ALERT_KINDS[kind].isOver(subjects)) return;
    await markAlertCleared(db, { alertId, now });
    await publishMessage(db, 'changed');
  });
}
