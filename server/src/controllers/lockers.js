import { randomBytes, randomInt } from 'node:crypto';

import { LOCKER_CODE_ALPHABET, LOCKER_CODE_LENGTH, metresBetween } from '@paddlehatch/rules';

import { beachById } from '../models/beaches.js';
import { openRentalsAt } from '../models/bookingViews.js';
import { eventsOfLocker, logEvent } from '../models/events.js';
import { saveRelaySecret } from '../models/lockerRelays.js';
import {
  insertLocker,
  lockerById,
  lockLocker,
  pageOfLockers,
  saveLocker,
} from '../models/lockers.js';
import { publish } from '../models/notices.js';
import { paged } from '../utils/paging.js';
import { InputRefusal, orNotFound } from '../utils/Refusal.js';
import { reinstateLocker, withdrawLocker } from './lockerService.js';
import { hashRelaySecret } from './relayReports.js';
import { enforceOnline, releaseLock } from './unlocking.js';

// Catches swapped or mistyped coordinates, which would keep every renter "too far" to open.
const MAX_FROM_BEACH_M = 50_000;

export async function listLockers({ db }, query) {
  return paged('lockers', await pageOfLockers(db, query), query.page);
}

export async function inspectLocker({ db }, { id }) {
  const locker = orNotFound(await lockerById(db, id));
  const events = await eventsOfLocker(db, id, locker.beach.timeZone);
  return { ...locker, rentals: await openRentalsAt(db, id), events };
}

function enforceOnBeach(beach, site) {
  const distanceM = metresBetween(beach, site);
  if (distanceM > MAX_FROM_BEACH_M) {
    throw new InputRefusal('locker_far_from_beach', { field: 'lat', distanceM });
  }
}

function newLockerCode() {
  const letter = () => LOCKER_CODE_ALPHABET[randomInt(LOCKER_CODE_ALPHABET.length)];
  return Array.from({ length: LOCKER_CODE_LENGTH }, letter).join('');
}

/** Only the hash is stored, so the address can be shown just this once. */
function newRelayAddress(publicUrl) {
  const secret = randomBytes(24).toString('base64url');
  const relayUrl = `${publicUrl.replace(/^http/, 'ws')}/relay/${secret}`;
  return { relayUrl, secretHash: hashRelaySecret(secret) };
}

export function addLocker({ db, clock, publicUrl }, site, caller) {
  return db.transaction(async (tx) => {
    enforceOnBeach(orNotFound(await beachById(tx, site.beachId)), site);
    const { relayUrl, secretHash } = newRelayAddress(publicUrl);

    let added;
    while (!added) added = await insertLocker(tx, { ...site, secretHash, code: newLockerCode() });
    const lockerId = added.id;
    await logEvent(tx, { kind: 'added', lockerId, actorId: caller.id, now: clock.now() });
    return { ...(await lockerById(tx, lockerId)), relayUrl };
  });
}

/** Runs `work(tx, locker, action)` under the locker's lock. `action` is what the log needs. */
function operateLocker({ db, clock }, id, caller, work) {
  return db.transaction(async (tx) => {
    const locker = orNotFound(await lockLocker(tx, id));
    await work(tx, locker, { lockerId: id, actorId: caller.id, now: clock.now() });
    return locker;
  });
}

export async function editLocker(context, site, caller) {
  await operateLocker(context, site.id, caller, async (tx, locker, action) => {
    enforceOnBeach(await beachById(tx, locker.beachId), site);
    await saveLocker(tx, site);
    await logEvent(tx, { kind: 'edited', ...action });
  });
  return lockerById(context.db, site.id);
}

export async function setLockerService(context, { id, outOfService }, caller) {
  const change = outOfService ? withdrawLocker : reinstateLocker;
  await operateLocker(context, id, caller, (tx, _locker, action) => change(tx, action));
  return lockerById(context.db, id);
}

export async function replaceRelayAddress(context, { id }, caller) {
  const { relayUrl, secretHash } = newRelayAddress(context.publicUrl);
  await operateLocker(context, id, caller, async (tx, { connectionId }, action) => {
    await saveRelaySecret(tx, id, secretHash);
    await publish(tx, 'disowned', { connectionId });
    await logEvent(tx, { kind: 'relay_replaced', ...action });
  });
  return { relayUrl };
}

export async function openRemotely(context, { id }, caller) {
  const locker = await operateLocker(context, id, caller, (tx, locked, action) => {
    enforceOnline(locked);
    return logEvent(tx, { kind: 'opened_remotely', ...action });
  });
  await releaseLock(context, locker);
}
