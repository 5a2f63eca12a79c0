import { alertText, canFetchBelongings, SECOND } from '@paddlehatch/rules';

import { listenLive } from '../api/live';
import { alertDestination } from '../navigation/destinations';

const POLL_RENTALS_EVERY = 3 * SECOND;
const POLL_MAP_EVERY = 30 * SECOND;

function eventHandlers({ device, clock, i18n, serverData, tracker }) {
  const { queries, refetch } = serverData;

  // Every phone hears these, so the map is patched in place rather than fetched again.
  function patchMap(list, changed) {
    queries.setQueryData(['map'], (map) => {
      if (!map) return map;
      const byId = new Map([...map[list], ...changed].map((entry) => [entry.id, entry]));
      return { ...map, [list]: [...byId.values()] };
    });
  }

  // An active booking gets events of its own.
  const isAtStake = (booking) =>
    booking.state === 'reserved' || canFetchBelongings(booking, clock.now());

  function refetchBookingsIf(isAffected) {
    const list = queries.getQueryData(['bookings', 'list']);
    if (list?.pages.some((page) => page.bookings.some(isAffected))) refetch('bookings');
  }

  return {
    booking: () => refetch('bookings', 'payments'),
    operations: () => refetch('operator'),

    beach(beach) {
      tracker.hearBeach(beach);
      patchMap('beaches', [beach]);
      refetchBookingsIf((booking) => booking.beach.id === beach.id);
      queries.invalidateQueries({ queryKey: ['slots', beach.id] });
    },

    lockers(lockers) {
      patchMap('lockers', lockers);
      refetchBookingsIf(
        (booking) => isAtStake(booking) && lockers.some(({ id }) => id === booking.lockerId),
      );
      for (const { beachId, id } of lockers) {
        queries.invalidateQueries({ queryKey: ['slots', beachId, id] });
      }
    },

    alert(alert) {
      const { title, place } = alertText(i18n.t, alert);
      const urgency = alert.urgent ? 'alarm' : 'notice';
      const opens = alertDestination(alert);
      device.notifications.show({ id: alert.id, title, body: place, urgency, opens });
      refetch('operator');
    },
  };
}

/** Keeps what is shown up to date: by live events, and by polling while there are none. */
export function startLiveUpdates(services) {
  const { device, serverUrl, tokens, serverData, shell, tracker } = services;
  let isLive = false;

  // An event can be missed, so everything is fetched again after any gap.
  function catchUp() {
    serverData.queries.invalidateQueries();
    tracker.catchUp();
  }

  function poll(names, every) {
    const timer = setInterval(() => {
      if (isLive || !device.screen.isOn()) return;
      const predicate = ({ queryKey }) => names.includes(queryKey[0]);
      serverData.queries.invalidateQueries({ predicate }, { cancelRefetch: false });
    }, every);
    return () => clearInterval(timer);
  }

  const stops = [
    listenLive({
      serverUrl,
      tokens,
      handlers: eventHandlers(services),
      onUp() {
        isLive = true;
        catchUp();
      },
      onDown: () => (isLive = false),
    }),
    poll(['bookings', 'operator'], POLL_RENTALS_EVERY),
    poll(['map'], POLL_MAP_EVERY),
    device.screen.watch((isOn) => isOn && catchUp()),
    device.network.watch(`${serverUrl}/api/health`, (isOnline) => {
      if (isOnline && !shell.store.getState().isOnline) catchUp();
      shell.setOnline(isOnline);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
