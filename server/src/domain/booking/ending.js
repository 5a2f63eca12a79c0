import { cancelGround, checkInRefusal, refundOnEnding, tooLateToCancel } from '@paddlehatch/rules';
import { isBefore } from 'date-fns/isBefore';

import { queueMail } from '../../models/mails.js';
import { deleteReturnAttempts } from '../../models/returnAttempts.js';
import { throwIfRefused } from '../../utils/Refusal.js';
import { blockIfFaultsRepeat } from '../blocking.js';
import { withdrawFaultyLocker, withdrawLocker } from '../locker/service.js';
import { refundTheRest } from '../refunds.js';
import { fileDoorFault } from '../reports.js';
import { moveToEnded } from './lifecycle.js';
import { couldNotHaveStarted, tellThatBoardIsBack } from './lostTime.js';

// The renter was not there to see these happen.
const MAILED_ENDINGS = ['no_show', 'operator_cancelled', 'kit_not_returned'];

/** Ends the booking, with all that follows for its money and its locker. */
export async function endBooking(scope, reason) {
  const { booking, now } = scope;
  await moveToEnded(scope, reason);

  const refund = refundOnEnding({ booking, reason, now });
  if (refund !== 'no') {
    await refundTheRest(scope, {
      reason: refundReason(booking, reason),
      needsApproval: refund === 'if_approved',
    });
  }

  if (MAILED_ENDINGS.includes(reason)) {
    await queueMail(scope.tx, { kind: reason, userId: booking.userId, aboutId: booking.id, now });
  }

  if (reason === 'kit_not_returned') await withdrawLocker(scope);
  if (reason === 'door_stuck') await fileDoorFault(scope, 'door_stuck');
  if (reason === 'door_not_closed') {
    await fileDoorFault(scope, booking.unlock.openedAt ? 'door_not_closed' : 'door_never_opened');
  }
  await leaveLocker(scope);
}

function refundReason(booking, endReason) {
  if (booking.state !== 'active') return endReason;
  return booking.kitUnusableSince ? 'kit' : 'door_stuck';
}

/** What follows for the locker when a booking ends there, or moves away from it. */
export async function leaveLocker(scope) {
  const { tx, booking } = scope;
  if (booking.returning) await deleteReturnAttempts(tx, booking.id);
  if (booking.state === 'active') await tellThatBoardIsBack(scope);

  const mayHaveOpenedUnseen =
    booking.state === 'reserved' && booking.unlock && booking.mayHaveReachedKit;
  if (mayHaveOpenedUnseen) await withdrawFaultyLocker(scope);
}

/** A second tap on a booking that is already cancelled changes nothing. */
export async function cancelByRenter(scope) {
  const { booking, now } = scope;
  if (['cancelled', 'refunded_cancel'].includes(booking.state)) return;

  const ground = cancelGround(booking, now);
  if (!ground) throwIfRefused(tooLateToCancel(booking));
  await endBooking(scope, ground);
  await blockIfFaultsRepeat(scope, ground);
}

/** Ends a reservation whose check-in window has closed. */
export async function closeIfMissed(scope) {
  const { booking, now } = scope;
  if (checkInRefusal(booking, now)?.code !== 'too_late') return;
  const reason = (await couldNotHaveStarted(scope)) ? 'could_not_start' : 'no_show';
  await endBooking(scope, reason);
}

/** Deleting the account is no way to a refund of a booking that has begun. */
export async function endForDeletion(scope) {
  const { booking, now } = scope;
  if (isBefore(now, booking.startAt)) return endBooking(scope, 'deletion');
  const isOurFault = cancelGround(booking, now) || (await couldNotHaveStarted(scope));
  return endBooking(scope, isOurFault ? 'could_not_start' : 'no_show');
}
