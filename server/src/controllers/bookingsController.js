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
import { beginReturn, callReturnOff, failAttemptIfExpired } from '../domain/booking/returning.js';
import { findAlternatives, switchToLocker } from '../domain/booking/switching.js';
import { loadOwnBooking, withOwnBooking } from '../domain/booking/withBooking.js';
import { holdSlot } from '../domain/payment/holding.js';
import { recordUpload } from '../domain/positions.js';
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
    hold: holdSlot,
  });
  const { status, body } = await replyForPayment(req.context.db, payment);
  res.status(status).json(body);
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
  await afterUnlockSettles(context, () =>
    withOwnBooking(context, ownBooking(req), failAttemptIfExpired),
  );
  const command = await withOwnBooking(context, ownBooking(req), (scope) =>
    beginReturn(scope, req.input),
  );
  if (command) await unlockForRenter(context, command);
  await showBooking(req, res);
}

export async function stopReturn(req, res) {
  await withOwnBooking(req.context, ownBooking(req), (scope) => callReturnOff(scope, req.input));
  await showBooking(req, res);
}

export async function cancelForRefund(req, res) {
  const { context } = req;
  await afterUnlockSettles(context, () => withOwnBooking(context, ownBooking(req), cancelByRenter));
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
