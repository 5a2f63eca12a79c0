import { subSeconds } from 'date-fns/subSeconds';

import { recordAndPublish } from '../domain/events.js';
import { doubtUnwatchedUnlocks } from '../domain/locker/door.js';
import { markRelaysSeen, markUnseenRelaysOffline } from '../models/lockerRelays.js';

const OFFLINE_AFTER_SECONDS = 90;

/** Marks this process's relays as seen, and those of a process that has died as offline. */
export async function trackRelays({ db, clock, relays }) {
  const now = clock.now();

  const seen = await markRelaysSeen(db, { connectionIds: relays.connectionIds(), now });
  for (const locker of seen.filter(({ wasOffline }) => wasOffline)) {
    await recordAndPublish(db, { kind: 'online', lockerId: locker.id, now });
  }

  const unseen = await markUnseenRelaysOffline(db, subSeconds(now, OFFLINE_AFTER_SECONDS));
  for (const locker of unseen) {
    await doubtUnwatchedUnlocks(db, { lockerId: locker.id, watchedUntil: locker.lastSeenAt });
    await recordAndPublish(db, { kind: 'offline', lockerId: locker.id, now });
  }
}
