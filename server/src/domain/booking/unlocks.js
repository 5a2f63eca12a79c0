import { isUsablePosition, presenceRefusal, SECOND } from '@paddlehatch/rules';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { insertUnlock } from '../../models/unlocks.js';
import { throwIfRefused } from '../../utils/Refusal.js';

const IN_FLIGHT_MS = 5 * SECOND;

/** Thrown by whatever would move or end a booking whose door may be about to open. */
export class UnlockInFlight extends Error {
  constructor({ unlockId, timeLeftMs }) {
    super('An unlock is in flight');
    this.unlockId = unlockId;
    this.timeLeftMs = timeLeftMs;
  }
}

function flightTimeLeft({ booking: { unlock }, now }) {
  if (!unlock || unlock.openedAt || unlock.waitedOut) return 0;
  return IN_FLIGHT_MS - differenceInMilliseconds(now, unlock.sentAt);
}

export function requireNoUnlockInFlight(scope) {
  const timeLeftMs = flightTimeLeft(scope);
  if (timeLeftMs > 0) throw new UnlockInFlight({ unlockId: scope.booking.unlock.id, timeLeftMs });
}

/** Refuses a renter who is not at the locker. Otherwise returns, for the history, how we know. */
export function authorizeUnlock({ booking, now }, { position, lockerCode }) {
  const allowCodeOnly = booking.state !== 'reserved';
  throwIfRefused(
    presenceRefusal({ locker: booking.locker, position, lockerCode, now, allowCodeOnly }),
  );
  return { by: isUsablePosition(position, now) ? 'position' : 'code' };
}

/**
 * Records an unlock before it is sent, so that the door counts even if the answer is lost.
 * Returns the command for `sendUnlock`. It has no `unlockId` if the locker is offline, because an
 * unlock is never queued.
 */
export async function prepareUnlock(scope, purpose) {
  const { tx, booking, locker, now, actorId } = scope;
  const command = {
    lockerId: locker.id,
    bookingId: booking?.id,
    connectionId: locker.connectionId,
  };
  if (!locker.onlineSince) return command;

  const isRepeatedTap =
    booking?.unlock?.purpose === purpose && !booking.unlock.answeredAt && flightTimeLeft(scope) > 0;
  if (isRepeatedTap) return { ...command, unlockId: booking.unlock.id };

  const inDoubt = locker.doorClosed !== true;
  const unlock = await insertUnlock(tx, { ...command, askedBy: actorId, purpose, inDoubt, now });
  return { ...command, unlockId: unlock.id };
}
