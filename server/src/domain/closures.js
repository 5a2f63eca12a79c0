import { calendarDateOf, isClosedFor } from '@paddlehatch/rules';

import { lockBeach, updateClosure } from '../models/beaches.js';
import { listUnstartedSlots } from '../models/bookings.js';
import { lockLockersOfBeach } from '../models/lockerLocks.js';
import { beachTime } from '../utils/beachTime.js';
import { InputRefusal, orNotFound, Refusal } from '../utils/Refusal.js';
import { cancelByOperator } from './booking/byOperator.js';
import { releaseHold } from './booking/lifecycle.js';
import { addBookingToScope } from './booking/withBooking.js';
import { recordAndPublish } from './events.js';

export function isClosedToday({ closure, timeZone }, now) {
  if (!closure) return false;
  const today = calendarDateOf(beachTime(now, timeZone));
  return closure.from <= today && today <= closure.until;
}

/** Refuses, with their number, if more bookings would be cancelled than the operator has confirmed. */
export async function closeBeach(tx, { beachId, closure, confirmedCount, actorId, now }) {
  const { timeZone } = orNotFound(await lockBeach(tx, beachId));
  if (closure.until < calendarDateOf(beachTime(now, timeZone))) {
    throw new InputRefusal('date_past', { field: 'until' });
  }

  const lockers = await lockLockersOfBeach(tx, beachId);
  const slots = await listUnstartedSlots(
    tx,
    lockers.map((locker) => locker.id),
  );
  const lost = slots.filter(({ startAt, endAt }) =>
    isClosedFor(
      { closure },
      { startAt: beachTime(startAt, timeZone), endAt: beachTime(endAt, timeZone) },
    ),
  );
  const bookings = lost.filter((slot) => slot.state === 'reserved').length;
  if (bookings > confirmedCount) throw new Refusal('closure_unconfirmed', { bookings });

  for (const { id: bookingId, lockerId, state } of lost) {
    if (state === 'held') {
      await releaseHold(tx, { bookingId, lockerId });
    } else {
      const locker = lockers.find(({ id }) => id === lockerId);
      await cancelByOperator(
        await addBookingToScope({ tx, locker, actorId, now }, bookingId),
        closure.reason,
      );
    }
  }

  await updateClosure(tx, { beachId, closure });
  await recordAndPublish(tx, {
    kind: 'closed',
    details: { note: closure.reason },
    beachId,
    actorId,
    now,
  });
}

export async function reopenBeach(tx, { beachId, actorId, now }) {
  const { closure } = orNotFound(await lockBeach(tx, beachId));
  if (!closure) return;
  await updateClosure(tx, { beachId, closure: null });
  await recordAndPublish(tx, { kind: 'closure_lifted', beachId, actorId, now });
}
