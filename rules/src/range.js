import { metresBetween } from './distance.js';
import { SECOND } from './time.js';

export const WARNING_SHARE = 0.8;
export const MAX_POSITIONS_PER_UPLOAD = 500;
const REARM_SHARE = 0.1;
const WEAK_ACCURACY_M = 50;
const JUMP_M = 2000;
// Just under a minute, so that fixes 30 s apart repeat the alarm on every second one.
export const ALARM_REPEATS_AFTER_MS = 55 * SECOND;

/** `level` is the highest line that was crossed and has not re-armed: inside, near or beyond. */
export const RANGE_AT_LOCKER = { level: 'inside', fix: null, unconfirmed: null, alarmedAt: null };

/** What some receivers report when they have no position at all. */
export function isBlankFix(fix) {
  return fix.lat === 0 && fix.lon === 0;
}

export function isWeakFix(fix) {
  return fix.accuracyM > WEAK_ACCURACY_M;
}

/**
 * Moves the range on by one fix, `{lat, lon, accuracyM, at}` with `at` in milliseconds.
 * The alert is 'warning', 'alarm' (a new episode), 'repeat' (the same episode) or null.
 */
export function advanceRange(range, fix, { locker, maxDistanceM }) {
  const newest = range.unconfirmed ?? range.fix;
  if (isBlankFix(fix) || (newest && fix.at <= newest.at)) return { range, alert: null };

  const follows = (earlier) => earlier && metresBetween(earlier, fix) <= JUMP_M;
  if (!follows(range.fix ?? locker) && !follows(range.unconfirmed)) {
    return { range: { ...range, unconfirmed: fix }, alert: null };
  }

  const distanceM = Math.round(metresBetween(locker, fix));
  const doubtM = isWeakFix(fix) ? fix.accuracyM : 0;
  const moved = { ...range, fix: { ...fix, distanceM }, unconfirmed: null };

  if (distanceM - doubtM > maxDistanceM) return beyondLimit(moved);
  if (range.level === 'inside' && distanceM - doubtM >= WARNING_SHARE * maxDistanceM) {
    return { range: { ...moved, level: 'near' }, alert: 'warning' };
  }
  const level = rearmedLevel(range.level, distanceM + doubtM, maxDistanceM);
  return { range: { ...moved, level }, alert: null };
}

function beyondLimit(range) {
  const alarmed = { ...range, level: 'beyond', alarmedAt: range.fix.at };
  if (range.level !== 'beyond') return { range: alarmed, alert: 'alarm' };
  if (range.fix.at - range.alarmedAt >= ALARM_REPEATS_AFTER_MS) {
    return { range: alarmed, alert: 'repeat' };
  }
  return { range, alert: null };
}

function rearmedLevel(level, distanceM, maxDistanceM) {
  const withMarginM = distanceM + REARM_SHARE * maxDistanceM;
  if (withMarginM <= WARNING_SHARE * maxDistanceM) return 'inside';
  if (level === 'beyond' && withMarginM <= maxDistanceM) return 'near';
  return level;
}

/** Where to show the renter. Unlike `level`, it eases as soon as they are back over a line. */
export function rangeZone({ level, fix }, maxDistanceM) {
  if (level === 'beyond' && fix.distanceM > maxDistanceM) return 'beyond';
  if (level !== 'inside' && fix.distanceM >= WARNING_SHARE * maxDistanceM) return 'near';
  return 'inside';
}

/** The positions that can be trusted: no poor ones, and no jump that stayed unconfirmed. */
export function trustedPositions(positions, locker) {
  const trusted = [];
  let range = RANGE_AT_LOCKER;
  for (const position of positions.filter((each) => !isWeakFix(each))) {
    const next = advanceRange(range, position, { locker, maxDistanceM: Infinity }).range;
    if (next.fix !== range.fix) trusted.push(position);
    range = next;
  }
  return trusted;
}
