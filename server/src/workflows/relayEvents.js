// What follows from the things that relays tell us.
// A `relay` is `{lockerId, secretHash, connectionId}`.
import { raiseAlertAbout } from '../domain/alerts/raising.js';
import { endBooking } from '../domain/booking/ending.js';
import { startRental } from '../domain/booking/opening.js';
import { lockBooking } from '../domain/booking/withBooking.js';
import { recordAndPublish, recordBookingEvent, recordLockerEvent } from '../domain/events.js';
import { hashRelaySecret } from '../domain/locker/setup.js';
import { withLocker } from '../domain/locker/withLocker.js';
import { findBookingIdAtDoor } from '../models/bookingLists.js';
import {
  findLockerBySecret,
  markRelayConnected,
  markRelayDisconnected,
  updateDoor,
} from '../models/lockerRelays.js';
import { queueLockerClosedMails } from '../models/mails.js';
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

    const hasBecomeUnsafe = unsafeSettings.length > 0 && locker.unsafeSettings.length === 0;
    if (!hasBecomeUnsafe) return;
    await raiseAlertAbout(scope, {
      kind: 'unsafe_relay',
      dedupeKey: `${locker.id} ${now.getTime()}`,
    });
    if (locker.inService) await queueLockerClosedMails(tx, { lockerId: locker.id, now });
  });
}

/** `doorClosed` is null when the relay cannot tell. */
export function handleDoorState(context, relay, doorClosed) {
  return withLocker(context, relay, async (lockerScope) => {
    const { tx, locker, now } = lockerScope;
    if (locker.connectionId !== relay.connectionId) throw new Refusal('signed_out');
    if (locker.doorClosed === doorClosed) return;

    await updateDoor(tx, { lockerId: locker.id, doorClosed, now });
    const hasOpened = doorClosed === false;
    const hasClosed = doorClosed === true && locker.doorClosed === false;
    if (!hasOpened && !hasClosed) return;

    const kind = hasOpened ? 'door_opened' : 'door_closed';
    const bookingId = await findBookingIdAtDoor(tx, locker.id);
    if (!bookingId) return recordLockerEvent(lockerScope, kind);

    const scope = await lockBooking(tx, { bookingId, clock: context.clock });
    await recordBookingEvent(scope, kind);
    await startRental(scope, { doorSeenOpen: true });
    if (hasClosed && scope.booking.returning) await endBooking(scope, 'returned');
  });
}

export async function handleRelayGone({ db, clock }, relay) {
  const now = clock.now();
  const wasCurrent = await markRelayDisconnected(db, { ...relay, now });
  if (wasCurrent) await recordAndPublish(db, { kind: 'offline', lockerId: relay.lockerId, now });
}
