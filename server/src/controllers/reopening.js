import { hasEnded, reopenRefusal } from '@paddlehatch/rules';

import { wasUsedByAnother } from '../models/bookings.js';
import { enforce, Refusal } from '../utils/Refusal.js';
import { logStep, showBooking, withOwnBooking } from './bookings.js';
import { callReturnOff } from './returning.js';
import { clearUnlock, letRenterIn } from './unlocking.js';

/** Opens the door for a break, or for something left inside just after the rental. */
export async function reopenLocker(context, { id, ...proof }, caller) {
  const cleared = await withOwnBooking(context, id, caller, async (step) => {
    const { tx, booking, locker, now } = step;
    enforce(reopenRefusal(booking, now));
    if (hasEnded(booking) && (await wasUsedByAnother(tx, booking, booking.closedAt))) {
      throw new Refusal('next_renter_in');
    }
    const presence = await clearUnlock(step, proof);
    await callReturnOff(step);
    await logStep(step, 'reopened', presence);
    return { booking, locker };
  });

  await letRenterIn(context, cleared);
  return showBooking(context, { id }, caller);
}
