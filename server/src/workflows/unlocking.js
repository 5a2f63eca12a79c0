import { setTimeout as sleep } from 'node:timers/promises';

import { followAnswer } from '../domain/booking/followingDoor.js';
import { recordLockedOut } from '../domain/booking/opening.js';
import { UnlockInFlight } from '../domain/booking/unlocks.js';
import { withBooking } from '../domain/booking/withBooking.js';
import { markLockerUnanswered } from '../models/lockerRelays.js';
import { publishMessage } from '../models/messages.js';
import { markUnlockAnswered, markUnlockWaitedOut } from '../models/unlocks.js';
import { Refusal } from '../utils/Refusal.js';

/** Sends what `prepareUnlock` returned. It waits for the relay, so never inside a transaction. */
export async function sendUnlock(context, { unlockId, lockerId, bookingId, connectionId }) {
  const { db, clock, relays } = context;
  if (!unlockId) throw new Refusal('locker_not_responding');

  const isReleased = await relays.unlock({ connectionId, unlockId });
  if (!isReleased) {
    await markLockerUnanswered(db, { lockerId, now: clock.now() });
    await publishMessage(db, 'changed', { lockerId });
    throw new Refusal('locker_not_responding');
  }

  if (bookingId) {
    await withBooking(context, { bookingId }, (scope) => followAnswer(scope, unlockId));
  } else await markUnlockAnswered(db, { unlockId, now: clock.now() });
}

/** For a renter whose things may be inside: if they stay locked out, the operator hears of it. */
export async function unlockForRenter(context, command) {
  try {
    await sendUnlock(context, command);
  } catch (error) {
    if (error.code !== 'locker_not_responding') throw error;
    if (command.isDoorOpen) return;
    await withBooking(context, { bookingId: command.bookingId }, recordLockedOut);
    throw error;
  }
}

/** Runs the transaction. If it meets an unlock in flight, waits outside it and runs it again. */
export async function afterUnlockSettles(context, runTransaction) {
  try {
    return await runTransaction();
  } catch (error) {
    if (!(error instanceof UnlockInFlight)) throw error;
    await sleep(Math.min(error.timeLeftMs, context.timeouts.doorOpensMs));
    await markUnlockWaitedOut(context.db, error.unlockId);
    return afterUnlockSettles(context, runTransaction);
  }
}
