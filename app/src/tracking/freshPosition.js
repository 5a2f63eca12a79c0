import { isUsablePosition, SECOND } from '@paddlehatch/rules';

import { toPosition } from './positionQueue';

const FIX_TIMEOUT_MS = 10 * SECOND;
const FRESH_WITHIN_MS = 5 * SECOND;

/**
 * Where the phone is now, or null if it cannot tell in time. Phones first offer a fix that they
 * remember, so this waits for one that is both new and precise.
 */
export async function freshPosition({ device, clock }) {
  const askedAt = device.system.now();
  let settle;
  const found = new Promise((resolve) => (settle = resolve));
  const timer = setTimeout(settle, FIX_TIMEOUT_MS, null);

  const watching = device.location
    .watch((fix) => {
      const position = toPosition({ ...fix, at: clock.fromPhone(fix.at) });
      const isFresh = fix.at >= askedAt - FRESH_WITHIN_MS;
      if (isFresh && isUsablePosition(position, clock.now())) settle(position);
    })
    .catch(() => settle(null));

  const position = await found;
  clearTimeout(timer);
  watching.then((stop) => stop?.());
  return position;
}
