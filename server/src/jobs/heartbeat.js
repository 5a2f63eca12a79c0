import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { SHORTEST_OUTAGE_MS } from '../domain/alerts/causes.js';
import { findLastHeartbeat, insertOutage, saveHeartbeat } from '../models/outages.js';

/**
 * Returns the job that records when the service was down. A gap between heartbeats is an outage
 * only if this process was not running, or could not reach the database. A clock that jumps is none.
 */
export function createHeartbeat() {
  // On the system's steady timer. Null at the start, and after a failure.
  let lastSuccessMs = null;

  return async function recordHeartbeat({ db, clock }) {
    const startedMs = performance.now();
    const wasAway = lastSuccessMs === null || startedMs - lastSuccessMs > SHORTEST_OUTAGE_MS;
    lastSuccessMs = null;

    const now = clock.now();
    const lastBeatAt = wasAway && (await findLastHeartbeat(db));
    if (lastBeatAt && differenceInMilliseconds(now, lastBeatAt) > SHORTEST_OUTAGE_MS) {
      await insertOutage(db, { startedAt: lastBeatAt, endedAt: now });
    }
    await saveHeartbeat(db, now);
    lastSuccessMs = startedMs;
  };
}
