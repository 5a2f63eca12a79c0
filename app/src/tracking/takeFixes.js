import {
  advanceFixClock,
  advanceRange,
  MINUTE,
  RANGE_AT_LOCKER,
  rangeZone,
  SECOND,
} from '@paddlehatch/rules';
import { isBefore } from 'date-fns/isBefore';
import { subSeconds } from 'date-fns/subSeconds';

// iOS sends a fix every second. Android's come every 30 s, and sometimes a little early.
const SAMPLE_EVERY_MS = 28 * SECOND;
const CLOCK_TOLERANCE_SECONDS = 5;
const TRAIL_LENGTH = 40;

/** Moves the rental on by these fixes and raises their alerts. Resolves with whether any was queued. */
export async function takeFixes(parts, fixes) {
  const { rental, clock, device } = parts;
  if (fixes.length === 0) return false;

  const times = { at: fixes.at(-1).at, phoneNow: device.system.now(), serverNow: clock.now() };
  const fixClock = advanceFixClock(rental.get().fixClock, times);
  rental.store.setState({ fixClock });

  const settled = fixes.map((fix) => ({ ...fix, at: clock.fromPhone(fix.at + fixClock.offsetMs) }));
  const queued = await Promise.all(settled.map((fix) => takeFix(parts, fix)));
  return queued.includes(true);
}

async function takeFix({ rental, alerts, reminders, queue, clock }, fix) {
  const { booking, hasBackgroundTracking, breakEndedAt } = rental.get();
  const { locker, maxDistanceM } = booking;
  // The system may begin with a fix that it remembers from the way to the beach.
  if (isBefore(fix.at, subSeconds(breakEndedAt ?? booking.checkedInAt, CLOCK_TOLERANCE_SECONDS))) {
    // If the app is restarted for the next fix, that one can still show that they are a stream.
    await rental.save();
    return false;
  }

  const { range: before, trail } = tripSoFar(rental.get(), clock.now());
  const { range, alert } = advanceRange(before, fix, { locker, maxDistanceM });
  const zone = rangeZone(range, maxDistanceM);
  const isBackIn = !alert && zone !== 'beyond' && zone !== rangeZone(before, maxDistanceM);

  const lastFixAt = trail.at(-1)?.at ?? 0;
  const isDue = alert || isBackIn || fix.at - lastFixAt >= SAMPLE_EVERY_MS;
  if (range.fix === before.fix || !isDue) {
    // Shown at once, and written with the next sample.
    rental.store.setState({ range, trail });
    return false;
  }

  await Promise.all([
    alert && alerts.range(alert, range.fix, booking),
    isBackIn && alerts.backIn(zone),
    rental.change({
      range,
      trail: [...trail, fix].slice(-TRAIL_LENGTH),
      ...(alert === 'alarm' && { isHeadingBack: false }),
    }),
    queue.add(booking.id, fix),
    alerts.expectNextFix(hasBackgroundTracking),
    reminders.showIfDue(booking, { lastFixAt, fixAt: fix.at }),
  ]);
  return true;
}

/** After the phone's clock was changed, the saved fix can lie ahead and make every new one old. */
function tripSoFar({ range, trail }, now) {
  const isAhead = (range.unconfirmed ?? range.fix)?.at > now + MINUTE;
  return isAhead ? { range: RANGE_AT_LOCKER, trail: [] } : { range, trail };
}
