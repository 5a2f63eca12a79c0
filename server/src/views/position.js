import { trendAt } from '@paddlehatch/rules';

import { beachTime } from '../utils/beachTime.js';

export function positionView(sample, timeZone) {
  if (!sample) return null;
  const { lat, lon, distanceM } = sample;
  return { lat, lon, distanceM, at: beachTime(sample.at, timeZone) };
}

export function watchView({ range, trend, heardAt, battery, distanceControl }, timeZone) {
  return {
    trend: trendAt(trend, range.fix),
    heardAt: beachTime(heardAt, timeZone),
    battery,
    distanceControl,
  };
}

/** The reply to an upload: how a locked phone, which keeps no socket, learns of changes. */
export function uploadReplyView(row, lastPosition) {
  return {
    state: row.state,
    phase: row.phase,
    revision: row.revision,
    flag: row.flag,
    flagSince: beachTime(row.flagSince, row.timeZone),
    flagUpdatedAt: beachTime(row.flagUpdatedAt, row.timeZone),
    endAt: beachTime(row.endAt, row.timeZone),
    maxDistanceM: row.maxDistanceM,
    distanceM: lastPosition?.distanceM ?? null,
  };
}
