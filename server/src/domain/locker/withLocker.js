import { lockLocker } from '../../models/lockerLocks.js';
import { orNotFound } from '../../utils/Refusal.js';

/** Runs `work({tx, locker, now, actorId})` under the locker's lock. */
export function withLocker({ db, clock }, { lockerId, actorId }, work) {
  return db.transaction(async (tx) => {
    const locker = orNotFound(await lockLocker(tx, lockerId));
    return work({ tx, locker, now: clock.now(), actorId });
  });
}
