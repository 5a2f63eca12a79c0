// Whether a slot can be had. `taken` is always a list of open bookings, as `listTakenSlots` gives.
import {
  closureRefusal,
  isClosedFor,
  lockerClosedRefusal,
  MINUTE,
  rentNowRefusal,
} from '@paddlehatch/rules';
import { addMilliseconds } from 'date-fns/addMilliseconds';

import { findLockerOnOffer } from '../models/lockers.js';
import { orNotFound } from '../utils/Refusal.js';
import { beachView } from '../views/beach.js';
import { lockerView } from '../views/locker.js';
import { closingTime, closureStart, fitsOpeningHours } from './timetable.js';

// The gap that is kept between two renters of one locker.
const TURNAROUND_MS = 15 * MINUTE;

export function lockerFreeAt(endAt) {
  return addMilliseconds(endAt, TURNAROUND_MS);
}

function overlaps(slot, other, gapMs) {
  // Counted back from when its locker is free, which includes added time that is only held.
  const otherEnd = other.freeAt.getTime() - TURNAROUND_MS;
  return slot.start < otherEnd + gapMs && other.startAt.getTime() < slot.end + gapMs;
}

export function isLockerTaken(slot, { locker, taken }) {
  return taken.some(
    (other) => other.lockerId === locker.id && overlaps(slot, other, TURNAROUND_MS),
  );
}

export function isRenterBusy(slot, { userId, taken }) {
  return taken.some((other) => other.userId === userId && overlaps(slot, other, 0));
}

/** The latest end, in milliseconds, that a slot from `start` could have for this renter here. */
export function freeUntil(start, { beach, locker, userId, taken }) {
  const limits = [closingTime(beach, start), closureStart(beach, start)];
  for (const other of taken.filter(({ startAt }) => startAt.getTime() >= start)) {
    if (other.lockerId === locker.id) limits.push(other.startAt.getTime() - TURNAROUND_MS);
    if (other.userId === userId) limits.push(other.startAt.getTime());
  }
  return Math.min(...limits);
}

/** What `slotRefusal` needs to know of a locker and a renter. */
export async function loadOffer(db, { lockerId, userId }) {
  const { locker, beach, boardOut, taken } = orNotFound(
    await findLockerOnOffer(db, { lockerId, userId }),
  );
  return { locker: lockerView({ ...locker, boardOut }), beach: beachView(beach), userId, taken };
}

/** For a slot of the timetable, or for one that starts now. Listing and booking both ask this. */
export function slotRefusal(slot, offer) {
  const { beach, locker } = offer;
  const closed = lockerClosedRefusal(locker);
  if (closed) return closed;
  if (isClosedFor(beach, slot.times)) return closureRefusal(beach);
  if (isRenterBusy(slot, offer)) return { code: 'own_overlap' };
  if (isLockerTaken(slot, offer)) {
    return { code: 'slot_taken', values: slot.isNow ? { cause: 'now' } : {} };
  }
  if (!slot.isNow) return null;
  return rentNowRefusal(
    { beach: { ...beach, openNow: fitsOpeningHours(beach, slot) }, locker },
    slot.start,
  );
}

/** Those of one day's slots that can be had. Only that day's bookings are held against them. */
export function freeSlotsOfDay(slots, offer) {
  const day = { start: slots[0]?.start, end: slots.at(-1)?.end };
  const offerOfDay = {
    ...offer,
    taken: offer.taken.filter((other) => overlaps(day, other, TURNAROUND_MS)),
  };
  return slots.filter((slot) => !slotRefusal(slot, offerOfDay));
}
