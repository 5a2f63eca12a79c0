import { beginBreak, finishFromBreak } from '../domain/booking/breaks.js';
import { cancelByRenter } from '../domain/booking/ending.js';
import { recordHelpCall, recordSafeNow } from '../domain/booking/help.js';
import {
  beginCheckIn,
  beginReopening,
  isOurFault,
  recordDoorSaidOpen,
  recordKitCheck,
  recordTurnedAway,
} from '../domain/booking/opening.js';
import { recordRecallStatus } from '../domain/booking/recall.js';
import { beginReturn, callOff, failAttemptIfExpired } from '../domain/booking/returning.js';
import { findAlternatives, switchToLocker } from '../domain/booking/switching.js';
import {
  addBookingToScope,
  loadOwnBooking,
  withOwnBooking,
} from '../domain/booking/withBooking.js';
import { slotPurchase } from '../domain/payment/slotPurchase.js';
import { loadAddedTimeOffer, timePurchase } from '../domain/payment/timePurchase.js';
import { recordUpload } from '../domain/positions.js';
import { loadTrip } from '../domain/trip.js';
import { listBookingIdsOfUsers } from '../models/bookingLists.js';
import { findBookings } from '../models/bookings.js';
import { findWatchedBooking } from '../models/watches.js';
import { browserOf } from '../utils/browser.js';
import { pageBounds, paged } from '../utils/paging.js';
import { orNotFound } from '../utils/Refusal.js';
import { bookingView } from '../views/booking.js';
import { uploadReplyView } from '../views/position.js';
import { payForOrder, replyForPayment } from '../workflows/charging.js';
import { afterUnlockSettles, sendUnlock, unlockForRenter } from '../workflows/unlocking.js';

/** The booking in the path, and the renter whose it has to be. */
const ownBooking = (req) => ({ bookingId: req.input.id, userId: req.user.id });

export async function listBookings(req, res) {
  const { db } = req.context;
  const { page } = req.input;
  const ids = await listBookingIdsOfUsers(db, { userIds: [req.user.id], ...pageBounds(page) });
  const rows = await findBookings(db, ids);
  res.json(paged('bookings', rows.map(bookingView), page));
}

export async function bookAndPay(req, res) {
  const payment = await payForOrder(req.context, {
    order: req.input,
    userId: req.user.id,
    browser: browserOf(req),
    purchase: slotPurchase,
  });
  const { status, body } = await replyForPayment(req.context.db, payment);
  res.status(status).json(body);
}

export async function showAddedTimeOffer(req, res) {
  const { db, clock } = req.context;
  const booking = await loadOwnBooking(db, ownBooking(req));
  res.json(await loadAddedTimeOffer(db, { booking, now: clock.now() }));
}

export async function addTimeAndPay(req, res) {
  const payment = await payForOrder(req.context, {
    order: req.input,
    userId: req.user.id,
    browser: browserOf(req),
    purchase: timePurchase,
  });
  const { status, body } = await replyForPayment(req.context.db, payment);
  res.status(status).json(body);
}

export async function showTrip(req, res) {
  const { db, clock } = req.context;
  const booking = await loadOwnBooking(db, ownBooking(req));
  res.json(await loadTrip(db, { booking, now: clock.now() }));
}

export async function showBooking(req, res) {
  res.json(await loadOwnBooking(req.context.db, ownBooking(req)));
}

export async function checkIn(req, res) {
  const { context } = req;
  try {
    const command = await withOwnBooking(context, ownBooking(req), (scope) =>
      beginCheckIn(scope, req.input),
    );
    if (command) await sendUnlock(context, command);
  } catch (error) {
    if (isOurFault(error.code)) {
      await withOwnBooking(context, ownBooking(req), (scope) =>
        recordTurnedAway(scope, error.code),
      );
    }
    throw error;
  }
  await showBooking(req, res);
}

export async function sayDoorIsOpen(req, res) {
  await withOwnBooking(req.context, ownBooking(req), recordDoorSaidOpen);
  await showBooking(req, res);
}

export async function confirmKit(req, res) {
  await withOwnBooking(req.context, ownBooking(req), (scope) =>
    recordKitCheck(scope, req.input.items),
  );
  await showBooking(req, res);
}

export async function reopen(req, res) {
  const command = await withOwnBooking(req.context, ownBooking(req), (scope) =>
    beginReopening(scope, req.input),
  );
  await unlockForRenter(req.context, command);
  await showBooking(req, res);
}

export async function uploadPositions(req, res) {
  const { db, clock, liveEvents } = req.context;
  const booking = orNotFound(await findWatchedBooking(db, ownBooking(req)));
  const newest = await recordUpload(db, { booking, upload: req.input, now: clock.now() });
  liveEvents.announceMovement();
  res.json(uploadReplyView(booking, newest));
}

export async function askForHelp(req, res) {
  const { db, clock } = req.context;
  const { requestId, position } = req.input;
  if (position) {
    const booking = orNotFound(await findWatchedBooking(db, ownBooking(req)));
    await recordUpload(db, { booking, upload: { positions: [position] }, now: clock.now() });
  }
  await withOwnBooking(req.context, ownBooking(req), (scope) => recordHelpCall(scope, requestId));
  await showBooking(req, res);
}

export async function saySafe(req, res) {
  await withOwnBooking(req.context, ownBooking(req), recordSafeNow);
  await showBooking(req, res);
}

export async function answerRecall(req, res) {
  await withOwnBooking(req.context, ownBooking(req), (scope) =>
    recordRecallStatus(scope, req.input.status),
  );
  res.status(204).end();
}

/** Opens the door for the kit. It is the door closing that ends the booking. */
export async function startReturn(req, res) {
  const { context } = req;
  const command = await afterUnlockSettles(context, () =>
    withOwnBooking(context, ownBooking(req), async (scope) => {
      const hasFailed = await failAttemptIfExpired(scope);
      const current = hasFailed ? await addBookingToScope(scope, scope.booking.id) : scope;
      return beginReturn(current, req.input);
    }),
  );
  if (command) await unlockForRenter(context, command);
  await showBooking(req, res);
}

/** Opens the door for the kit. It is the door closing that begins the break. */
export async function takeBreak(req, res) {
  const command = await withOwnBooking(req.context, ownBooking(req), (scope) =>
    beginBreak(scope, req.input),
  );
  if (command) await unlockForRenter(req.context, command);
  await showBooking(req, res);
}

export async function finishNow(req, res) {
  await afterUnlockSettles(req.context, () =>
    withOwnBooking(req.context, ownBooking(req), finishFromBreak),
  );
  await showBooking(req, res);
}

export async function keepPaddling(req, res) {
  await withOwnBooking(req.context, ownBooking(req), (scope) => callOff(scope, req.input));
  await showBooking(req, res);
}

export async function cancelForRefund(req, res) {
  const { context } = req;
  await afterUnlockSettles(context, () =>
    withOwnBooking(context, { ...ownBooking(req), locksRenter: true }, cancelByRenter),
  );
  await showBooking(req, res);
}

export async function listAlternatives(req, res) {
  const { db, clock } = req.context;
  const booking = await loadOwnBooking(db, ownBooking(req));
  res.json({ lockers: await findAlternatives(db, { booking, now: clock.now() }) });
}

export async function switchLocker(req, res) {
  const { db, clock } = req.context;
  const { lockerId } = req.input;
  await afterUnlockSettles(req.context, () =>
    db.transaction((tx) => switchToLocker(tx, { ...ownBooking(req), lockerId, clock })),
  );
  await showBooking(req, res);
}
