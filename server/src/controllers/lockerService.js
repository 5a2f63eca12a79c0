import { excuseWaitingRenters } from '../models/bookings.js';
import { logEvent } from '../models/events.js';
import { saveWithdrawn } from '../models/lockers.js';
import { queueLockerClosedMails } from '../models/mails.js';

/** Takes the locker out of service, and tells those who have booked it. */
export async function withdrawLocker(tx, { lockerId, actorId, now }) {
  if (!(await saveWithdrawn(tx, lockerId, true))) return;
  await logEvent(tx, { kind: 'withdrawn', lockerId, actorId, now });
  await queueLockerClosedMails(tx, lockerId, now);
}

/** For a renter who leaves without checking in, after an unlock that nobody watched. */
export async function withdrawIfOpenedUnseen({ tx, booking, now }) {
  const { state, lastUnlockAt, mayHaveReachedKit, lockerId } = booking;
  if (state === 'reserved' && lastUnlockAt && mayHaveReachedKit)
    await withdrawLocker(tx, { lockerId, now });
}

export async function reinstateLocker(tx, { lockerId, actorId, now }) {
  if (!(await saveWithdrawn(tx, lockerId, false))) return;
  await logEvent(tx, { kind: 'reinstated', lockerId, actorId, now });
  await excuseWaitingRenters(tx, lockerId, now);
}
