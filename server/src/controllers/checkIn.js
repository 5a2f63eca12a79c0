import { activeRefusal, checkInRefusal } from '@paddlehatch/rules';

import { markTurnedAway } from '../models/bookings.js';
import { saveItemCheck } from '../models/itemChecks.js';
import { enforce, Refusal } from '../utils/Refusal.js';
import { logStep, showBooking, withOwnBooking } from './bookings.js';
import { activateBooking } from './transitions.js';
import { alertOnceWhileOpen, clearUnlock, releaseLock } from './unlocking.js';

const LOCKER_FAULTS = ['locker_out_of_service', 'board_still_out', 'locker_not_responding'];
const NOT_THE_RENTERS_FAULT = [...LOCKER_FAULTS, 'flag_not_green'];

export async function checkIn(context, { id, ...proof }, caller) {
  const change = (work) => withOwnBooking(context, id, caller, work);
  try {
    const locker = await change((step) => clearFirstUnlock(step, proof));
    if (locker) {
      await releaseLock(context, locker, id);
      await change((step) =>
        activateBooking(step, { doorSeenOpen: step.locker.doorClosed === false }),
      );
    }
  } catch (error) {
    if (NOT_THE_RENTERS_FAULT.includes(error.code)) {
      await change((step) => noteTurnedAway(step, error.code));
    }
    throw error;
  }
  return showBooking(context, { id }, caller);
}

/** Gives the locker to open, or nothing when an earlier tap has opened it. */
async function clearFirstUnlock(step, proof) {
  const { booking, locker, now } = step;
  if (booking.state === 'active') return null;

  enforce(checkInRefusal(booking, now));
  if (booking.anotherBoardOut) throw new Refusal('board_out');
  await clearUnlock(step, proof);
  return locker;
}

async function noteTurnedAway(step, cause) {
  await markTurnedAway(step.tx, step.booking.id, LOCKER_FAULTS.includes(cause));
  await logStep(step, 'turned_away', { cause });
  if (cause === 'locker_not_responding' && step.booking.lastUnlockAt) {
    await alertOnceWhileOpen(step, 'unlock_unconfirmed');
  }
}

export function confirmKit(context, { id, items }, caller) {
  return withOwnBooking(context, id, caller, async (step) => {
    const { tx, booking, now } = step;
    enforce(activeRefusal(booking));
    await saveItemCheck(tx, { bookingId: id, stage: 'collect', items, now });
    await logStep(step, 'kit_collected');
    return booking;
  });
}
