import { isAtOrAfter, MINUTE, SECOND } from '@paddlehatch/rules';

import { waitAtMost } from '../utils/waitAtMost';
import { createDoorAlerts } from './doorAlerts';
import { createHelpCall } from './helpCall';
import { createLocationFeed } from './locationFeed';
import { createPositionQueue } from './positionQueue';
import { createRecall } from './recall';
import { createRentalAlerts } from './rentalAlerts';
import { createSavedRental, NO_RENTAL } from './savedRental';
import { takeFixes } from './takeFixes';

const WATCH_EVERY_MS = 5 * SECOND;

/** Watches over the active rental. It runs without React, from the background task too. */
export function createTracker({ device, api, clock, voice, timeouts, t }) {
  const rental = createSavedRental(device.storage);
  const queue = createPositionQueue({
    storage: device.storage,
    api,
    readStatus,
    onReply: handleUploadReply,
  });
  const alerts = createRentalAlerts({ device, clock, voice, t });
  const doorAlerts = createDoorAlerts({ device, clock, t });
  const feed = createLocationFeed({ device, t, onFix: (fix) => receiveFixes([fix]) });
  const recall = createRecall({ rental, alerts, api, clock });
  const help = createHelpCall({ device, api, rental, onBooking: follow });
  const ready = Promise.all([rental.loaded, queue.loaded, clock.loaded]);
  let syncing = ready;
  let stopTimer = null;
  let calledServerAt = 0;

  async function readStatus() {
    return {
      battery: await device.battery.level(),
      distanceControl: rental.get().hasBackgroundTracking,
    };
  }

  /** The one place where tracking and reminders are brought in line with the booking. */
  function syncTracking() {
    syncing = syncing.then(startOrStop).catch(console.warn);
    return syncing;
  }

  async function startOrStop() {
    const { booking, hasBackgroundTracking: hadBackgroundTracking } = rental.get();
    if (!booking) {
      stopTimer?.();
      stopTimer = null;
      await Promise.all([alerts.withdrawAll(), feed.stop()]);
      return;
    }

    stopTimer ??= device.system.every(WATCH_EVERY_MS, () => receiveFixes([]));
    await alerts.remindOfEnd(booking);
    const hasBackgroundTracking = await feed.start(hadBackgroundTracking);
    if (hadBackgroundTracking === null) await alerts.expectNextFix(hasBackgroundTracking);
    if (hasBackgroundTracking !== hadBackgroundTracking) {
      await rental.change({ hasBackgroundTracking });
    }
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
      const updated = { ...booking, beach: newerOf(tracked.beach, booking.beach) };
      if (JSON.stringify(updated) === JSON.stringify(tracked)) return;
      await rental.change({ booking: updated });
    } else {
      await rental.change({
        ...NO_RENTAL,
        booking,
        needsBriefing: booking.firstRental && booking.phase !== 'out',
      });
    }
    await Promise.all([
      recall.announce().then(recall.tellServer),
      doorAlerts.follow(booking),
      syncTracking(),
    ]);
  }

  async function finish({ id, revision }) {
    await rental.change({ ...NO_RENTAL, endedId: id, endedRevision: revision });
    await Promise.all([syncTracking(), doorAlerts.withdraw()]);
    if (!device.screen.isOn()) await alerts.ended(id);
  }

  async function handleBeachUpdate(beach) {
    await ready;
    const { booking } = rental.get();
    if (booking?.beach.id !== beach.id) return;
    await rental.change({ booking: { ...booking, beach: newerOf(booking.beach, beach) } });
    await recall.announce();
    await recall.tellServer();
  }

  /** A locked phone keeps no socket, so this is how it learns of the flag and the door. */
  async function handleUploadReply(bookingId, { state, revision, flag, flagSince, flagUpdatedAt }) {
    const { booking } = rental.get();
    if (booking?.id !== bookingId) return;
    if (state !== 'active') {
      await finish({ id: bookingId, revision });
      return;
    }
    if (flagUpdatedAt !== booking.beach.flagUpdatedAt) {
      await handleBeachUpdate({ ...booking.beach, flag, flagSince, flagUpdatedAt });
    }
    await recall.tellServer();
    if (revision > booking.revision) await api.bookings.show(bookingId).then(follow, () => {});
  }

  /** Alerts first and uploads second, so that no alarm waits for the network. */
  async function receiveFixes(fixes) {
    await ready;
    const { booking } = rental.get();
    if (!booking) return syncTracking();

    const isSampled = await takeFixes({ rental, alerts, queue, clock, device }, fixes);
    await recall.announce();
    const calls = [help.send()];

    if (isSampled || clock.now() - calledServerAt >= MINUTE) {
      calledServerAt = clock.now();
      // Location may have been switched back on without the app leaving the screen.
      if (!rental.get().hasBackgroundTracking) await syncTracking();
      calls.push(isSampled ? queue.upload() : queue.askForNews(booking.id));
    }
    // Android counts the background task's time against a daily quota.
    await waitAtMost(timeouts.backgroundUploadMs, Promise.all(calls));
  }

  async function headBack() {
    voice.silence();
    const isRecalled = Boolean(rental.get().recall);
    await rental.change({ isHeadingBack: true, recall: isRecalled ? 'acknowledged' : null });
    await Promise.all([alerts.recallAnswered(), recall.tellServer()]);
  }

  async function forget() {
    await ready;
    await Promise.all([rental.change(NO_RENTAL), queue.clear(), help.clear()]);
    await syncTracking();
  }

  return {
    store: rental.store,
    ready,
    help,
    follow,
    handleBeachUpdate,
    receiveFixes,
    syncTracking,
    catchUp: () => Promise.all([help.send(), queue.upload().then(recall.tellServer)]),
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
