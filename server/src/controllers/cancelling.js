import { setTimeout as sleep } from 'node:timers/promises';

import { cancelGround, CHECK_IN_GRACE } from '@paddlehatch/rules';

import { reservationsStartedBefore, wasUsedByAnother } from '../models/bookings.js';
import { DEFAULT_TIMEOUTS } from '../timeouts.js';
import { Refusal } from '../utils/Refusal.js';
import { showBooking, withBooking, withOwnBooking } from './bookings.js';
import { withdrawIfOpenedUnseen } from './lockerService.js';
import { refundTheRest } from './refunds.js';
import { fileDoorFault } from './reports.js';
import { endBooking } from './transitions.js';

const RENTERS_OWN_CHOICE = ['early', 'deletion'];

/** For how many more milliseconds the last unlock might yet open a door that never has. */
function unlockTimeLeft({ booking, now }) {
  if (!booking.lastUnlockAt || booking.doorOpenedAt) return 0;
  return Math.max(0, Date.parse(booking.lastUnlockAt) + DEFAULT_TIMEOUTS.unlockMs - now);
}

export async function endWithRefund(step, reason) {
  const state = RENTERS_OWN_CHOICE.includes(reason) ? 'cancelled' : 'refunded_cancel';
  await endBooking(step, { state, reason });
  const needsApproval =
    step.booking.mayHaveReachedKit || (!step.hasWaited && unlockTimeLeft(step) > 0);
  await refundTheRest(step, { reason, needsApproval });
  await withdrawIfOpenedUnseen(step);
}

export async function cancelForRefund(context, { id }, caller) {
  const before = await showBooking(context, { id }, caller);
  await letDoorSettle(context, before);
  await withOwnBooking(context, id, caller, async (step) => {
    const { booking, now } = step;
    if (['cancelled', 'refunded_cancel'].includes(booking.state)) return;

    const ground = cancelGround(booking, now);
    if (!ground) throw new Refusal('cannot_cancel');
    await endWithRefund(
      { ...step, hasWaited: before.lastUnlockAt === booking.lastUnlockAt },
      ground,
    );
    if (ground === 'door_stuck') await fileDoorFault(step, ground);
  });
  return showBooking(context, { id }, caller);
}

/** Whether the door stayed shut is not known while the lock may still be released. */
async function letDoorSettle({ clock, timeouts }, booking) {
  await sleep(Math.min(timeouts.unlockMs, unlockTimeLeft({ booking, now: clock.now() })));
}

export async function closeMissedBookings(context) {
  const windowStart = new Date(context.clock.now() - CHECK_IN_GRACE);
  for (const { id } of await reservationsStartedBefore(context.db, windowStart)) {
    await withBooking(context, { id }, closeAsMissed);
  }
}

async function closeAsMissed(step) {
  if (step.booking.state !== 'reserved' || unlockTimeLeft(step) > 0) return;
  if (await couldNotHaveStarted(step)) await endWithRefund(step, 'could_not_start');
  else await endBooking(step, { state: 'no_show', reason: 'no_show' });
}

async function couldNotHaveStarted({ tx, booking }) {
  const { beach, locker, startAt } = booking;
  const stayedGreen = beach.flag === 'green' && Date.parse(beach.flagSince) <= Date.parse(startAt);
  const wasOnline = locker.online || Date.parse(locker.lastSeenAt) > Date.parse(startAt);
  return (
    booking.turnedAway ||
    !stayedGreen ||
    locker.state === 'out_of_service' ||
    !wasOnline ||
    wasUsedByAnother(tx, booking, startAt)
  );
}
