import { isClosedFor, RENTAL_HOURS } from '@paddlehatch/rules';
import { addHours } from 'date-fns/addHours';

import { findBeach, listAllBeaches } from '../models/beaches.js';
import { listTakenSlotsStartingBefore } from '../models/bookings.js';
import { findLockers, listAllLockers } from '../models/lockers.js';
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
  const wanted = { lockerIds: [...takenByLocker.keys()], before: lockerFreeAt(slot.end) };
  for (const taken of await listTakenSlotsStartingBefore(db, wanted)) {
    takenByLocker.get(taken.lockerId).push(taken);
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

export async function loadMapLockers(db, { lockerIds, now }) {
  return toMapLockers(db, { rows: await findLockers(db, lockerIds), now });
}

/** The map with these lockers and beaches read again. */
export async function updateMap(db, { map, lockerIds, beachIds, now }) {
  const changed = await loadMapLockers(db, { lockerIds, now });
  for (const beachId of beachIds) changed.push(toMapBeach(await findBeach(db, beachId), now));

  const changedById = new Map(changed.map((entry) => [entry.id, entry]));
  const replaced = [...map.beaches, ...map.lockers].filter(({ id }) => changedById.has(id));
  const hasNewOrRetired =
    replaced.length < changed.length || changed.some((entry) => entry.retired);
  if (hasNewOrRetired) return loadMap(db, now);

  const newest = (entry) => changedById.get(entry.id) ?? entry;
  return { asOf: now, beaches: map.beaches.map(newest), lockers: map.lockers.map(newest) };
}
