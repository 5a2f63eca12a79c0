import { cancelGround, CHECK_IN_GRACE } from '@paddlehatch/rules';

import { reservationsStartedBefore, wasUsedByAnother } from '../models/bookings.js';
import { ANSWER_WITHIN } from '../services/relays/relayConnection.js';
import { Refusal } from '../utils/Refusal.js';
import { showBooking, withBooking, withOwnBooking } from './bookings.js';
import { withdrawLocker } from './lockerService.js';
import { refundTheRest } from './refunds.js';
import { fileDoorFault } from './reports.js';
import { endBooking } from './transitions.js';

const RENTERS_OWN_CHOICE = ['early', 'deletion'];

function isUnlockUnderWay({ booking, now }) {
  return booking.state === 'reserved' && now - Date.parse(booking.lastUnlockAt) < ANSWER_WITHIN;
}

export async function endWithRefund(step, reason) {
  const state = RENTERS_OWN_CHOICE.includes(reason) ? 'cancelled' : 'refunded_cancel';
  await endBooking(step, { state, reason });
  const needsApproval = step.booking.mayHaveReachedKit || isUnlockUnderWay(step);
  await refundTheRest(step, { reason, needsApproval });
}

export async function cancelForRefund(context, { id }, caller) {
  await withOwnBooking(context, id, caller, async (step) => {
    const { tx, booking, now } = step;
    if (['cancelled', 'refunded_cancel'].includes(booking.state)) return;

    const ground = cancelGround(booking, now);
    if (!ground) throw new Refusal('cannot_cancel');
    await endWithRefund(step, ground);
    if (ground === 'door_stuck') await fileDoorFault(step, ground);
    if (ground === 'kit') await withdrawLocker(tx, { lockerId: booking.lockerId, now });
  });
  return showBooking(context, { id }, caller);
}

export async function closeMissedBookings(context) {
  const windowStart = new Date(context.clock.now() - CHECK_IN_GRACE);
  for (const { id } of await reservationsStartedBefore(context.db, windowStart)) {
    await withBooking(context, { id }, closeAsMissed);
  }
}

async function closeAsMissed(step) {
  if (step.booking.state !== 'reserved' || isUnlockUnderWay(step)) return;
  if (await couldNotHaveStarted(step)) await endWithRefund(step, 'could_not_start');
  else await endBooking(step, { state: 'no_show', reason: 'no_show' });
}

async function couldNotHaveStarted({ tx, booking }) {
  const { beach, locker, startAt } = booking;
  const stayedGreen = beach.flag === 'green' && Date.parse(beach.flagSince) <= Date.parse(startAt);
  return (
    booking.turnedAway ||
    !stayedGreen ||
    locker.state === 'out_of_service' ||
    wasUsedByAnother(tx, booking, startAt)
  );
}
