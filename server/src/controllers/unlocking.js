import { isUsablePosition, presenceRefusal } from '@paddlehatch/rules';

import { enforce, Refusal } from '../utils/Refusal.js';
import { raiseBookingAlert } from './alerts.js';
import { logStep } from './bookings.js';

/** Refuses a renter who is not at the locker. Otherwise says, for the log, how we know. */
export function provePresence({ booking, now }, { position, lockerCode }) {
  const codeServes = booking.state !== 'reserved';
  enforce(presenceRefusal({ locker: booking.locker, position, lockerCode, now, codeServes }));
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
      await raiseBookingAlert(step, { kind: 'renter_locked_out', occasion: booking.id });
    });
    throw error;
  }
}
