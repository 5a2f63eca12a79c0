import { isUsablePosition, presenceRefusal } from '@paddlehatch/rules';

import { countClearedAlerts } from '../models/alerts.js';
import { markUnlockSent } from '../models/bookings.js';
import { enforce, Refusal } from '../utils/Refusal.js';
import { raiseBookingAlert } from './alerts.js';
import { logStep } from './bookings.js';

/** Refuses a renter who is not at the locker. Otherwise says, for the log, how we know. */
export async function clearUnlock({ tx, booking, locker, now }, { position, lockerCode }) {
  const codeServes = booking.state !== 'reserved';
  enforce(presenceRefusal({ locker: booking.locker, position, lockerCode, now, codeServes }));
  // Committed before the unlock, so that the door can start the rental if the answer is lost.
  if (locker.onlineSince) await markUnlockSent(tx, booking.id, now);
  return { by: isUsablePosition(position, now) ? 'position' : 'code' };
}

/** An offline locker is refused at once: an unlock is never queued for later. */
export function enforceOnline(locker) {
  if (!locker.onlineSince) throw new Refusal('locker_not_responding');
}

/** Waits for the relay, so it is never called inside a transaction. */
export async function releaseLock({ relays }, locker, onceFor) {
  enforceOnline(locker);
  const isReleased = await relays.unlock({ connectionId: locker.connectionId, onceFor });
  if (!isReleased) throw new Refusal('locker_not_responding');
}

/** For a renter whose things may be inside: if the lock stays shut, the operator hears of it. */
export async function letRenterIn(context, { booking, locker }) {
  try {
    await releaseLock(context, locker);
  } catch (error) {
    await context.db.transaction(async (tx) => {
      const step = { tx, booking, now: context.clock.now() };
      await logStep(step, 'unlock_unanswered');
      await alertOnceWhileOpen(step, 'renter_locked_out');
    });
    throw error;
  }
}

/** Retries raise nothing more, but a new failure after the alert was dealt with does. */
export async function alertOnceWhileOpen(step, kind) {
  const { tx, booking } = step;
  const occasion = `${booking.id} ${await countClearedAlerts(tx, booking.id, kind)}`;
  await raiseBookingAlert(step, { kind, occasion });
}
