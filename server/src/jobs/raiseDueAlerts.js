import { ALERT_KINDS } from '../domain/alerts/kinds.js';
import { raiseAlert } from '../domain/alerts/raising.js';
import { listRaisedKeys } from '../models/alerts.js';
import { findBooking } from '../models/bookings.js';
import { positionView } from '../views/position.js';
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

  await forEachRow(context, fresh, async (cause) => {
    const details = await lastPositionDetails(db, cause.bookingId);
    await db.transaction((tx) =>
      raiseAlert(tx, { ...cause, kind, dedupeKey: dedupeKey(cause), details, now }),
    );
  });
}

async function lastPositionDetails(db, bookingId) {
  const booking = bookingId && (await findBooking(db, bookingId));
  if (booking?.state !== 'active' || !booking.lastPosition) return {};
  return { position: positionView(booking.lastPosition, booking.beach.timeZone) };
}
