// The causes whose being due takes more than one query.
import { FLAG_STALE_AFTER_HOURS, SECOND } from '@paddlehatch/rules';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import {
  listGreenFlagsSetBefore,
  listLapsedFlags,
  listLockersOfflineSince,
  listPhonesSilentSince,
} from '../../models/alertCauses.js';
import { findLastHeartbeat, findLastServiceOutageEnd } from '../../models/outages.js';
import { fitsOpeningHours } from '../timetable.js';

const SILENCE_MINUTES = 5;
// Someone who sits by the locker gets few fixes, and is in no danger.
const SILENCE_NEAR_LOCKER_MINUTES = 20;
const NEAR_LOCKER_M = 100;
const OFFLINE_MINUTES = 5;

export const SHORTEST_OUTAGE_MS = 10 * SECOND;

/** Nobody could reach us while we were down, so silence counts only for this many minutes. */
async function minutesInService(db, now) {
  const isOutageUnrecorded =
    differenceInMilliseconds(now, await findLastHeartbeat(db)) > SHORTEST_OUTAGE_MS;
  if (isOutageUnrecorded) return 0;
  const backAt = await findLastServiceOutageEnd(db);
  return backAt ? differenceInMinutes(now, backAt) : Infinity;
}

export async function findSilentPhones(db, now) {
  const phones = await listPhonesSilentSince(db, subMinutes(now, SILENCE_MINUTES));
  const minutesUp = await minutesInService(db, now);
  return phones.filter(({ since, fix }) => {
    const isNearLocker = !fix || fix.distanceM <= NEAR_LOCKER_M;
    const allowed = isNearLocker ? SILENCE_NEAR_LOCKER_MINUTES : SILENCE_MINUTES;
    return Math.min(differenceInMinutes(now, since), minutesUp) >= allowed;
  });
}

export async function findOfflineLockers(db, now) {
  if ((await minutesInService(db, now)) < OFFLINE_MINUTES) return [];
  return listLockersOfflineSince(db, subMinutes(now, OFFLINE_MINUTES));
}

/** A flag matters only while boards can go out, so nobody is woken for one. */
function onOpenBeaches(causes, now) {
  const thisMoment = { start: now.getTime(), end: now.getTime() + 1 };
  return causes.filter(({ beach }) => fitsOpeningHours(beach, thisMoment));
}

export async function findStaleFlags(db, now) {
  return onOpenBeaches(
    await listGreenFlagsSetBefore(db, subHours(now, FLAG_STALE_AFTER_HOURS)),
    now,
  );
}

export async function findLapsedFlags(db, now) {
  return onOpenBeaches(await listLapsedFlags(db), now);
}
