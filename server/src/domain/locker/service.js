import { markWaitingRentersTurnedAway } from '../../models/bookingMarks.js';
import { updateWithdrawn } from '../../models/lockers.js';
import { queueLockerClosedMails } from '../../models/mails.js';
import { recordLockerEvent } from '../events.js';

/** Takes the locker out of service, and tells those who have booked it. */
export async function withdrawLocker(scope) {
  const { tx, locker, now } = scope;
  if (!(await updateWithdrawn(tx, { lockerId: locker.id, withdrawn: true }))) return;
  await recordLockerEvent(scope, 'withdrawn');
  await queueLockerClosedMails(tx, { lockerId: locker.id, now });
}

/** The history does not name the renter who happened to find the fault. */
export function withdrawFaultyLocker({ tx, locker, now }) {
  return withdrawLocker({ tx, locker, now });
}

export async function reinstateLocker(scope) {
  const { tx, locker, now } = scope;
  if (!(await updateWithdrawn(tx, { lockerId: locker.id, withdrawn: false }))) return;
  await recordLockerEvent(scope, 'reinstated');
  // They have lost part of their window, so they can be no no-show.
  await markWaitingRentersTurnedAway(tx, { lockerId: locker.id, now });
}
