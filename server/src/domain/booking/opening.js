import { activeRefusal, checkInRefusal, hasEnded, reopenRefusal } from '@paddlehatch/rules';

import { markTurnedAway } from '../../models/bookingMarks.js';
import { wasLockerUsedByAnother } from '../../models/bookings.js';
import { saveItemCheck } from '../../models/itemChecks.js';
import { markUnlockSaidOpen } from '../../models/unlocks.js';
import { Refusal, throwIfRefused } from '../../utils/Refusal.js';
import { raiseUnlessOpen } from '../alerts/raising.js';
import { recordBookingEvent } from '../events.js';
import { refundTimeWaited } from '../refunds.js';
import { endBreakForUnlock } from './breaks.js';
import { moveToPhase } from './lifecycle.js';
import { callOff } from './returning.js';
import { authorizeUnlock, prepareUnlock } from './unlocks.js';

const OUR_FAULTS = [
  'flag_not_green',
  'locker_out_of_service',
  'board_still_out',
  'locker_not_responding',
];

/** Returns the command to send, or null when an earlier tap has started the rental. */
export async function beginCheckIn(scope, proof) {
  const { booking, now } = scope;
  if (booking.state === 'active') return null;

  throwIfRefused(checkInRefusal(booking, now));
  if (booking.anotherBoardOut) throw new Refusal('board_out');
  authorizeUnlock(scope, proof);
  return prepareUnlock(scope, 'check_in');
}

export async function startRental(scope) {
  await moveToPhase(scope, 'checkIn');
  await recordBookingEvent(scope, 'checked_in');
  await refundTimeWaited(scope);
}

export function isOurFault(refusalCode) {
  return OUR_FAULTS.includes(refusalCode);
}

/** A renter whom we have turned away can be no no-show. */
export async function recordTurnedAway(scope, cause) {
  const { tx, booking } = scope;
  if (booking.state !== 'reserved') return;

  const lockerFailed = cause === 'locker_not_responding';
  await markTurnedAway(tx, { bookingId: booking.id, lockerFailed });
  await recordBookingEvent(scope, 'turned_away', { cause });
  if (lockerFailed && booking.unlock) await raiseUnlessOpen(scope, { kind: 'unlock_unconfirmed' });
}

/** During the rental, or just after it for something left inside. Returns the command to send. */
export async function beginReopening(scope, proof) {
  const { tx, booking, locker, now } = scope;
  throwIfRefused(reopenRefusal(booking, now));
  if (hasEnded(booking)) {
    const use = { lockerId: locker.id, bookingId: booking.id, since: booking.closedAt };
    if (await wasLockerUsedByAnother(tx, use)) throw new Refusal('next_renter_in');
  }

  const presence = authorizeUnlock(scope, proof);
  await callOff(scope);
  await recordBookingEvent(scope, 'reopened', presence);
  const command = await prepareUnlock(scope, 'reopen');
  await endBreakForUnlock(scope, command);
  return command;
}

export async function recordLockedOut(scope) {
  await recordBookingEvent(scope, 'unlock_unanswered');
  await raiseUnlessOpen(scope, { kind: 'renter_locked_out' });
}

/** The renter's word stands in for a contact that is stuck. */
export async function recordDoorSaidOpen(scope) {
  const { tx, booking, now } = scope;
  throwIfRefused(activeRefusal(booking));
  if (booking.phase !== 'opening') return;

  await markUnlockSaidOpen(tx, { unlockId: booking.unlock.id, now });
  await moveToPhase(scope, 'reachKit');
  await recordBookingEvent(scope, 'said_open');
}

export async function recordKitCheck(scope, items) {
  const { tx, booking, now } = scope;
  await recordDoorSaidOpen(scope);
  await saveItemCheck(tx, { bookingId: booking.id, stage: 'collect', items, now });
  if (['opening', 'collecting'].includes(booking.phase)) await moveToPhase(scope, 'goOut');
  await recordBookingEvent(scope, 'kit_collected');
}
