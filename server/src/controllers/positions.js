import {
  advanceRange,
  isBlankFix,
  metresBetween,
  MINUTE,
  RANGE_AT_LOCKER,
} from '@paddlehatch/rules';

import { markRecallAcknowledged, markRecallDelivered } from '../models/bookings.js';
import {
  insertSamples,
  localPosition,
  samplesOf,
  trackedBooking,
} from '../models/positionSamples.js';
import { beachTime } from '../utils/beachTime.js';
import { orNotFound } from '../utils/Refusal.js';
import { raiseAlert } from './alerts.js';
import { logStep, withOwnBooking } from './bookings.js';

// A fix dated further ahead would pass for the newest one, and outlive the purge.
const CLOCK_ERROR_ALLOWED = 15 * MINUTE;

/** The reply is how a locked phone, which keeps no socket, learns of a recall or of the end. */
export async function recordPositions({ db, clock }, { id, positions }, caller) {
  const now = clock.now();
  const booking = orNotFound(await trackedBooking(db, { bookingId: id, userId: caller.id }));

  const samples = positions
    .filter((position) => isFromTrip(position, booking, now))
    .map((position) => ({ ...position, distanceM: Math.round(metresBetween(booking, position)) }));
  if (samples.length > 0) await insertSamples(db, id, samples);

  const isBeyond = samples.some((sample) => sample.distanceM > booking.maxDistanceM);
  if (isBeyond && booking.state === 'active') await alertIfOutOfRange(db, booking, now);

  const { state, flag, maxDistanceM, timeZone } = booking;
  return {
    state,
    flag,
    flagSince: beachTime(booking.flagSince, timeZone),
    flagUpdatedAt: beachTime(booking.flagUpdatedAt, timeZone),
    endAt: beachTime(booking.endAt, timeZone),
    maxDistanceM,
    distanceM: samples.reduce(newer, booking.newest)?.distanceM ?? null,
  };
}

function isFromTrip(position, { checkedInAt, closedAt }, now) {
  if (!checkedInAt || isBlankFix(position)) return false;
  const at = Date.parse(position.at);
  return at >= checkedInAt - CLOCK_ERROR_ALLOWED && at <= (closedAt ?? +now + CLOCK_ERROR_ALLOWED);
}

function newer(held, sample) {
  return held && Date.parse(held.at) >= Date.parse(sample.at) ? held : sample;
}

/** Replays the trip through the phone's own rule, so that a glitch or a wobble alerts nobody. */
async function alertIfOutOfRange(db, booking, now) {
  const { id: bookingId, lockerId, beachId, maxDistanceM } = booking;
  let exits = 0;
  let range = RANGE_AT_LOCKER;
  for (const sample of await samplesOf(db, bookingId)) {
    const next = advanceRange(range, sample, { locker: booking, maxDistanceM });
    range = next.range;
    if (next.alert === 'alarm') exits += 1;
  }
  if (exits === 0) return;

  const details = { position: localPosition(range.fix, booking.timeZone) };
  const alert = { kind: 'out_of_range', occasion: `${bookingId} ${exits}`, details };
  await db.transaction((tx) => raiseAlert(tx, { ...alert, beachId, lockerId, bookingId }, now));
}

export async function answerRecall(context, { id, status }, caller) {
  await withOwnBooking(context, id, caller, async (step) => {
    const { recall } = step.booking;
    if (!recall || recall === status || recall === 'acknowledged') return;
    const mark = status === 'acknowledged' ? markRecallAcknowledged : markRecallDelivered;
    await mark(step.tx, id, step.now);
    await logStep(step, `recall_${status}`);
  });
}
