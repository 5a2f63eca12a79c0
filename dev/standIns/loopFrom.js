import { pointFrom, SECOND } from '@paddlehatch/rules';

const STEPS = 100;

/** The positions of a 50-minute paddle that leaves the locker eastward and comes back. */
export function loopFrom(locker, { endAt }) {
  return Array.from({ length: STEPS + 1 }, (_, step) => {
    const angle = (Math.PI * step) / STEPS;
    const metres = 390 * Math.sin(angle) + 130 * Math.sin(3 * angle);
    const at = new Date(endAt - (STEPS - step) * 30 * SECOND).toISOString();
    return { ...pointFrom(locker, metres, 20 + (135 * step) / STEPS), accuracyM: 5, at };
  });
}
