import {
  hasJustFailed,
  isAtOrAfter,
  isStuckDoorInDoubt,
  lockerRefusal,
  metresBetween,
  RANGE_AT_LOCKER,
  switchRefusal,
} from '@paddlehatch/rules';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { max } from 'date-fns/max';

import { markTurnedAway } from '../../models/bookingMarks.js';
import { listTakenSlots } from '../../models/bookings.js';
import { deleteItemChecks } from '../../models/itemChecks.js';
import { listLockersOnBeach } from '../../models/lockers.js';
import { publishMessage } from '../../models/messages.js';
import { markUnlocksInDoubt } from '../../models/unlocks.js';
import { lockUser } from '../../models/users.js';
import { resetWatch } from '../../models/watches.js';
import { beachTime } from '../../utils/beachTime.js';
import { Refusal, requireOwner, throwIfRefused } from '../../utils/Refusal.js';
import { lockerView } from '../../views/locker.js';
import { recordBookingEvent } from '../events.js';
import { withdrawFaultyLocker } from '../locker/service.js';
import { fileDoorFault } from '../reports.js';
import { freeUntil, isLockerTaken } from '../slots.js';
import { leaveLocker } from './ending.js';
import { moveToLocker } from './lifecycle.js';
import { lockBooking } from './withBooking.js';

/** The lockers on the same beach that could serve instead, nearest first, each with its new slot. */
export async function findAlternatives(db, { booking, now }) {
  const { beach, userId } = booking;
  const lockers = (await listLockersOnBeach(db, beach.id)).map(lockerView);
  const open = await listTakenSlots(db, { lockerIds: lockers.map((locker) => locker.id), userId });
  const taken = open.filter(({ id }) => id !== booking.id);

  // After the start the slot moves to now. It never ends earlier than it would have.
  const rest = { start: max([booking.startAt, now]).getTime(), end: Date.parse(booking.endAt) };
  const fullEnd = rest.start + differenceInMilliseconds(booking.endAt, booking.startAt);

  return lockers
    .filter(
      (locker) => locker.id !== booking.lockerId && locker.online && !hasJustFailed(locker, now),
    )
    .filter(
      (locker) =>
        !lockerRefusal({ ...booking, locker }, now) && !isLockerTaken(rest, { locker, taken }),
    )
    .map((locker) => {
      const latestEnd = freeUntil(rest.start, { beach, locker, userId, taken });
      const end = Math.max(rest.end, Math.min(fullEnd, latestEnd));
      return {
        ...locker,
        distanceM: Math.round(metresBetween(booking.locker, locker)),
        startAt: beachTime(rest.start, beach.timeZone),
        endAt: beachTime(end, beach.timeZone),
      };
    })
    .sort((one, other) => one.distanceM - other.distanceM);
}

export async function switchToLocker(tx, { bookingId, userId, lockerId, clock }) {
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

  throwIfRefused(switchRefusal(booking, now));
  const alternatives = await findAlternatives(tx, { booking, now });
  const target = alternatives.find((locker) => locker.id === lockerId);
  if (!target) throw new Refusal('slot_taken');

  await moveToLocker(scope, { lockerId, startAt: target.startAt, endAt: target.endAt });
  if (isAtOrAfter(now, booking.startAt)) {
    await markTurnedAway(tx, { bookingId, lockerFailed: false });
  }
  if (booking.state === 'active') await giveUpRental(scope);
  await leaveLocker(scope);
  await recordBookingEvent(scope, 'switched', { locker: target.name });
  await publishMessage(tx, 'changed', { lockerId });
}

async function giveUpRental(scope) {
  const { tx, booking, locker, now } = scope;
  await deleteItemChecks(tx, booking.id);
  await resetWatch(tx, { bookingId: booking.id, range: RANGE_AT_LOCKER, now });
  await withdrawFaultyLocker(scope);
  // A kit report has raised its own alert.
  if (!booking.doorOpenedAt) await fileDoorFault(scope, 'door_stuck');
  if (isStuckDoorInDoubt(booking, now)) {
    await markUnlocksInDoubt(tx, { lockerId: locker.id, sentSince: booking.unlock.sentAt });
  }
}
