import { SECOND } from '@paddlehatch/rules';

/** Keeps an answer that many phones ask for at once, for a second or until something changes. */
export function createBriefCache(clock) {
  const entries = new Map();
  return {
    remember(name, build) {
      const now = clock.now();
      const isFresh = entries.has(name) && now - entries.get(name).builtAt <= SECOND;
      if (!isFresh) entries.set(name, { builtAt: now, answer: build(now) });
      return entries.get(name).answer;
    },
    clear: () => entries.clear(),
  };
}
