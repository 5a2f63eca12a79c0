import { activeRefusal, cancelGround, isAtOrAfter, refundOnEnding } from '@paddlehatch/rules';
import { isAfter } from 'date-fns/isAfter';

import { wasLockerUsedByAnother } from '../../models/bookings.js';
import { deleteReturnAttempts } from '../../models/returnAttempts.js';
import { Refusal, throwIfRefused } from '../../utils/Refusal.js';
import { withdrawFaultyLocker } from '../locker/service.js';
import { refundTheRest } from '../refunds.js';
import { fileDoorFault } from '../reports.js';
import { moveToEnded } from './lifecycle.js';

const DOOR_FAULTS = ['door_stuck', 'door_not_closed'];

/** Ends the booking, with all that follows for its money and its locker. */
export async function endBooking(scope, reason) {
  const { tx, booking } = scope;
  await moveToEnded(scope, reason);
  if (booking.returning) await deleteReturnAttempts(tx, booking.id);

  const refund = refundOnEnding({ booking, reason });
  if (refund !== 'no')
    await refundTheRest(scope, { reason, needsApproval: refund === 'if_approved' });

  if (DOOR_FAULTS.includes(reason)) await fileDoorFault(scope, reason);
  await withdrawIfOpenedUnseen(scope);
}

/** A second tap on a booking that is already cancelled changes nothing. */
export async function cancelByRenter(scope) {
  const { booking, now } = scope;
  if (['cancelled', 'refunded_cancel'].includes(booking.state)) return;

  const ground = cancelGround(booking, now);
  if (!ground) throw new Refusal('cannot_cancel');
  await endBooking(scope, ground);
}

export async function closeByOperator(scope) {
  if (scope.booking.state === 'returned') return;
  throwIfRefused(activeRefusal(scope.booking));
  await endBooking(scope, 'operator');
}

/** For a reservation whose check-in window has closed. */
export async function closeAsMissed(scope) {
  const reason = (await couldNotHaveStarted(scope)) ? 'could_not_start' : 'no_show';
  await endBooking(scope, reason);
}

async function couldNotHaveStarted({ tx, booking }) {
  const { id: bookingId, lockerId, beach, locker, startAt } = booking;
  if (booking.turnedAway) return true;
  if (beach.flag !== 'green' || isAfter(beach.flagSince, startAt)) return true;
  if (locker.state === 'out_of_service') return true;
  if (!locker.online && !isAtOrAfter(locker.lastSeenAt, startAt)) return true;
  return await wasLockerUsedByAnother(tx, { lockerId, bookingId, since: startAt });
}

/** For a renter who leaves without checking in, after an unlock that nobody watched. */
export async function withdrawIfOpenedUnseen(scope) {
  const { state, lastUnlockAt, mayHaveReachedKit } = scope.booking;
  if (state === 'reserved' && lastUnlockAt && mayHaveReachedKit) await withdrawFaultyLocker(scope);
}
