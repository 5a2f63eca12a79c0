// What follows from the things that relays tell us.
// A `relay` is `{lockerId, secretHash, connectionId}`.
import { raiseAlertAbout } from '../domain/alerts/raising.js';
import { recordLockerEvent } from '../domain/events.js';
import { doubtUnwatchedUnlocks, recordDoorState } from '../domain/locker/door.js';
import { hashRelaySecret } from '../domain/locker/setup.js';
import { withLocker } from '../domain/locker/withLocker.js';
import {
  findLockerBySecret,
  markRelayConnected,
  markRelayDisconnected,
} from '../models/lockerRelays.js';
import { queueLockerClosedMails } from '../models/mails.js';
import { publishMessage } from '../models/messages.js';
import { insertOutage } from '../models/outages.js';
import { Refusal } from '../utils/Refusal.js';

export async function identifyRelay({ db }, secret) {
  const secretHash = hashRelaySecret(secret);
  const locker = await findLockerBySecret(db, secretHash);
  if (!locker) throw new Refusal('signed_out');
  return { lockerId: locker.id, secretHash };
}

export function handleRelaySettings(context, relay, unsafeSettings) {
  return withLocker(context, relay, async (scope) => {
    const { tx, locker, now } = scope;
    const isCurrent = await markRelayConnected(tx, { ...relay, unsafeSettings, now });
    if (!isCurrent) throw new Refusal('signed_out');
    await recordLockerEvent(scope, 'online');
    if (locker.lastSeenAt && locker.connectionId !== relay.connectionId) {
      await takeOverFromLastConnection(scope);
    }

    const hasBecomeUnsafe = unsafeSettings.length > 0 && locker.unsafeSettings.length === 0;
    if (!hasBecomeUnsafe) return;
    await raiseAlertAbout(scope, {
      kind: 'unsafe_relay',
      dedupeKey: `${locker.id} ${now.getTime()}`,
    });
    if (locker.inService) await queueLockerClosedMails(tx, { lockerId: locker.id, now });
  });
}

async function takeOverFromLastConnection({ tx, locker, now }) {
  const { id: lockerId, lastSeenAt, connectionId } = locker;
  if (connectionId) await publishMessage(tx, 'disowned', { connectionId });
  await doubtUnwatchedUnlocks(tx, { lockerId, watchedUntil: lastSeenAt });
  if (!locker.onlineSince) {
    await insertOutage(tx, { lockerId, startedAt: lastSeenAt, endedAt: now });
  }
}

export function handleDoorState(context, relay, state) {
  return withLocker(context, relay, async (scope) => {
    if (scope.locker.connectionId !== relay.connectionId) throw new Refusal('signed_out');
    await recordDoorState(scope, state);
  });
}

export function handleRelayGone(context, relay) {
  return withLocker(context, relay, async (scope) => {
    const { tx, now } = scope;
    if (!(await markRelayDisconnected(tx, { ...relay, now }))) return;
    await doubtUnwatchedUnlocks(tx, { lockerId: relay.lockerId, watchedUntil: now });
    await recordLockerEvent(scope, 'offline');
  });
}
