import { SECOND } from '@paddlehatch/rules';

const MAX_AGE_MS = SECOND;

/** Keeps an answer that many phones ask for at once, for a second or until something changes. */
export function createBriefCache(clock) {
  const entries = new Map();

  function remember(name, build) {
    const now = clock.now();
    const entry = entries.get(name);
    if (entry && now - entry.builtAt <= MAX_AGE_MS) return entry.answer;

    const answer = build(now);
    entries.set(name, { builtAt: now, answer });
    return answer;
  }

  return { remember, clear: () => entries.clear() };
}
