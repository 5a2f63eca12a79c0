import { MINUTE, SECOND } from '@paddlehatch/rules';

import { waitAtMost } from '../utils/waitAtMost';
import { createDoorAlerts } from './doorAlerts';
import { isOnBreak } from './emergency';
import { createEndReminders } from './endReminders';
import { changesFor, isOutdated, newerBeach } from './followBooking';
import { createHelpCall } from './helpCall';
import { createLocationFeed } from './locationFeed';
import { createPositionQueue } from './positionQueue';
import { createRecall, withFlagAsKnown } from './recall';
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
  const reminders = createEndReminders({ device, clock, t });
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
    await reminders.follow(booking);
    if (!booking || isOnBreak(rental.get())) {
      stopTimer?.();
      stopTimer = null;
      await Promise.all([alerts.withdrawAll(), feed.stop()]);
      return;
    }

    stopTimer ??= device.system.every(WATCH_EVERY_MS, () => receiveFixes([]));
    const hasBackgroundTracking = await feed.start(hadBackgroundTracking);
    if (hadBackgroundTracking === null) await alerts.expectNextFix(hasBackgroundTracking);
    if (hasBackgroundTracking !== hadBackgroundTracking) {
      await rental.change({ hasBackgroundTracking });
    }
  }

  /** Takes any of the renter's bookings, as often as the server sends one. */
  async function follow(booking) {
    await ready;
    if (isOutdated(rental.get(), booking)) return;
    const { booking: tracked, endedId } = rental.get();
    const isTracked = tracked?.id === booking.id;

    if (booking.state !== 'active') {
      if (isTracked) await finish(booking);
      if (isTracked || booking.id === endedId) await doorAlerts.follow(booking);
      return;
    }

    const changes = changesFor(rental.get(), booking);
    if (!changes) return;
    await rental.change(changes);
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
    await rental.change({ booking: { ...booking, beach: newerBeach(booking.beach, beach) } });
    await recall.announce();
    await recall.tellServer();
  }

  /** A locked phone keeps no socket, so this is how it learns of the flag and the door. */
  async function handleUploadReply(bookingId, reply) {
    const { state, phase, revision, flag, flagSince, flagUpdatedAt } = reply;
    const { booking, reopenSentAt, awaitsSignal } = rental.get();
    if (booking?.id !== bookingId) return;
    if (state !== 'active') {
      await finish({ id: bookingId, revision });
      return;
    }
    if (awaitsSignal) {
      await Promise.all([rental.change({ awaitsSignal: false }), alerts.signalBack()]);
    }
    const reopenNeverArrived =
      phase === 'break' && reopenSentAt && clock.now() - reopenSentAt > 2 * timeouts.requestMs;
    if (reopenNeverArrived) await resumeBreak();

    if (flagUpdatedAt !== booking.beach.flagUpdatedAt) {
      await handleBeachUpdate({ ...booking.beach, flag, flagSince, flagUpdatedAt });
    }
    await recall.tellServer();
    if (revision > booking.revision) await api.bookings.show(bookingId).then(follow, () => {});
  }

  /** Runs `send`, which asks for the door to open. A break ends even if the reply is lost. */
  async function watchUnlock(bookingId, send) {
    const { booking } = rental.get();
    if (booking?.id !== bookingId) return send();

    const endsBreak = isOnBreak(rental.get());
    if (endsBreak) {
      await rental.change({
        reopenSentAt: clock.now(),
        breakEndedAt: clock.now(),
        ...withFlagAsKnown(booking.beach),
      });
      syncTracking();
    }
    try {
      return await send();
    } catch (error) {
      if (error.code === 'no_connection') await rental.change({ awaitsSignal: true });
      if (error.isRefusal && endsBreak) await resumeBreak();
      throw error;
    }
  }

  async function resumeBreak() {
    const { booking } = rental.get();
    if (booking?.phase !== 'break') return;
    await rental.change({ ...NO_RENTAL, booking });
    await syncTracking();
  }

  /** Alerts first and uploads second, so that no alarm waits for the network. */
  async function receiveFixes(fixes) {
    await ready;
    const { booking } = rental.get();
    if (!booking || isOnBreak(rental.get())) return syncTracking();

    const isSampled = await takeFixes({ rental, alerts, reminders, queue, clock, device }, fixes);
    await recall.announce();
    const calls = [help.send()];

    if (
      isSampled ||
      (rental.get().awaitsSignal && fixes.length === 0) ||
      clock.now() - calledServerAt >= MINUTE
    ) {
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
    watchUnlock,
    uploadPositions: queue.upload,
    catchUp: () => Promise.all([help.send(), queue.upload().then(recall.tellServer)]),
    headBack,
    leaveDoor: () => rental.change({ doorLeftFor: rental.get().booking.unlock.id }),
    finishBriefing: () => rental.change({ needsBriefing: false }),
    forget,
  };
}
