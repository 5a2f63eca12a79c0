import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { HOUR } from '@paddlehatch/rules';

import { allBeaches } from '../models/beaches.js';
import { lockerByCode, lockersOnMap } from '../models/lockers.js';
import { orNotFound } from '../utils/Refusal.js';
import { fitsOpeningHours, slotStartingNow, TURNAROUND } from '../utils/slots.js';

export function mapBeach(beach, now) {
  return { ...beach, openNow: fitsOpeningHours(beach, slotStartingNow(beach, 1, now)) };
}

/** A locker counts as booked when not even the shortest rental could start now. */
export function mapLockers(db, now, ids) {
  return lockersOnMap(db, { from: now, until: new Date(+now + HOUR + TURNAROUND), ids });
}

async function buildListing(db, now) {
  const lockers = await mapLockers(db, now);
  const beaches = (await allBeaches(db)).map((beach) => mapBeach(beach, now));
  const json = Buffer.from(JSON.stringify({ asOf: now, beaches, lockers }));
  return { json, gzipped: await promisify(gzip)(json) };
}

export function showMap({ db, cache }) {
  return cache.remember('map', (now) => buildListing(db, now));
}

export async function showDoor({ db }, { code }) {
  return orNotFound(await lockerByCode(db, code));
}
