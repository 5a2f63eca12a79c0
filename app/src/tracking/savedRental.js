import { RANGE_AT_LOCKER } from '@paddlehatch/rules';

import { createSavedState } from './savedState';

export const NO_RENTAL = {
  booking: null,
  range: RANGE_AT_LOCKER,
  trail: [],
  // Whether distance control works with the phone locked. Null until that is known.
  hasBackgroundTracking: null,
  isHeadingBack: false,
  announced: null,
  recall: null,
  reportedRecall: null,
  endedId: null,
};

const FORMAT = 2;

/** Format 1 carries no number. */
function upgrade(saved) {
  if (saved.format === FORMAT) return saved;
  const { isGuarded, ...unchanged } = saved;
  return { ...unchanged, hasBackgroundTracking: isGuarded };
}

/** What the phone knows of the active rental, kept through restarts. */
export function createSavedRental(storage) {
  return createSavedState({
    storage,
    key: 'rental',
    initial: { ...NO_RENTAL, format: FORMAT },
    upgrade,
  });
}
