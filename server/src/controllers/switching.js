import { isLockerAtFault, lockerRefusal } from '@paddlehatch/rules';

import { moveToLocker } from '../models/bookings.js';
import { unbookedLockers } from '../models/lockers.js';
import { publish } from '../models/notices.js';
import { lockUser } from '../models/users.js';
import { Refusal } from '../utils/Refusal.js';
import { TURNAROUND } from '../utils/slots.js';
import { lockBooking, logStep, showBooking } from './bookings.js';
import { withdrawIfOpenedUnseen } from './lockerService.js';

async function lockersFreeFor(db, booking, now) {
  const lockers = await unbookedLockers(db, {
    beachId: booking.beach.id,
    from: booking.startAt,
    until: new Date(Date.parse(booking.endAt) + TURNAROUND),
  });
  return lockers.filter((locker) => locker.online && !lockerRefusal({ ...booking, locker }, now));
}

export async function listAlternatives(context, { id }, caller) {
  const booking = await showBooking(context, { id }, caller);
  return { lockers: await lockersFreeFor(context.db, booking, context.clock.now()) };
}

export async function switchLocker(context, { id, lockerId }, caller) {
  await showBooking(context, { id }, caller);

  await context.db.transaction(async (tx) => {
    // Deleting the account locks the renter's lockers, so they must not change meanwhile.
    await lockUser(tx, caller.id);
    const { booking } = await lockBooking(tx, id, lockerId);
    if (booking.lockerId === lockerId) return;

    const now = context.clock.now();
    if (!isLockerAtFault(booking, now)) throw new Refusal('cannot_switch');
    const free = await lockersFreeFor(tx, booking, now);
    const target = free.find((locker) => locker.id === lockerId);
    if (!target) throw new Refusal('slot_taken');

    await moveToLocker(tx, id, lockerId, booking.mayHaveReachedKit, now);
    await withdrawIfOpenedUnseen({ tx, booking, now });
    await logStep({ tx, booking, now, actorId: caller.id }, 'switched', { locker: target.name });
    await publish(tx, 'changed', { lockerId });
  });
  return showBooking(context, { id }, caller);
}
