import { advanceRange, isBlankFix, metresBetween, RANGE_AT_LOCKER } from '@paddlehatch/rules';
import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { subMinutes } from 'date-fns/subMinutes';

import { insertSamples, listSamples } from '../models/positionSamples.js';
import { positionView } from '../views/position.js';
import { raiseAlert } from './alerts/raising.js';

// A fix dated further ahead would pass for the newest one, and outlive the purge.
const CLOCK_ERROR_MINUTES = 15;

/** Stores those of the positions that belong to the trip. Returns the newest that is known. */
export async function recordPositions(db, { booking, positions, now }) {
  const samples = positions
    .filter((position) => isFromTrip(position, { booking, now }))
    .map((position) => ({ ...position, distanceM: Math.round(metresBetween(booking, position)) }));
  if (samples.length > 0) await insertSamples(db, { bookingId: booking.id, samples });

  const isBeyond = samples.some((sample) => sample.distanceM > booking.maxDistanceM);
  if (isBeyond && booking.state === 'active') {
    await db.transaction((tx) => alertIfOutOfRange(tx, { booking, now }));
  }

  let newest = booking.lastPosition;
  for (const sample of samples) {
    if (!newest || isAfter(sample.at, newest.at)) newest = sample;
  }
  return newest;
}

function isFromTrip(position, { booking, now }) {
  if (!booking.checkedInAt || isBlankFix(position)) return false;
  const start = subMinutes(booking.checkedInAt, CLOCK_ERROR_MINUTES);
  const end = booking.closedAt ?? addMinutes(now, CLOCK_ERROR_MINUTES);
  return isWithinInterval(position.at, { start, end });
}

/** Replays the trip through the phone's own rule, so that a glitch or a wobble alerts nobody. */
async function alertIfOutOfRange(tx, { booking, now }) {
  const { id: bookingId, lockerId, beachId, maxDistanceM } = booking;
  let exits = 0;
  let range = RANGE_AT_LOCKER;
  for (const sample of await listSamples(tx, bookingId)) {
    const next = advanceRange(range, sample, { locker: booking, maxDistanceM });
    range = next.range;
    if (next.alert === 'alarm') exits += 1;
  }
  if (exits === 0) return;

  const details = { position: positionView(range.fix, booking.timeZone) };
  await raiseAlert(tx, {
    kind: 'out_of_range',
    dedupeKey: `${bookingId} ${exits}`,
    details,
    beachId,
    lockerId,
    bookingId,
    now,
  });
}
