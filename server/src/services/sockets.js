const PING_EVERY_MS = 15_000;
const MISSED_PINGS_ALLOWED = 2;
const MAX_UNSENT_BYTES = 1_000_000;

/** What a peer does not read would otherwise pile up in our memory. */
export function dropIfNotReading(socket) {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
}

/** Pings a WebSocket server's clients and drops those that fall silent. Returns `stop`. */
export function dropSilentSockets(sockets, ping) {
  const missed = new WeakMap();
  sockets.on('connection', (socket) => {
    const markHeard = () => missed.delete(socket);
    socket.on('message', markHeard).on('pong', markHeard);
    // Each of their pings queues a pong.
    socket.on('ping', () => dropIfNotReading(socket));
  });

  const timer = setInterval(() => {
    for (const socket of sockets.clients) {
      const count = missed.get(socket) ?? 0;
      missed.set(socket, count + 1);
      if (count > MISSED_PINGS_ALLOWED) socket.terminate();
      else ping(socket);
    }
  }, PING_EVERY_MS);

  return () => clearInterval(timer);
}
