// Whom each movement of a door belongs to.
import { hasEnded, MINUTE } from '@paddlehatch/rules';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import { findActiveBookingId } from '../../models/bookingLists.js';
import { updateDoor } from '../../models/lockerRelays.js';
import {
  findNewestUnlock,
  markUnlockOpened,
  markUnlocksInDoubt,
  markUnlocksShut,
} from '../../models/unlocks.js';
import { raiseUnlessOpen } from '../alerts/raising.js';
import { followOpening, followShutting } from '../booking/followingDoor.js';
import { addBookingToScope } from '../booking/withBooking.js';
import { recordBookingEvent, recordLockerEvent } from '../events.js';
import { withdrawFaultyLocker } from './service.js';

const UNLOCK_EXPLAINS_OPENING_MS = MINUTE;

/** `doorClosed` is null when the relay cannot tell. `isFirstState` is the first since it connected. */
export async function recordDoorState(scope, { doorClosed, isFirstState }) {
  const { tx, locker, now } = scope;
  if (locker.doorClosed === doorClosed) return;
  await updateDoor(tx, { lockerId: locker.id, doorClosed, now });

  // A new locker's first state is no movement.
  if (!locker.doorMovedAt) return;
  if (doorClosed === null) {
    await doubtUnwatchedUnlocks(tx, { lockerId: locker.id, watchedUntil: now });
  } else if (doorClosed) await handleShutting(scope);
  else await handleOpening(scope, { isFirstState });
}

/** The relay has stopped watching, so a recent unlock may yet open the door unseen. */
export function doubtUnwatchedUnlocks(db, { lockerId, watchedUntil }) {
  const sentSince = subMilliseconds(watchedUntil, UNLOCK_EXPLAINS_OPENING_MS);
  return markUnlocksInDoubt(db, { lockerId, sentSince });
}

function explainsOpening(unlock, { now, isFirstState }) {
  if (!unlock) return false;
  if (differenceInMilliseconds(now, unlock.sentAt) < UNLOCK_EXPLAINS_OPENING_MS) return true;
  return isFirstState && unlock.purpose === 'return' && !unlock.openedAt;
}

async function handleOpening(scope, { isFirstState }) {
  const { tx, locker, now } = scope;
  const unlock = await findNewestUnlock(tx, locker.id);
  // The contact was unknown for a while, and the door is still open.
  if (unlock?.openedAt && !unlock.shutAt) return;

  if (!explainsOpening(unlock, { now, isFirstState })) {
    await recordOthersOpening(scope);
    await alertToUnaskedOpening(scope);
  } else if (unlock.bookingId) {
    await handleRentersOpening(scope, unlock);
  } else {
    await markUnlockOpened(tx, { unlockId: unlock.id, now });
    await recordOthersOpening(scope);
  }
}

async function handleRentersOpening(lockerScope, unlock) {
  const scope = await addBookingToScope(lockerScope, unlock.bookingId);
  const { booking, locker } = scope;
  const hasGivenUp = booking.lockerId !== locker.id || (hasEnded(booking) && !booking.doorOpenedAt);
  if (!hasGivenUp) {
    await followOpening(scope, unlock);
    return;
  }
  await recordOthersOpening(lockerScope);
  await alertToUnaskedOpening(scope);
  await withdrawFaultyLocker(scope);
}

function alertToUnaskedOpening(scope) {
  return raiseUnlessOpen(scope, { kind: 'door_opened_unasked' });
}

/** It changes no booking, but whoever is renting the locker may have been standing there. */
async function recordOthersOpening(lockerScope) {
  const rental = await recordMovement(lockerScope, 'door_opened');
  if (rental?.phase === 'opening') {
    await markUnlocksInDoubt(lockerScope.tx, {
      lockerId: rental.lockerId,
      sentSince: rental.unlock.sentAt,
    });
  }
}

async function handleShutting(lockerScope) {
  const { tx, locker, now } = lockerScope;
  const unlocks = await markUnlocksShut(tx, { lockerId: locker.id, now });
  const bookingIds = new Set(unlocks.map((unlock) => unlock.bookingId).filter(Boolean));

  for (const bookingId of bookingIds) {
    const scope = await addBookingToScope(lockerScope, bookingId);
    if (scope.booking.lockerId === locker.id) await followShutting(scope);
    else await recordLockerEvent(lockerScope, 'door_closed');
  }
  if (bookingIds.size === 0 && locker.doorClosed === false) {
    await recordMovement(lockerScope, 'door_closed');
  }
}

/** Records it on the locker's rental if there is one, so that its phone hears. Returns that rental. */
async function recordMovement(lockerScope, kind) {
  const bookingId = await findActiveBookingId(lockerScope.tx, lockerScope.locker.id);
  if (!bookingId) {
    await recordLockerEvent(lockerScope, kind);
    return null;
  }
  const scope = await addBookingToScope(lockerScope, bookingId);
  await recordBookingEvent(scope, kind);
  return scope.booking;
}
