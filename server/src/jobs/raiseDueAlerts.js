import { ALERT_KINDS } from '../domain/alerts/kinds.js';
import { raiseAlert } from '../domain/alerts/raising.js';
import { listRaisedKeys } from '../models/alerts.js';
import { forEachRow } from './forEachRow.js';

export async function raiseDueAlerts(context) {
  const timedKinds = Object.keys(ALERT_KINDS).filter((kind) => ALERT_KINDS[kind].findDue);
  await forEachRow(context, timedKinds, (kind) => raiseDueOfKind(context, kind));
}

async function raiseDueOfKind(context, kind) {
  const { db, clock } = context;
  const { findDue, dedupeKey } = ALERT_KINDS[kind];
  const now = clock.now();

  const causes = await findDue(db, now);
  if (causes.length === 0) return;
  const raised = new Set(await listRaisedKeys(db, { kind, dedupeKeys: causes.map(dedupeKey) }));
  const fresh = causes.filter((cause) => !raised.has(dedupeKey(cause)));

  await forEachRow(context, fresh, (cause) =>
    db.transaction((tx) => raiseAlert(tx, { ...cause, kind, dedupeKey: dedupeKey(cause), now })),
  );
}
