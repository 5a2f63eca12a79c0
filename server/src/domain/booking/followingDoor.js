// How the lock's answer and the door's movements carry a booking on.
import { markUnlockAnswered, markUnlockOpened } from '../../models/unlocks.js';
import { recordBookingEvent } from '../events.js';
import { startBreak, waitForStowing } from './breaks.js';
import { endBooking } from './ending.js';
import { moveToPhase } from './lifecycle.js';
import { startRental } from './opening.js';
import { waitForDoor } from './returning.js';

/** The lock has answered or the door has opened. Only the first of the two comes here. */
async function applyUnlock(scope, { id, purpose }) {
  const { state, unlock: newest } = scope.booking;
  if (purpose === 'check_in' && state === 'reserved') await startRental(scope);

  // The renter may have asked for something else since.
  if (state !== 'active' || String(id) !== newest.id) return;
  if (purpose === 'break') await waitForStowing(scope);
  if (purpose === 'return') await waitForDoor(scope);
}

export async function followAnswer(scope, unlockId) {
  const { tx, locker, now } = scope;
  const unlock = await markUnlockAnswered(tx, { unlockId, now });
  if (!unlock || unlock.openedAt || unlock.lockerId !== locker.id) return;

  await applyUnlock(scope, unlock);
  // A door that already stands open will not be seen to open.
  if (locker.doorClosed === false) await creditOpening(scope, unlock);
}

export async function followOpening(scope, unlock) {
  if (!unlock.answeredAt && !unlock.openedAt) await applyUnlock(scope, unlock);
  await creditOpening(scope, unlock);
  await recordBookingEvent(scope, 'door_opened');
}

async function creditOpening(scope, unlock) {
  const { tx, booking, now } = scope;
  await markUnlockOpened(tx, { unlockId: unlock.id, now });

  const isForKit = unlock.purpose === 'check_in' || unlock.purpose === 'reopen';
  const hadNotOpened = booking.state === 'reserved' || booking.phase === 'opening';
  if (isForKit && hadNotOpened) await moveToPhase(scope, 'reachKit');
}

/** For a door that stood open for this booking. */
export async function followShutting(scope) {
  const { phase, reportedItems, unlock } = scope.booking;
  await recordBookingEvent(scope, 'door_closed');

  if (phase === 'collecting' && reportedItems.length === 0) await moveToPhase(scope, 'goOut');
  if (phase === 'stowing') await startBreak(scope);
  if (phase === 'returning' && unlock.openedAt) await endBooking(scope, 'returned');
}
