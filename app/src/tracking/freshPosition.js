import { isUsablePosition, SECOND } from '@paddlehatch/rules';

import { toPosition } from './positionQueue';

const FRESH_WITHIN_MS = 5 * SECOND;

/**
 * Where the phone is now. Phones first offer a fix that they remember, so this waits for one that
 * is both new and precise. If none comes in time, it returns the last new one, or null.
 */
export async function freshPosition({ device, clock, timeouts }) {
  const askedAt = device.system.now();
  let settle;
  const found = new Promise((resolve) => (settle = resolve));
  let latest = null;
  const timer = setTimeout(() => settle(latest), timeouts.fixMs);

  const watching = device.location
    .watch((fix) => {
      if (fix.at < askedAt - FRESH_WITHIN_MS) return;
      latest = toPosition({ ...fix, at: clock.fromPhone(fix.at) });
      if (isUsablePosition(latest, clock.now())) settle(latest);
    })
    .catch(() => settle(null));

  const position = await found;
  clearTimeout(timer);
  watching.then((stop) => stop?.());
  return position;
}
