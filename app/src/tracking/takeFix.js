import { advanceRange, MINUTE, RANGE_AT_LOCKER, SECOND } from '@paddlehatch/rules';

// iOS sends a fix every second. Android's come every 30 s, and sometimes a little early.
const SAMPLE_EVERY_MS = 28 * SECOND;
const CLOCK_TOLERANCE_MS = 5 * SECOND;
const TRAIL_LENGTH = 40;

/** Moves the rental on by one fix and raises its alert. Resolves with whether it was queued. */
export async function takeFix({ rental, alerts, queue, clock }, fix) {
  const { booking, hasBackgroundTracking } = rental.get();
  // The system may begin with a fix that it remembers from the way to the beach.
  if (fix.at < Date.parse(booking.checkedInAt) - CLOCK_TOLERANCE_MS) return false;

  const { range: before, trail } = tripSoFar(rental.get(), clock.now());
  const { maxDistanceM } = booking.beach;
  const { range, alert } = advanceRange(before, fix, { locker: booking.locker, maxDistanceM });

  const lastFixAt = trail.at(-1)?.at ?? 0;
  const isSample = range.fix !== before.fix && (alert || fix.at - lastFixAt >= SAMPLE_EVERY_MS);
  if (!isSample) {
    await rental.change({ range, trail });
    return false;
  }

  await Promise.all([
    alert && alerts.range(alert, range.fix, booking),
    rental.change({
      range,
      trail: [...trail, fix].slice(-TRAIL_LENGTH),
      ...(alert === 'alarm' && { isHeadingBack: false }),
    }),
    queue.add(booking.id, fix),
    alerts.expectNextFix(hasBackgroundTracking),
    alerts.remindIfDue(booking, { lastFixAt, fixAt: fix.at }),
  ]);
  return true;
}

/** After the phone's clock was changed, the saved fix can lie ahead and make every new one old. */
function tripSoFar({ range, trail }, now) {
  const isAhead = (range.unconfirmed ?? range.fix)?.at > now + MINUTE;
  return isAhead ? { range: RANGE_AT_LOCKER, trail: [] } : { range, trail };
}
