import { alertText } from '@paddlehatch/rules';

import { listenLive } from '../api/live';
import { links } from '../utils/routes';
import { bookingKeys, storeBooking, updateBookings } from './bookingCache';
import { lockerKeys, patchMap } from './lockers';
import { operatorKeys } from './operator';
import { paymentKeys } from './payments';

function eventHandlers({ device, i18n, queryCache, tracker }) {
  const queryClient = queryCache.client;
  const refetch = (queryKey) => queryClient.invalidateQueries({ queryKey });

  return {
    booking(booking) {
      storeBooking({ queryCache, tracker }, booking);
      refetch(paymentKeys.history);
    },

    // Every phone hears these two, so the map is patched in place rather than fetched again.
    beach(beach) {
      tracker.handleBeachUpdate(beach);
      patchMap(queryClient, 'beaches', [beach]);
      updateBookings(queryClient, (booking) =>
        booking.beach.id === beach.id ? { ...booking, beach } : booking,
      );
      refetch(lockerKeys.slotsOnBeach(beach.id));
    },

    lockers(lockers) {
      patchMap(queryClient, 'lockers', lockers);
      updateBookings(queryClient, (booking) => {
        const locker = lockers.find(({ id }) => id === booking.lockerId);
        // A rental's door comes with the booking's own events, in step with its phase.
        return locker && booking.state === 'reserved' ? { ...booking, locker } : booking;
      });
      refetch(bookingKeys.allAlternatives);
      for (const locker of lockers) refetch(lockerKeys.slotsAt(locker));
    },

    operations: () => refetch(operatorKeys.all),

    alert(alert) {
      const { title, place } = alertText(i18n.t, alert);
      const urgency = alert.urgent ? 'alarm' : 'reminder';
      device.notifications.show({
        id: alert.id,
        title,
        body: place,
        urgency,
        link: links.alert(alert),
      });
      refetch(operatorKeys.all);
    },
  };
}

/** Keeps what is shown up to date by live events. Returns `stop`. */
export function startLiveUpdates(services) {
  const { api, device, serverUrl, timeouts, tokens, queryCache, uiStore, tracker } = services;

  // Whatever is fetched before we listen must be fetched again, so at first it waits a moment.
  let areReadsHeld = true;
  let releaseReads;
  api.holdReadsUntil(
    new Promise((resolve) => (releaseReads = resolve)).then(() => (areReadsHeld = false)),
  );
  const releaseTimer = setTimeout(releaseReads, timeouts.firstConnectionMs);

  // An event can be missed, so everything is fetched again after any gap.
  function catchUp() {
    queryCache.client.removeQueries({ queryKey: bookingKeys.each, type: 'inactive' });
    queryCache.client.invalidateQueries();
    tracker.catchUp();
  }

  const stopListening = listenLive({
    serverUrl,
    tokens,
    handlers: eventHandlers(services),
    onUp() {
      uiStore.setHasLiveEvents(true);
      if (areReadsHeld) tracker.catchUp();
      else catchUp();
      releaseReads();
    },
    onDown() {
      uiStore.setHasLiveEvents(false);
      releaseReads();
    },
  });
  const stopWatchingScreen = device.screen.watch((isOn) => {
    if (isOn) tracker.catchUp();
  });
  const stopWatchingNetwork = device.network.watch(`${serverUrl}/api/health`, (isOnline) => {
    if (isOnline && !uiStore.store.getState().isOnline) catchUp();
    uiStore.setOnline(isOnline);
  });

  return () => {
    clearTimeout(releaseTimer);
    releaseReads();
    uiStore.setHasLiveEvents(false);
    stopListening();
    stopWatchingScreen();
    stopWatchingNetwork();
  };
}
