const PING_EVERY_MS = 15_000;
const MISSED_PINGS_ALLOWED = 2;

/** Pings a WebSocket server's clients and drops those that fall silent. Returns `stop`. */
export function dropSilentSockets(sockets, ping) {
  const missed = new WeakMap();
  function markHeard() {
    missed.delete(this);
  }
  sockets.on('connection', (socket) => socket.on('message', markHeard).on('pong', markHeard));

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
