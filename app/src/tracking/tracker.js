import { isAtOrAfter, MINUTE } from '@paddlehatch/rules';

import { createDoorAlerts } from './doorAlerts';
import { createLocationFeed } from './locationFeed';
import { createPositionQueue } from './positionQueue';
import { createRecall } from './recall';
import { createRentalAlerts } from './rentalAlerts';
import { createSavedRental, NO_RENTAL } from './savedRental';
import { takeFix } from './takeFix';

/** Watches over the active rental. It runs without React, from the background task too. */
export function createTracker({ device, api, clock, t }) {
  const rental = createSavedRental(device.storage);
  const queue = createPositionQueue({ storage: device.storage, api, onReply: handleUploadReply });
  const alerts = createRentalAlerts({ device, clock, t });
  const doorAlerts = createDoorAlerts({ device, clock, t });
  const feed = createLocationFeed({ device, t, onFix: (fix) => receiveFixes([fix]) });
  const recall = createRecall({ rental, alerts, api, clock });
  const ready = Promise.all([rental.loaded, queue.loaded, clock.loaded]);
  let syncing = ready;
  let calledServerAt = 0;

  /** The one place where tracking and reminders are brought in line with the booking. */
  function syncTracking() {
    syncing = syncing.then(startOrStop).catch(console.warn);
    return syncing;
  }

  async function startOrStop() {
    const { booking, hasBackgroundTracking: hadBackgroundTracking } = rental.get();
    if (!booking) {
      await Promise.all([alerts.withdraw(), feed.stop()]);
      return;
    }
    await alerts.remindOfEnd(booking);
    const hasBackgroundTracking = await feed.start(hadBackgroundTracking);
    if (hadBackgroundTracking === null) await alerts.expectNextFix(hasBackgroundTracking);
    await rental.change({ hasBackgroundTracking });
  }

  /** Takes any of the renter's bookings, as often as the server sends one. */
  async function follow(booking) {
    await ready;
    const { booking: tracked, endedId, endedRevision } = rental.get();
    const isTracked = tracked?.id === booking.id;

    // Replies and live events can overtake each other.
    if (isTracked && booking.revision < tracked.revision) return;
    if (booking.id === endedId && booking.revision < endedRevision) return;

    if (booking.state !== 'active') {
      if (isTracked) await finish(booking);
      if (isTracked || booking.id === endedId) await doorAlerts.follow(booking);
      return;
    }

    if (isTracked) {
      await rental.change({
        booking: { ...booking, beach: newerOf(tracked.beach, booking.beach) },
      });
    } else {
      await rental.change({
        ...NO_RENTAL,
        booking,
        needsBriefing: booking.firstRental && booking.phase !== 'out',
      });
    }
    await Promise.all([
      recall.announce().then(recall.report),
      doorAlerts.follow(booking),
      syncTracking(),
    ]);
  }

  async function finish({ id, revision }) {
    await rental.change({ ...NO_RENTAL, endedId: id, endedRevision: revision });
    await Promise.all([syncTracking(), doorAlerts.withdraw()]);
    if (!device.screen.isOn()) await alerts.ended(id);
  }

  async function handleBeachUpdate(news) {
    await ready;
    const { booking } = rental.get();
    if (booking?.beach.id !== news.id) return;
    await rental.change({ booking: { ...booking, beach: newerOf(booking.beach, news) } });
    await recall.announce();
    await recall.report();
  }

  async function handleUploadReply(bookingId, reply) {
    const { booking } = rental.get();
    if (booking?.id !== bookingId) return;
    if (reply.state !== 'active') return finish({ id: bookingId, revision: reply.revision });
    const { flag, flagSince, flagUpdatedAt, maxDistanceM } = reply;
    await handleBeachUpdate({ ...booking.beach, flag, flagSince, flagUpdatedAt, maxDistanceM });
    // A locked phone keeps no socket, so this is how it learns what the door has done.
    if (reply.revision > booking.revision)
      await api.bookings.show(bookingId).then(follow, () => {});
  }

  /** Alerts first and uploads second, so that no alarm waits for the network. */
  async function receiveFixes(fixes) {
    await ready;
    if (!rental.get().booking) return syncTracking();

    const corrected = fixes.map((fix) => ({ ...fix, at: clock.fromPhone(fix.at) }));
    const kept = await Promise.all(
      corrected.map((fix) => takeFix({ rental, alerts, queue, clock }, fix)),
    );
    const isSampled = kept.includes(true);
    if (!isSampled && clock.now() - calledServerAt < MINUTE) return;
    calledServerAt = clock.now();

    // Location may have been switched back on without the app leaving the screen.
    if (!rental.get().hasBackgroundTracking) await syncTracking();
    await recall.announce();
    await (isSampled ? queue.upload() : askForNews());
  }

  /** A red flag must get through even when there is no position to send. */
  async function askForNews() {
    const id = rental.get().booking?.id;
    const reply = id && (await api.bookings.sendPositions(id, []).catch(() => null));
    if (reply) await handleUploadReply(id, reply);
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
    await syncTracking();
  }

  return {
    store: rental.store,
    ready,
    follow,
    handleBeachUpdate,
    receiveFixes,
    syncTracking,
    catchUp: () => queue.upload().then(recall.report),
    headBack,
    leaveDoor: () => rental.change({ doorLeftFor: rental.get().booking.unlock.id }),
    finishBriefing: () => rental.change({ needsBriefing: false }),
    forget,
  };
}

/** Live events, replies and refetches race each other, and an old green must not undo a red. */
function newerOf(known, heard) {
  return isAtOrAfter(heard.flagUpdatedAt, known.flagUpdatedAt) ? heard : known;
}
