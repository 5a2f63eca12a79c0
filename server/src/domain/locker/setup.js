import { createHash, randomBytes, randomInt } from 'node:crypto';

import { LOCKER_CODE_ALPHABET, LOCKER_CODE_LENGTH, metresBetween } from '@paddlehatch/rules';

import { findBeach } from '../../models/beaches.js';
import { updateRelaySecret } from '../../models/lockerRelays.js';
import { insertLocker, updateLocker } from '../../models/lockers.js';
import { publishMessage } from '../../models/messages.js';
import { InputRefusal, orNotFound } from '../../utils/Refusal.js';
import { recordLockerEvent } from '../events.js';

// Catches swapped or mistyped coordinates, which would keep every renter "too far" to open.
const MAX_FROM_BEACH_M = 50_000;

async function requireNearBeach(tx, { beachId, site }) {
  const distanceM = metresBetween(orNotFound(await findBeach(tx, beachId)), site);
  if (distanceM > MAX_FROM_BEACH_M) {
    throw new InputRefusal('locker_far_from_beach', { field: 'lat', distanceM });
  }
}

function newLockerCode() {
  const letter = () => LOCKER_CODE_ALPHABET[randomInt(LOCKER_CODE_ALPHABET.length)];
  return Array.from({ length: LOCKER_CODE_LENGTH }, letter).join('');
}

/** Not keyed, so that a new TOKEN_SECRET does not cut off every locker. */
export function hashRelaySecret(secret) {
  return createHash('sha256').update(secret).digest('hex');
}

/** Only the hash is stored, so the address can be shown just this once. */
export function newRelayAddress(publicUrl) {
  const secret = randomBytes(24).toString('base64url');
  const relayUrl = `${publicUrl.replace(/^http/, 'ws')}/relay/${secret}`;
  return { relayUrl, secretHash: hashRelaySecret(secret) };
}

/** Returns the new locker's id. */
export async function createLocker(tx, { site, secretHash, actorId, now }) {
  await requireNearBeach(tx, { beachId: site.beachId, site });

  let locker;
  while (!locker) locker = await insertLocker(tx, { ...site, secretHash, code: newLockerCode() });
  await recordLockerEvent({ tx, locker, now, actorId }, 'added');
  return locker.id;
}

export async function changeLocker(scope, site) {
  await requireNearBeach(scope.tx, { beachId: scope.locker.beachId, site });
  await updateLocker(scope.tx, { ...scope.locker, ...site });
  await recordLockerEvent(scope, 'edited');
}

export async function changeRelaySecret(scope, secretHash) {
  const { tx, locker } = scope;
  await updateRelaySecret(tx, { lockerId: locker.id, secretHash });
  await publishMessage(tx, 'disowned', { connectionId: locker.connectionId });
  await recordLockerEvent(scope, 'relay_replaced');
}
