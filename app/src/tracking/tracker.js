import { advanceRange, hasEnded, RANGE_AT_LOCKER, SECOND } from '@paddlehatch/rules';

import { createLocationFeed } from './locationFeed';
import { createPositionQueue } from './positionQueue';
import { createRecall } from './recall';
import { createRentalAlerts } from './rentalAlerts';
import { createSavedState } from './savedState';

// iOS sends a fix every second. Android's come every 30 s, and sometimes a little early.
const SAMPLE_EVERY = 28 * SECOND;
const CLOCK_TOLERANCE = 5 * SECOND;
const TRAIL_LENGTH = 40;

const NO_RENTAL = {
  booking: null,
  range: RANGE_AT_LOCKER,
  trail: [],
  // Whether distance control works with the phone locked. Null until that is known.
  isGuarded: null,
  isHeadingBack: false,
  announced: null,
  recall: null,
  reportedRecall: null,
  endedId: null,
};

/** Watches over the active rental. It runs without React, from the background task too. */
export function createTracker({ device, api, clock, t }) {
  const rental = createSavedState(device.storage, 'rental', NO_RENTAL);
  const queue = createPositionQueue({ storage: device.storage, api, onReply: hearUploadReply });
  const alerts = createRentalAlerts({ device, clock, t });
  const feed = createLocationFeed({ device, t, onFix: (fix) => receiveFixes([fix]) });
  const recall = createRecall({ rental, alerts, api, clock });
  const ready = Promise.all([rental.loaded, queue.loaded, clock.loaded]);
  let matching = ready;

  /** The one place where tracking and reminders are brought in line with the booking. */
  function matchBooking() {
    matching = matching.then(startOrStop).catch(console.warn);
    return matching;
  }

  async function startOrStop() {
    const { booking, isGuarded: wasGuarded } = rental.get();
    if (!booking) {
      await Promise.all([alerts.withdraw(), feed.stop()]);
      return;
    }
    await alerts.remindOfEnd(booking);
    const isGuarded = await feed.start(wasGuarded);
    if (wasGuarded === null) await alerts.expectNextFix();
    await rental.change({ isGuarded });
  }

  /** Takes any of the renter's bookings, as often as the server sends one. */
  async function follow(booking) {
    await ready;
    const { booking: tracked, endedId } = rental.get();
    const isTracked = tracked?.id === booking.id;

    if (isTracked && hasEnded(booking)) return finish(booking.id);
    // A reply that was overtaken can still call an ended booking active.
    if (booking.state !== 'active' || booking.id === endedId) return;

    const beach = isTracked ? newerOf(tracked.beach, booking.beach) : booking.beach;
    await rental.change({ ...(!isTracked && NO_RENTAL), booking: { ...booking, beach } });
    await Promise.all([recall.announce().then(recall.report), matchBooking()]);
  }

  async function finish(bookingId) {
    await rental.change({ ...NO_RENTAL, endedId: bookingId });
    await matchBooking();
    if (!device.screen.isOn()) await alerts.ended(bookingId);
  }

  async function hearBeach(news) {
    await ready;
    const { booking } = rental.get();
    if (booking?.beach.id !== news.id) return;
    await rental.change({ booking: { ...booking, beach: newerOf(booking.beach, news) } });
    await recall.announce();
    await recall.report();
  }

  async function hearUploadReply(bookingId, reply) {
    const { booking } = rental.get();
    if (booking?.id !== bookingId) return;
    if (hasEnded(reply)) return finish(bookingId);
    const { flag, flagSince, flagUpdatedAt, maxDistanceM } = reply;
    await hearBeach({ ...booking.beach, flag, flagSince, flagUpdatedAt, maxDistanceM });
  }

  /** Alerts first and uploads second, so that no alarm waits for the network. */
  async function receiveFixes(fixes) {
    await ready;
    if (!rental.get().booking) return matchBooking();

    const corrected = fixes.map((fix) => ({ ...fix, at: clock.fromPhone(fix.at) }));
    const sampled = await Promise.all(corrected.map(takeFix));
    if (!sampled.includes(true)) return;
    // Location may have been switched back on without the app leaving the screen.
    if (!rental.get().isGuarded) await matchBooking();
    await recall.announce();
    await queue.upload();
  }

  /** Resolves with whether the fix was kept as a sample. */
  async function takeFix(fix) {
    const { booking, range: before, trail } = rental.get();
    // The system may begin with a fix that it remembers from the way to the beach.
    if (fix.at < Date.parse(booking.checkedInAt) - CLOCK_TOLERANCE) return false;

    const { maxDistanceM } = booking.beach;
    const { range, alert } = advanceRange(before, fix, { locker: booking.locker, maxDistanceM });
    const isDue = fix.at - (trail.at(-1)?.at ?? 0) >= SAMPLE_EVERY;
    if (range.fix === before.fix || !(alert || isDue)) {
      await rental.change({ range });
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
      alerts.expectNextFix(),
    ]);
    return true;
  }

  async function headBack() {
    device.alarm.silence();
    const isRecalled = Boolean(rental.get().recall);
    await rental.change({ isHeadingBack: true, recall: isRecalled ? 'acknowledged' : null });
    await recall.report();
  }

  async function forget() {
    await ready;
    await Promise.all([rental.change(NO_RENTAL), queue.clear()]);
    await matchBooking();
  }

  return {
    store: rental.store,
    ready,
    follow,
    hearBeach,
    receiveFixes,
    matchBooking,
    catchUp: () => queue.upload().then(recall.report),
    headBack,
    forget,
  };
}

/** Live events, replies and refetches race each other, and an old green must not undo a red. */
function newerOf(known, heard) {
  return Date.parse(heard.flagUpdatedAt) >= Date.parse(known.flagUpdatedAt) ? heard : known;
}
