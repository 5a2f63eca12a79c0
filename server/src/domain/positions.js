import {
  advanceRange,
  advanceTrend,
  isAtOrAfter,
  isBlankFix,
  isWatched,
  isWeakFix,
  metresBetween,
  RANGE_AT_LOCKER,
  SECOND,
  trustedPositions,
} from '@paddlehatch/rules';
import { addMinutes } from 'date-fns/addMinutes';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';

import { findNewestAlert } from '../models/alerts.js';
import { listSamples } from '../models/positionSamples.js';
import { saveWatchAndSamples } from '../models/watches.js';
import { raiseAlert } from './alerts/raising.js';

// Positions further out of the rental's time than this are dropped.
const CLOCK_ERROR_MINUTES = 15;
const AHEAD_TOLERANCE_MS = 5 * SECOND;
const DISMISSED_RETURNS_AT = 1.5;
// Six days of the app's samples. Later ones still raise alerts, but are not stored.
const MAX_SAMPLES_PER_TRIP = 20_000;

const NEW_WATCH = {
  range: RANGE_AT_LOCKER,
  trend: null,
  exitCount: 0,
  battery: null,
  distanceControl: true,
};

/** Stores an upload for a booking from `findWatchedBooking`. Returns the newest fix that is known. */
export async function recordUpload(db, { booking, upload, now }) {
  if (!booking.checkedInAt) return null;

  const fixes = upload.positions
    .filter((position) => isFromTrip(position, { booking, now }))
    .map((position) => ({ ...position, at: Date.parse(position.at) }));
  const samples = fixes.map((fix) => ({
    ...fix,
    at: min([fix.at, now]),
    distanceM: Math.round(metresBetween(booking, fix)),
  }));

  const before = booking.watch ?? { ...NEW_WATCH, fixHeardAt: now };
  const watch = {
    ...followFixes(before, { fixes, booking, now }),
    heardAt: now,
    battery: upload.battery ?? before.battery,
    distanceControl: upload.distanceControl ?? before.distanceControl,
  };

  const changes = { bookingId: booking.id, watch, samples, maxSamples: MAX_SAMPLES_PER_TRIP };
  if (isWatched(booking) && watch.range.level === 'beyond') {
    await db.transaction(async (tx) => {
      await saveWatchAndSamples(tx, changes);
      await alertToExit(tx, { booking, watch, now });
    });
  } else {
    await saveWatchAndSamples(db, changes);
  }
  return watch.range.fix;
}

function isFromTrip(position, { booking, now }) {
  const isDuring = ({ startedAt, endedAt }) =>
    isAtOrAfter(position.at, startedAt) && !(endedAt && isAtOrAfter(position.at, endedAt));
  if (isBlankFix(position) || booking.breaks.some(isDuring)) return false;
  const start = subMinutes(booking.checkedInAt, CLOCK_ERROR_MINUTES);
  const end = booking.closedAt ?? addMinutes(now, CLOCK_ERROR_MINUTES);
  return isWithinInterval(position.at, { start, end });
}

/** Runs the phone's own range rule, so that a glitch or a wobble alerts nobody. */
function followFixes(watch, { fixes, booking, now }) {
  const limit = { locker: booking, maxDistanceM: booking.maxDistanceM };
  // A fix that is dated ahead is put just after the last one, so that it hides no real fix.
  const justAfterLast = (watch.range.fix?.at ?? booking.checkedInAt.getTime()) + 1;
  // One from before a break can arrive late, and says nothing of where the renter is now.
  const isCurrent = (fix) =>
    booking.breaks.every(({ startedAt }) => isAtOrAfter(fix.at, startedAt));
  const inOrder = fixes
    .filter(isCurrent)
    .map((fix) => (fix.at - now > AHEAD_TOLERANCE_MS ? { ...fix, at: justAfterLast } : fix))
    .sort((one, other) => one.at - other.at);

  let { range, trend, exitCount, fixHeardAt } = watch;
  for (const fix of inOrder) {
    const next = advanceRange(range, fix, limit);
    if (next.range !== range) fixHeardAt = now;
    if (next.range.fix !== range.fix && !isWeakFix(fix)) {
      trend = advanceTrend(trend, next.range.fix);
    }
    if (next.alert === 'alarm') exitCount += 1;
    range = next.range;
  }
  return { range, trend, exitCount, fixHeardAt };
}

/** Once for each exit, and again if it was dismissed and the renter has gone much farther. */
async function alertToExit(tx, { booking, watch, now }) {
  const { id: bookingId, lockerId, beachId } = booking;
  const alert = { kind: 'out_of_range', beachId, lockerId, bookingId, now };
  const newest = await findNewestAlert(tx, alert);
  if (newest && !newest.clearedAt) return;

  const hasGoneFarther =
    watch.range.fix.distanceM >= DISMISSED_RETURNS_AT * (newest?.details.dismissedAtM ?? Infinity);
  const dedupeKey = hasGoneFarther ? `after ${newest.id}` : `${bookingId} ${watch.exitCount}`;
  await raiseAlert(tx, { ...alert, dedupeKey });
}

export async function loadTrack(db, booking) {
  return trustedPositions(await listSamples(db, booking.id), booking.locker);
}
