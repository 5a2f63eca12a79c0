/** The time that screens show. All read one value, so no two texts disagree about it. */
export function createTicker({ clock, timeouts }) {
  const listeners = new Set();
  let now = null;
  let timer = null;

  function tick() {
    now = clock.now();
    for (const listener of listeners) listener();
  }

  function subscribe(listener) {
    listeners.add(listener);
    timer ??= setInterval(tick, timeouts.tickMs);
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      clearInterval(timer);
      timer = null;
      now = null;
    };
  }

  return { subscribe, now: () => (now ??= clock.now()) };
}
