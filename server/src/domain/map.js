import { isClosedFor, RENTAL_HOURS } from '@paddlehatch/rules';
import { addHours } from 'date-fns/addHours';

import { listAllBeaches } from '../models/beaches.js';
import { listTakenSlotsStartingBefore } from '../models/bookings.js';
import { listAllLockers } from '../models/lockers.js';
import { beachView } from '../views/beach.js';
import { lockerView } from '../views/locker.js';
import { isLockerTaken, lockerFreeAt } from './slots.js';
import { fitsOpeningHours, slotStartingNow } from './timetable.js';

const SHORTEST_RENTAL_HOURS = Math.min(...RENTAL_HOURS);

function shortestSlotFrom(now) {
  return { start: now.getTime(), end: addHours(now, SHORTEST_RENTAL_HOURS).getTime() };
}

export function toMapBeach(row, now) {
  const slot = slotStartingNow({ beach: row, hours: SHORTEST_RENTAL_HOURS, now });
  return {
    ...beachView(row),
    openNow: fitsOpeningHours(row, slot),
    closedNow: isClosedFor(row, slot.times),
  };
}

export async function toMapLockers(db, { rows, now }) {
  const slot = shortestSlotFrom(now);
  const takenByLocker = new Map(rows.map((locker) => [locker.id, []]));
  for (const taken of await listTakenSlotsStartingBefore(db, lockerFreeAt(slot.end))) {
    takenByLocker.get(taken.lockerId)?.push(taken);
  }
  return rows.map((locker) => ({
    ...lockerView(locker),
    ...(locker.retired && { retired: true }),
    booked: isLockerTaken(slot, { locker, taken: takenByLocker.get(locker.id) }),
  }));
}

export async function loadMap(db, now) {
  const lockers = await toMapLockers(db, { rows: await listAllLockers(db), now });
  const beaches = (await listAllBeaches(db)).map((beach) => toMapBeach(beach, now));
  return { asOf: now, beaches, lockers };
}
