import {
  breakRefusal,
  isAtOrAfter,
  itemsReportedMissing,
  missingItems,
  RANGE_AT_LOCKER,
  STOWING_MINUTES,
} from '@paddlehatch/rules';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { markRecallAcknowledged } from '../../models/bookingMarks.js';
import { insertBreak, markBreakEnded } from '../../models/breaks.js';
import { resetWatch } from '../../models/watches.js';
import { Refusal, throwIfRefused } from '../../utils/Refusal.js';
import { recordBookingEvent } from '../events.js';
import { endBooking } from './ending.js';
import { moveToPhase } from './lifecycle.js';
import { callOff } from './returning.js';
import { authorizeUnlock, prepareUnlock } from './unlocks.js';

/** Returns the command to send, or null if the break has already begun. */
export async function beginBreak(scope, { items, ...proof }) {
  const { booking, now } = scope;
  if (booking.phase === 'break') return null;

  throwIfRefused(breakRefusal(booking, now));
  const presence = authorizeUnlock(scope, proof);
  const reported = itemsReportedMissing(booking);
  if (!missingItems(items).every((item) => reported.includes(item))) {
    throw new Refusal('items_unaccounted');
  }

  await recordBookingEvent(scope, 'break_asked', presence);
  return prepareUnlock(scope, 'break');
}

export async function waitForStowing(scope) {
  await moveToPhase(scope, 'beginStowing');
  await recordBookingEvent(scope, 'waiting_for_door');
}

export async function startBreak(scope) {
  const { tx, booking, now } = scope;
  await moveToPhase(scope, 'startBreak');
  await insertBreak(tx, { bookingId: booking.id, now });
  await resetWatch(tx, { bookingId: booking.id, range: RANGE_AT_LOCKER, now });
  await recordBookingEvent(scope, 'break_started');
}

/** Called before the command is sent, because the door may open without our hearing of it. */
export async function endBreakForUnlock(scope, command) {
  const { tx, booking, now } = scope;
  if (booking.phase !== 'break' || !command.unlockId) return;

  const bookingId = booking.id;
  await moveToPhase(scope, 'endBreak');
  await markBreakEnded(tx, { bookingId, now });
  await resetWatch(tx, { bookingId, range: RANGE_AT_LOCKER, now });
  // They stand at the locker, so there is nobody to call in.
  if (booking.beach.flag === 'red') await markRecallAcknowledged(tx, { bookingId, now });
  await recordBookingEvent(scope, 'break_ended');
}

export async function giveUpStowingIfExpired(scope) {
  const { booking, now } = scope;
  if (booking.phase !== 'stowing') return;
  if (differenceInMinutes(now, booking.unlock.sentAt) >= STOWING_MINUTES) await callOff(scope);
}

/** The kit is already locked in, so it needs no door and no position. */
export async function finishFromBreak(scope) {
  const { booking } = scope;
  if (booking.state === 'returned') return;
  if (booking.phase !== 'break') throw new Refusal('not_on_break');
  await endBooking(scope, 'returned');
}

export async function closeIfBreakRanOut(scope) {
  const { booking, now } = scope;
  if (booking.phase === 'break' && isAtOrAfter(now, booking.endAt)) {
    await endBooking(scope, 'break_ran_out');
  }
}
