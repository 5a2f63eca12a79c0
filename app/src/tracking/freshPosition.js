import { isUsablePosition, SECOND } from '@paddlehatch/rules';

import { toPosition } from './positionQueue';
import { watchFixes } from './watchFixes';

const FRESH_WITHIN_MS = 5 * SECOND;

/**
 * Where the phone is now. Phones first offer a fix that they remember, so this waits for one that
 * is both new and precise. If none comes in time, it returns the last new one, or null.
 */
export async function freshPosition({ device, clock, timeouts }) {
  const askedAt = clock.now();
  let stopWatching;
  let timer;

  const position = await new Promise((resolve) => {
    let latest = null;
    function take(fix) {
      if (fix.at < askedAt - FRESH_WITHIN_MS) return;
      latest = toPosition(fix);
      if (isUsablePosition(latest, clock.now())) resolve(latest);
    }
    timer = setTimeout(() => resolve(latest), timeouts.fixMs);
    stopWatching = watchFixes({ device, clock }, take, () => resolve(null));
  });

  clearTimeout(timer);
  stopWatching();
  return position;
}
