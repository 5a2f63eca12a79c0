import { focusManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { bookingKeys } from './bookingCache';

// What the app needs in order to start without a connection: the query's key, by its key on disk.
const KEPT_OFFLINE = { profile: ['profile'], map: ['map'], bookings: bookingKeys.list };

/** The cache of what the server has said. */
export function createQueryCache({ storage, screen }) {
  const client = new QueryClient({
    queryCache: new QueryCache({
      onError({ code }) {
        if (code === 'operators_only') client.invalidateQueries({ queryKey: KEPT_OFFLINE.profile });
      },
    }),
    defaultOptions: {
      queries: {
        // A call is always tried, so that being offline is a failure that a screen can show.
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        // A live event can be missed while the app is off screen.
        refetchOnWindowFocus: 'always',
      },
      // Dropped at once, since one of them holds a card.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  focusManager.setEventListener((setFocused) => {
    setFocused(screen.isOn());
    return screen.watch(setFocused);
  });

  async function restore() {
    for (const [name, queryKey] of Object.entries(KEPT_OFFLINE)) {
      const saved = await storage.read(name);
      if (saved) client.setQueryData(queryKey, saved, { updatedAt: 0 });
    }
  }

  async function clear() {
    client.clear();
    savedReservations = null;
    await Promise.all(Object.keys(KEPT_OFFLINE).map((name) => storage.remove(name)));
  }

  /** A `queryFn` whose answer is also written to the disk. */
  function keptOffline(load) {
    return async ({ queryKey: [name], signal }) => {
      const data = await load();
      // Signing out aborts the query, and must leave nothing behind.
      if (!signal.aborted) await storage.write(name, data).catch(console.warn);
      return data;
    };
  }

  let savedReservations = null;

  /** Writes them only when they have changed. The tracker keeps the active booking. */
  function keepReservations(bookings) {
    const reserved = bookings.filter((booking) => booking.state === 'reserved');
    if (JSON.stringify(reserved) === savedReservations) return;
    savedReservations = JSON.stringify(reserved);
    const list = { pages: [{ bookings: reserved, nextPage: null }], pageParams: [1] };
    const written =
      reserved.length > 0 ? storage.write('bookings', list) : storage.remove('bookings');
    written.catch(console.warn);
  }

  return { client, keepReservations, restore, clear, keptOffline };
}

export function QueryCacheProvider({ queryCache, children }) {
  return <QueryClientProvider client={queryCache.client}>{children}</QueryClientProvider>;
}
