import { MINUTE } from './time.js';

// A change of less than this could be the receiver's own wander.
const REAL_CHANGE_M = 15;
const STEADY_AFTER_MS = 3 * MINUTE;

/** Keeps the last real change in the distance from the locker, as `{direction, distanceM, at}`. */
export function advanceTrend(trend, { distanceM, at }) {
  if (!trend) return { direction: 'steady', distanceM, at };
  if (Math.abs(distanceM - trend.distanceM) < REAL_CHANGE_M) return trend;
  return { direction: distanceM > trend.distanceM ? 'moving_away' : 'coming_back', distanceM, at };
}

/** 'moving_away', 'coming_back' or 'steady', as of this fix. */
export function trendAt(trend, fix) {
  return trend && fix && fix.at - trend.at < STEADY_AFTER_MS ? trend.direction : 'steady';
}
