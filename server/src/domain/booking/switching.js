import { isLockerAtFault, lockerRefusal } from '@paddlehatch/rules';

import { markSwitched } from '../../models/bookingMarks.js';
import { listTakenSlots } from '../../models/bookings.js';
import { listLockersOnBeach } from '../../models/lockers.js';
import { publishMessage } from '../../models/messages.js';
import { lockUser } from '../../models/users.js';
import { Refusal, requireOwner } from '../../utils/Refusal.js';
import { lockerView } from '../../views/locker.js';
import { recordBookingEvent } from '../events.js';
import { isLockerTaken } from '../slots.js';
import { withdrawIfOpenedUnseen } from './ending.js';
import { lockBooking } from './withBooking.js';

/** The lockers on the same beach that could serve this booking instead. */
export async function findAlternatives(db, { booking, now }) {
  const lockers = (await listLockersOnBeach(db, booking.beach.id)).map(lockerView);
  const taken = await listTakenSlots(db, { lockerIds: lockers.map((locker) => locker.id) });
  const slot = { start: Date.parse(booking.startAt), end: Date.parse(booking.endAt) };

  return lockers.filter(
    (locker) =>
      locker.online &&
      !isLockerTaken(slot, { locker, taken }) &&
      !lockerRefusal({ ...booking, locker }, now),
  );
}

export async function moveToAnotherLocker(tx, { bookingId, userId, lockerId, clock }) {
  // Deleting the account locks the renter's lockers, so they must not change meanwhile.
  await lockUser(tx, userId);
  const scope = await lockBooking(tx, {
    bookingId,
    otherLockerId: lockerId,
    actorId: userId,
    clock,
  });
  const { booking, now } = scope;
  requireOwner(booking, userId);
  if (booking.lockerId === lockerId) return;

  if (!isLockerAtFault(booking, now)) throw new Refusal('cannot_switch');
  const alternatives = await findAlternatives(tx, { booking, now });
  const target = alternatives.find((locker) => locker.id === lockerId);
  if (!target) throw new Refusal('slot_taken');

  await markSwitched(tx, {
    bookingId,
    lockerId,
    leftDoorUnwatched: booking.mayHaveReachedKit,
    now,
  });
  await withdrawIfOpenedUnseen(scope);
  await recordBookingEvent(scope, 'switched', { locker: target.name });
  await publishMessage(tx, 'changed', { lockerId });
}
