import { createHash, randomBytes, randomInt } from 'node:crypto';

import { LOCKER_CODE_ALPHABET, LOCKER_CODE_LENGTH, metresBetween } from '@paddlehatch/rules';

import { markAlertsOfLockerCleared } from '../../models/alerts.js';
import { findBeach } from '../../models/beaches.js';
import { listTakenSlots } from '../../models/bookings.js';
import { updateRelaySecret } from '../../models/lockerRelays.js';
import {
  findLockerByRequest,
  insertLocker,
  markLockerRetired,
  updateLocker,
} from '../../models/lockers.js';
import { publishMessage } from '../../models/messages.js';
import { InputRefusal, orNotFound, Refusal } from '../../utils/Refusal.js';
import { MAX_LOCKER_FROM_BEACH_M, requireCurrentVersion } from '../editing.js';
import { recordLockerEvent } from '../events.js';

async function requireNearBeach(tx, { beachId, site }) {
  const distanceM = metresBetween(orNotFound(await findBeach(tx, beachId)), site);
  if (distanceM > MAX_LOCKER_FROM_BEACH_M) {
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
export function relayAddress(publicUrl, secret = randomBytes(24).toString('base64url')) {
  const relayUrl = `${publicUrl.replace(/^http/, 'ws')}/relay/${secret}`;
  return { relayUrl, secretHash: hashRelaySecret(secret) };
}

/** Returns the new locker's id. Whatever is sent again under its request id replaces it. */
export async function createLocker(tx, { site, secretHash, actorId, now }) {
  await requireNearBeach(tx, { beachId: site.beachId, site });

  // It goes round again if the code is taken.
  while (true) {
    const added = await insertLocker(tx, { ...site, secretHash, code: newLockerCode() });
    if (added) {
      await recordLockerEvent({ tx, locker: added, now, actorId }, 'added');
      return added.id;
    }
    const earlier = await findLockerByRequest(tx, site.requestId);
    if (earlier) {
      await changeLocker({ tx, locker: earlier, now, actorId }, site);
      return earlier.id;
    }
  }
}

export async function retireLocker(scope) {
  const { tx, locker, now } = scope;
  if (locker.retired) return;
  const taken = await listTakenSlots(tx, { lockerIds: [locker.id] });
  if (taken.length > 0) throw new Refusal('locker_has_bookings');

  await markLockerRetired(tx, locker.id);
  await markAlertsOfLockerCleared(tx, { lockerId: locker.id, now });
  await publishMessage(tx, 'disowned', { connectionId: locker.connectionId });
  await recordLockerEvent(scope, 'retired');
}

export async function changeLocker(scope, site) {
  requireCurrentVersion(scope.locker, site);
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
