import { withOpenAlerts } from '../domain/alerts/handling.js';
import { URGENT_KINDS } from '../domain/alerts/kinds.js';
import { closeByOperator } from '../domain/booking/ending.js';
import { withBooking } from '../domain/booking/withBooking.js';
import { loadTrack } from '../domain/positions.js';
import { refundByOperator } from '../domain/refunds.js';
import { searchBookingIds } from '../domain/search.js';
import { listActiveBookingIds } from '../models/bookingLists.js';
import { findBooking, findBookings } from '../models/bookings.js';
import { listEventsOfBooking } from '../models/events.js';
import { pageBounds, paged } from '../utils/paging.js';
import { orNotFound } from '../utils/Refusal.js';
import { operatorBookingView } from '../views/booking.js';
import { eventViews } from '../views/event.js';
import { positionView } from '../views/position.js';
import { afterUnlockSettles } from '../workflows/unlocking.js';

/** The booking in the path, and the operator who acts on it. */
const bookingAction = (req) => ({ bookingId: req.input.id, actorId: req.user.id });

/** With no search, those who are on the water. */
export async function listRentals(req, res) {
  const { db } = req.context;
  const { search, beachId, page } = req.input;
  const ids = search
    ? await searchBookingIds(db, { search, ...pageBounds(page) })
    : await listActiveBookingIds(db, { beachId, kindsInOrder: URGENT_KINDS, ...pageBounds(page) });
  const rows = await findBookings(db, ids);
  res.json(paged('rentals', await withOpenAlerts(db, rows.map(operatorBookingView)), page));
}

export async function showRental(req, res) {
  const { db } = req.context;
  const row = orNotFound(await findBooking(db, req.input.id));
  const [booking] = await withOpenAlerts(db, [operatorBookingView(row)]);
  const { timeZone } = booking.beach;
  const events = await listEventsOfBooking(db, booking.id);
  const track = await loadTrack(db, booking);
  res.json({
    ...booking,
    events: eventViews(events, timeZone),
    track: track.map((position) => positionView(position, timeZone)),
  });
}

export async function closeRental(req, res) {
  await afterUnlockSettles(req.context, () =>
    withBooking(req.context, bookingAction(req), closeByOperator),
  );
  await showRental(req, res);
}

export async function grantRefund(req, res) {
  await withBooking(req.context, bookingAction(req), (scope) => refundByOperator(scope, req.input));
  res.json({ refundId: req.input.requestId });
}
