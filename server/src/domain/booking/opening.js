import {
  activeRefusal,
  checkInRefusal,
  hasEnded,
  isUsablePosition,
  presenceRefusal,
  reopenRefusal,
} from '@paddlehatch/rules';

import { markDoorOpened, markTurnedAway, markUnlockSent } from '../../models/bookingMarks.js';
import { wasLockerUsedByAnother } from '../../models/bookings.js';
import { saveItemCheck } from '../../models/itemChecks.js';
import { Refusal, throwIfRefused } from '../../utils/Refusal.js';
import { raiseUnlessOpen } from '../alerts/raising.js';
import { recordBookingEvent } from '../events.js';
import { moveToActive } from './lifecycle.js';
import { callReturnOff } from './returning.js';

const LOCKER_FAULTS = ['locker_out_of_service', 'board_still_out', 'locker_not_responding'];

/** Refuses a renter who is not at the locker. Otherwise returns, for the history, how we know. */
export async function authorizeUnlock({ tx, booking, now }, { position, lockerCode }) {
  const { locker } = booking;
  const allowCodeOnly = booking.state !== 'reserved';
  throwIfRefused(presenceRefusal({ locker, position, lockerCode, now, allowCodeOnly }));
  // Committed before the unlock, so that the door can start the rental if the answer is lost.
  if (locker.online) await markUnlockSent(tx, { bookingId: booking.id, now });
  return { by: isUsablePosition(position, now) ? 'position' : 'code' };
}

/** Returns the locker to open, or null when an earlier tap has opened it. */
export async function beginCheckIn(scope, proof) {
  const { booking, locker, now } = scope;
  if (booking.state === 'active') return null;

  throwIfRefused(checkInRefusal(booking, now));
  if (booking.anotherBoardOut) throw new Refusal('board_out');
  await authorizeUnlock(scope, proof);
  return locker;
}

/** The lock has answered or the door has been open. Whichever comes second changes nothing. */
export async function startRental(scope, { doorSeenOpen }) {
  const { tx, booking, now } = scope;
  if (hasEnded(booking) || !booking.lastUnlockAt) return;

  if (booking.state === 'reserved') await moveToActive(scope);
  if (doorSeenOpen) await markDoorOpened(tx, { bookingId: booking.id, now });
}

export function isOurFault(refusalCode) {
  return refusalCode === 'flag_not_green' || LOCKER_FAULTS.includes(refusalCode);
}

/** A renter whom we have turned away can be no no-show. */
export async function recordTurnedAway(scope, cause) {
  const { tx, booking } = scope;
  await markTurnedAway(tx, { bookingId: booking.id, lockerFailed: LOCKER_FAULTS.includes(cause) });
  await recordBookingEvent(scope, 'turned_away', { cause });
  if (cause === 'locker_not_responding' && booking.lastUnlockAt) {
    await raiseUnlessOpen(scope, 'unlock_unconfirmed');
  }
}

/** During the rental, or just after it for something left inside. Returns the locker to open. */
export async function beginReopening(scope, proof) {
  const { tx, booking, locker, now } = scope;
  throwIfRefused(reopenRefusal(booking, now));
  if (hasEnded(booking)) {
    const use = { lockerId: locker.id, bookingId: booking.id, since: booking.closedAt };
    if (await wasLockerUsedByAnother(tx, use)) throw new Refusal('next_renter_in');
  }

  const presence = await authorizeUnlock(scope, proof);
  await callReturnOff(scope);
  await recordBookingEvent(scope, 'reopened', presence);
  return locker;
}

export async function recordLockedOut(scope) {
  await recordBookingEvent(scope, 'unlock_unanswered');
  await raiseUnlessOpen(scope, 'renter_locked_out');
}

export async function recordKitCheck(scope, items) {
  const { tx, booking, now } = scope;
  throwIfRefused(activeRefusal(booking));
  await saveItemCheck(tx, { bookingId: booking.id, stage: 'collect', items, now });
  await recordBookingEvent(scope, 'kit_collected');
}
