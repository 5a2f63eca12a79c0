import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';

// What the app needs in order to start without a connection. Each is a query key and a disk key.
const KEPT_OFFLINE = ['profile', 'map'];

/** The cache of what the server has said. */
export function createQueryCache({ storage, screen }) {
  const client = new QueryClient({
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
    for (const name of KEPT_OFFLINE) {
      const saved = await storage.read(name);
      if (saved) client.setQueryData([name], saved, { updatedAt: 0 });
    }
  }

  async function clear() {
    client.clear();
    await Promise.all(KEPT_OFFLINE.map((name) => storage.remove(name)));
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

  return { client, restore, clear, keptOffline };
}

export function QueryCacheProvider({ queryCache, children }) {
  return <QueryClientProvider client={queryCache.client}>{children}</QueryClientProvider>;
}
