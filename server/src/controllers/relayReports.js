// What follows from the things that relays tell us.
import { createHash } from 'node:crypto';

import { SECOND } from '@paddlehatch/rules';

import { bookingAtDoor } from '../models/bookingViews.js';
import { logEvent } from '../models/events.js';
import {
  clearConnection,
  lockerOfSecret,
  markSeen,
  markSilentOffline,
  saveConnection,
  saveDoor,
} from '../models/lockerRelays.js';
import { lockLocker } from '../models/lockers.js';
import { queueLockerClosedMails } from '../models/mails.js';
import { Refusal } from '../utils/Refusal.js';
import { raiseAlert } from './alerts.js';
import { activateBooking, endBooking } from './transitions.js';

const OFFLINE_AFTER = 90 * SECOND;

/** Not keyed, so that a new TOKEN_SECRET does not cut off every locker. */
export function hashRelaySecret(secret) {
  return createHash('sha256').update(secret).digest('hex');
}

export async function identifyRelay({ db }, secret) {
  const secretHash = hashRelaySecret(secret);
  const locker = await lockerOfSecret(db, secretHash);
  if (!locker) throw new Refusal('signed_out');
  return { lockerId: locker.id, secretHash };
}

export function recordSettings({ db, clock }, relay, unsafeSettings) {
  const { lockerId } = relay;
  return db.transaction(async (tx) => {
    const locker = await lockLocker(tx, lockerId);
    const now = clock.now();
    const isCurrent = await saveConnection(tx, { ...relay, unsafeSettings, now });
    if (!isCurrent) throw new Refusal('signed_out');
    await logEvent(tx, { kind: 'online', lockerId, now });

    if (unsafeSettings.length > 0 && locker.unsafeSettings.length === 0) {
      const alert = { kind: 'unsafe_relay', occasion: `${lockerId} ${+now}` };
      await raiseAlert(tx, { ...alert, beachId: locker.beachId, lockerId }, now);
      if (locker.inService) await queueLockerClosedMails(tx, lockerId, now);
    }
  });
}

/** `doorClosed` is null when the relay cannot tell. */
export function recordDoor({ db, clock }, { lockerId, connectionId }, doorClosed) {
  return db.transaction(async (tx) => {
    const locker = await lockLocker(tx, lockerId);
    if (locker.connectionId !== connectionId) throw new Refusal('signed_out');
    if (locker.doorClosed === doorClosed) return;

    const now = clock.now();
    const hasOpened = doorClosed === false;
    const hasClosed = doorClosed === true && locker.doorClosed === false;
    await saveDoor(tx, lockerId, doorClosed, now);
    if (!hasOpened && !hasClosed) return;

    const booking = await bookingAtDoor(tx, lockerId);
    await logEvent(tx, { kind: hasOpened ? 'door_opened' : 'door_closed', lockerId, booking, now });
    if (!booking) return;

    const step = { tx, booking, locker, now };
    await activateBooking(step, { doorSeenOpen: true });
    if (hasClosed && booking.returning) {
      await endBooking(step, { state: 'returned', reason: 'returned' });
    }
  });
}

export async function recordRelayGone({ db, clock }, relay) {
  const now = clock.now();
  if (await clearConnection(db, { ...relay, now })) {
    await logEvent(db, { kind: 'offline', lockerId: relay.lockerId, now });
  }
}

/** Vouches for this process's relays, and gives up on those of a process that has died. */
export async function trackRelays({ db, clock, relays }) {
  const now = clock.now();
  for (const { id, wasOffline } of await markSeen(db, relays.connectionIds(), now)) {
    if (wasOffline) await logEvent(db, { kind: 'online', lockerId: id, now });
  }
  for (const { id } of await markSilentOffline(db, new Date(now - OFFLINE_AFTER))) {
    await logEvent(db, { kind: 'offline', lockerId: id, now });
  }
}
