import { setTimeout as sleep } from 'node:timers/promises';

import { cancelByRenter } from '../domain/booking/ending.js';
import {
  beginCheckIn,
  beginReopening,
  isOurFault,
  recordKitCheck,
  recordTurnedAway,
  startRental,
} from '../domain/booking/opening.js';
import { recordRecallStatus } from '../domain/booking/recall.js';
import {
  beginReturn,
  callReturnOff,
  failAttemptIfExpired,
  startWaitingForDoor,
} from '../domain/booking/returning.js';
import { findAlternatives, moveToAnotherLocker } from '../domain/booking/switching.js';
import { loadOwnBooking, withOwnBooking } from '../domain/booking/withBooking.js';
import { recordPositions } from '../domain/positions.js';
import { listBookingIdsOfUsers } from '../models/bookingLists.js';
import { findBookings } from '../models/bookings.js';
import { findTrackedBooking } from '../models/positionSamples.js';
import { pageBounds, paged } from '../utils/paging.js';
import { orNotFound } from '../utils/Refusal.js';
import { bookingView } from '../views/booking.js';
import { uploadReplyView } from '../views/position.js';
import { payForOrder, replyForPayment } from '../workflows/charging.js';
import { releaseLock, unlockForRenter, unlockTimeLeft } from '../workflows/unlocking.js';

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
  const payment = await payForOrder(req.context, { order: req.input, userId: req.user.id });
  const { status, body } = await replyForPayment(req.context.db, payment);
  res.status(status).json(body);
}

export async function showBooking(req, res) {
  res.json(await loadOwnBooking(req.context.db, ownBooking(req)));
}

export async function checkIn(req, res) {
  const change = (work) => withOwnBooking(req.context, ownBooking(req), work);
  try {
    const locker = await change((scope) => beginCheckIn(scope, req.input));
    if (locker) {
      await releaseLock(req.context, locker, req.input.id);
      await change((scope) =>
        startRental(scope, { doorSeenOpen: scope.locker.doorClosed === false }),
      );
    }
  } catch (error) {
    if (isOurFault(error.code)) await change((scope) => recordTurnedAway(scope, error.code));
    throw error;
  }
  await showBooking(req, res);
}

export async function confirmKit(req, res) {
  await withOwnBooking(req.context, ownBooking(req), (scope) =>
    recordKitCheck(scope, req.input.items),
  );
  await showBooking(req, res);
}

export async function reopen(req, res) {
  const locker = await withOwnBooking(req.context, ownBooking(req), (scope) =>
    beginReopening(scope, req.input),
  );
  await unlockForRenter(req.context, { bookingId: req.input.id, locker });
  await showBooking(req, res);
}

export async function uploadPositions(req, res) {
  const { db, clock } = req.context;
  const booking = orNotFound(await findTrackedBooking(db, ownBooking(req)));
  const newest = await recordPositions(db, {
    booking,
    positions: req.input.positions,
    now: clock.now(),
  });
  res.json(uploadReplyView(booking, newest));
}

export async function answerRecall(req, res) {
  await withOwnBooking(req.context, ownBooking(req), (scope) =>
    recordRecallStatus(scope, req.input.status),
  );
  res.status(204).end();
}

/** Opens the door for the kit. It is the door closing that ends the booking. */
export async function startReturn(req, res) {
  const change = (work) => withOwnBooking(req.context, ownBooking(req), work);
  await change(failAttemptIfExpired);
  const begun = await change((scope) => beginReturn(scope, req.input));
  if (begun) {
    try {
      await unlockForRenter(req.context, { bookingId: req.input.id, locker: begun.locker });
    } catch (error) {
      // A relay that comes back and reports its door shut must not end a return that never began.
      if (!begun.booking.returning) await change(callReturnOff);
      throw error;
    }
    await change(startWaitingForDoor);
  }
  await showBooking(req, res);
}

export async function stopReturn(req, res) {
  await withOwnBooking(req.context, ownBooking(req), callReturnOff);
  await showBooking(req, res);
}

export async function cancelForRefund(req, res) {
  // Whether the door stayed shut is not known while the lock may still be released.
  await sleep(unlockTimeLeft(req.context, await loadOwnBooking(req.context.db, ownBooking(req))));
  await withOwnBooking(req.context, ownBooking(req), cancelByRenter);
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
  await db.transaction((tx) => moveToAnotherLocker(tx, { ...ownBooking(req), lockerId, clock }));
  await showBooking(req, res);
}
