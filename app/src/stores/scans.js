import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { createSavedState } from '../tracking/savedState';

const REMEMBERED_MINUTES = 15;

/** The door that was scanned last, so that nobody is asked to scan it again. */
export function createScans({ storage, clock }) {
  const state = createSavedState({ storage, key: 'scan', initial: { code: null, at: 0 } });
  return {
    loaded: state.loaded,
    remember: (code) => state.change({ code, at: clock.now() }),
    isRecent: (code) =>
      state.get().code === code &&
      differenceInMinutes(clock.now(), state.get().at) < REMEMBERED_MINUTES,
  };
}
