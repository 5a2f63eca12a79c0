import { QueryClient } from '@tanstack/react-query';

// What the app needs in order to start without a connection.
const KEPT_OFFLINE = ['profile', 'map'];

/**
 * The cache of what the server has said. Keys start with profile, terms, map, slots, bookings,
 * payments or operator.
 */
export function createServerData({ device, api, tracker }) {
  const queries = new QueryClient({
    defaultOptions: {
      // A call is always tried, so that being offline is a failure that a screen can show.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      // Dropped at once, since one of them holds a card.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const refetch = (...names) =>
    Promise.all(names.map((name) => queries.invalidateQueries({ queryKey: [name] })));

  function keptOffline(name, load) {
    async function queryFn({ signal }) {
      const data = await load();
      if (!signal.aborted) await device.storage.write(name, data).catch(console.warn);
      return data;
    }
    return { queryKey: [name], queryFn, staleTime: 30_000 };
  }

  return {
    queries,
    refetch,
    profileQuery: keptOffline('profile', api.account.profile),
    mapQuery: keptOffline('map', api.checkout.map),

    async keepProfile(profile) {
      queries.setQueryData(['profile'], profile);
      await device.storage.write('profile', profile);
    },

    /** Shows a booking from a reply at once. The door may have moved since, so it refetches too. */
    keepBooking(booking) {
      queries.setQueryData(['bookings', booking.id], booking);
      tracker.follow(booking);
      refetch('bookings');
    },

    async restore() {
      for (const name of KEPT_OFFLINE) {
        const saved = await device.storage.read(name);
        if (saved) queries.setQueryData([name], saved, { updatedAt: 0 });
      }
    },

    async clear() {
      queries.clear();
      await Promise.all(KEPT_OFFLINE.map((name) => device.storage.remove(name)));
    },
  };
}
