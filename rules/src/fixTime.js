// A fix can be stamped by the phone's clock, by the satellites, or by a receiver that is far out.
import { SECOND } from './time.js';

const TOLERANCE_MS = 5 * SECOND;

/** `offsetMs` takes the receiver's stamps to the phone's clock. */
export const NO_FIX_CLOCK = { offsetMs: 0, lastAt: null, lastAgeMs: null };

const isAbout = (one, other) => Math.abs(one - other) <= TOLERANCE_MS;

/** Learns from the newest fix of a delivery. One old fix is a remembered one, and teaches nothing. */
export function advanceFixClock(fixClock, { at, phoneNow, serverNow }) {
  if (at === fixClock.lastAt) return fixClock;
  const ageMs = phoneNow - at;
  return { offsetMs: offsetFor(fixClock, { at, ageMs, serverNow }), lastAt: at, lastAgeMs: ageMs };
}

function offsetFor({ offsetMs, lastAt, lastAgeMs }, { at, ageMs, serverNow }) {
  if (isAbout(ageMs, offsetMs)) return offsetMs;
  if (isAbout(ageMs, 0)) return 0;

  const isSatelliteTime = isAbout(at, serverNow);
  const advancesWithClock = lastAt !== null && at > lastAt && isAbout(ageMs, lastAgeMs);
  const isDatedAhead = ageMs < 0;
  if (isSatelliteTime || advancesWithClock || isDatedAhead) return ageMs;

  // It is late or remembered. The known offset holds unless it would put the fix in the future.
  return ageMs > offsetMs ? offsetMs : 0;
}
