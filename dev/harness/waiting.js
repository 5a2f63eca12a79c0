import { setTimeout as sleep } from 'node:timers/promises';

/** Asks until the answer is truthy, and returns that answer. */
export async function eventually(ask, timeoutMs = 10_000) {
  // Made here, so that its stack names the caller.
  const timeout = new Error('What was waited for never came true.');
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const answer = await ask();
    if (answer) return answer;
    await sleep(10);
  }
  throw timeout;
}

/** Holds up whoever calls `pass` until `open` is called. */
export function createGate() {
  const gate = { waiting: 0 };
  const opened = new Promise((resolve) => (gate.open = resolve));
  gate.pass = () => {
    gate.waiting += 1;
    return opened;
  };
  return gate;
}

export function atOnce(count, act) {
  return Promise.all(Array.from({ length: count }, (_, index) => act(index)));
}
