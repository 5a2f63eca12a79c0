import { withOpenAlerts } from '../domain/alerts/handling.js';
import { URGENT_KINDS } from '../domain/alerts/kinds.js';
import { setRenterBlocked } from '../domain/blocking.js';
import {
  beginReturnByOperator,
  cancelByOperator,
  closeByOperator,
  refundByOperator,
} from '../domain/booking/byOperator.js';
import { withBooking } from '../domain/booking/withBooking.js';
import { loadHistory } from '../domain/history.js';
import { loadTrack } from '../domain/positions.js';
import { searchBookingIds } from '../domain/search.js';
import { listTimeZones } from '../models/beaches.js';
import {
  listActiveBookingIds,
  listBookingIdsStartingIn,
  listPastRentalIdsAtLocker,
} from '../models/bookingLists.js';
import { findBooking, findBookings } from '../models/bookings.js';
import { listEventsOfBooking } from '../models/events.js';
import { findReportsWithPeople, listReportIdsOfBooking } from '../models/reports.js';
import { dateSpans } from '../utils/beachTime.js';
import { pageBounds, paged } from '../utils/paging.js';
import { orNotFound } from '../utils/Refusal.js';
import { operatorBookingView } from '../views/booking.js';
import { eventViews } from '../views/event.js';
import { positionView } from '../views/position.js';
import { operatorReportView } from '../views/report.js';
import { afterUnlockSettles, sendUnlock } from '../workflows/unlocking.js';

/** The booking in the path, and the operator who acts on it. */
const bookingAction = (req) => ({ bookingId: req.input.id, actorId: req.user.id });

/** With no filter, those who are on the water. */
async function chooseRentalIds(db, { search, date, lockerId, beachId, page }) {
  const bounds = pageBounds(page);
  if (search) return searchBookingIds(db, { search, ...bounds });
  if (lockerId) return listPastRentalIdsAtLocker(db, { lockerId, ...bounds });
  if (!date) return listActiveBookingIds(db, { beachId, kindsInOrder: URGENT_KINDS, ...bounds });

  const spans = dateSpans({ dates: [date], timeZones: await listTimeZones(db) });
  return listBookingIdsStartingIn(db, { spans, beachId, ...bounds });
}

export async function listRentals(req, res) {
  const { db } = req.context;
  const rows = await findBookings(db, await chooseRentalIds(db, req.input));
  res.json(
    paged('rentals', await withOpenAlerts(db, rows.map(operatorBookingView)), req.input.page),
  );
}

export async function showRental(req, res) {
  const { db, clock } = req.context;
  const row = orNotFound(await findBooking(db, req.input.id));
  const [booking] = await withOpenAlerts(db, [operatorBookingView(row)]);
  const { timeZone } = booking.beach;
  const events = await listEventsOfBooking(db, booking.id);
  const track = await loadTrack(db, booking);
  const reports = await findReportsWithPeople(db, await listReportIdsOfBooking(db, booking.id));
  res.json({
    ...booking,
    events: eventViews(events, timeZone),
    history: await loadHistory(db, { booking, events, now: clock.now() }),
    reports: reports.map(operatorReportView),
    track: track.map((position) => positionView(position, timeZone)),
  });
}

/** Runs `work(scope)`, which may end the booking in the path or block its renter. */
function changeRental(req, work) {
  return afterUnlockSettles(req.context, () =>
    withBooking(req.context, { ...bookingAction(req), locksRenter: true }, work),
  );
}

export async function closeRental(req, res) {
  await changeRental(req, (scope) => closeByOperator(scope, req.input));
  await showRental(req, res);
}

export async function cancelRental(req, res) {
  await changeRental(req, (scope) => cancelByOperator(scope, req.input.reason));
  await showRental(req, res);
}

export async function grantRefund(req, res) {
  await changeRental(req, (scope) => refundByOperator(scope, req.input));
  res.json({ refundId: req.input.requestId });
}

export async function setBlock(req, res) {
  await changeRental(req, (scope) => setRenterBlocked(scope, req.input.blocked));
  await showRental(req, res);
}

export async function openForReturn(req, res) {
  const command = await withBooking(req.context, bookingAction(req), beginReturnByOperator);
  await sendUnlock(req.context, command);
  await showRental(req, res);
}
