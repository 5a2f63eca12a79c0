import { SECOND } from '@paddlehatch/rules';

import { loadMap, updateMap } from '../domain/map.js';

// Opening hours and bookings that draw near change the map too, and nothing announces those.
const RELOAD_AFTER_MS = 10 * SECOND;
// Each new version must be compressed. A map of 25,000 lockers thus follows them once a second.
const REST_MS_PER_LOCKER = 0.04;

/** Holds the map, and reads only what has changed since. */
export function createMapCache({ db, clock }) {
  const lockerIds = new Set();
  const beachIds = new Set();
  let latest = null;
  let loadedAt = null;
  let lockerCount = 0;
  let restsUntilMs = 0;

  function forget() {
    latest = null;
  }

  function replaceWith(reading) {
    lockerIds.clear();
    beachIds.clear();
    latest = reading;
    restsUntilMs = performance.now() + lockerCount * REST_MS_PER_LOCKER;
    reading.then((map) => (lockerCount = map.lockers.length), forget);
  }

  function read() {
    const now = clock.now();
    const hasRested = performance.now() >= restsUntilMs;

    if (!latest || now - loadedAt > RELOAD_AFTER_MS) {
      loadedAt = now;
      replaceWith(loadMap(db, now));
    } else if (beachIds.size > 0 || (lockerIds.size > 0 && hasRested)) {
      const changes = { lockerIds: [...lockerIds], beachIds: [...beachIds], now };
      replaceWith(latest.then((map) => updateMap(db, { map, ...changes })));
    }
    return latest;
  }

  function noteChange({ lockerId, beachId }) {
    if (lockerId) lockerIds.add(lockerId);
    if (beachId) beachIds.add(beachId);
  }

  return { read, noteChange, forget };
}
