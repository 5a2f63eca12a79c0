import { logEvent } from '../models/events.js';
import { saveWithdrawn } from '../models/lockers.js';
import { queueLockerClosedMails } from '../models/mails.js';

/** Takes the locker out of service, and tells those who have booked it. */
export async function withdrawLocker(tx, { lockerId, actorId, now }) {
  if (!(await saveWithdrawn(tx, lockerId, true))) return;
  await logEvent(tx, { kind: 'withdrawn', lockerId, actorId, now });
  await queueLockerClosedMails(tx, lockerId, now);
}

export async function reinstateLocker(tx, { lockerId, actorId, now }) {
  if (!(await saveWithdrawn(tx, lockerId, false))) return;
  await logEvent(tx, { kind: 'reinstated', lockerId, actorId, now });
}
