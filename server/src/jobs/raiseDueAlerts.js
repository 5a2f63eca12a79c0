import { ALERT_KINDS } from '../domain/alerts/kinds.js';
import { raiseAlert } from '../domain/alerts/raising.js';
import { isClosedToday } from '../domain/closures.js';
import { listRaisedKeys } from '../models/alerts.js';
import { listBeachesWithClosure } from '../models/beaches.js';
import { forEachRow } from './forEachRow.js';

export async function raiseDueAlerts(context) {
  const timedKinds = Object.keys(ALERT_KINDS).filter((kind) => ALERT_KINDS[kind].findDue);
  await forEachRow(context, timedKinds, (kind) => raiseDueOfKind(context, kind));
}

async function raiseDueOfKind(context, kind) {
  const { db, clock } = context;
  const { findDue, dedupeKey, restsWhileClosed } = ALERT_KINDS[kind];
  const now = clock.now();

  const due = await findDue(db, now);
  const causes = restsWhileClosed ? await withoutClosedBeaches(db, { causes: due, now }) : due;
  if (causes.length === 0) return;
  const raised = new Set(await listRaisedKeys(db, { kind, dedupeKeys: causes.map(dedupeKey) }));
  const fresh = causes.filter((cause) => !raised.has(dedupeKey(cause)));

  await forEachRow(context, fresh, (cause) =>
    db.transaction((tx) => raiseAlert(tx, { ...cause, kind, dedupeKey: dedupeKey(cause), now })),
  );
}

async function withoutClosedBeaches(db, { causes, now }) {
  const closed = (await listBeachesWithClosure(db)).filter((beach) => isClosedToday(beach, now));
  const closedIds = new Set(closed.map((beach) => beach.id));
  return causes.filter((cause) => !closedIds.has(cause.beachId));
}
