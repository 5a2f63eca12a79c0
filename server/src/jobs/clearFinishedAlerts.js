import { ALERT_KINDS } from '../domain/alerts/kinds.js';
import { isClosedToday } from '../domain/closures.js';
import {
  listOpenAlertsWithSubjects,
  markAlertCleared,
  markAlertSetAside,
} from '../models/alerts.js';
import { publishMessage } from '../models/messages.js';
import { forEachRow } from './forEachRow.js';

export async function clearFinishedAlerts(context) {
  const { db, clock } = context;
  const now = clock.now();

  await forEachRow(context, await listOpenAlertsWithSubjects(db), async (subjects) => {
    const { id: alertId, kind } = subjects.alert;
    const { isOver, restsWhileClosed } = ALERT_KINDS[kind];
    if (isOver(subjects)) await markAlertCleared(db, { alertId, now });
    else if (restsWhileClosed && isClosedToday(subjects.beach, now)) {
      await markAlertSetAside(db, { alertId, now });
    } else return;
    await publishMessage(db, 'changed');
  });
}
