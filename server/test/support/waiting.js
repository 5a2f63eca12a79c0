import { setTimeout as sleep } from 'node:timers/promises';

/** Asks until the answer is truthy, and gives that answer. */
export async function eventually(ask, timeout = 15_000) {
  const deadline = Date.now() + timeout;
  while (Date.now() < deadline) {
    const answer = await ask();
    if (answer) return answer;
    await sleep(10);
  }
  throw new Error(`It never came true that ${ask}`);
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
