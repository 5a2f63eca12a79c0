import { useCallback, useSyncExternalStore } from 'react';

import { useRental, useServices } from '../stores/services';

/** A string, number or boolean that depends on the time. It redraws only when that changes. */
export function useClockValue(valueAt) {
  const { clock, timeouts } = useServices();
  const subscribe = useCallback(
    (onTick) => {
      const timer = setInterval(onTick, timeouts.tickMs);
      return () => clearInterval(timer);
    },
    [timeouts],
  );
  return useSyncExternalStore(subscribe, () => valueAt(clock.now()));
}

/** The same, for a value that also depends on what the tracker knows. */
export function useRentalAndClock(valueOf) {
  const { tracker, clock } = useServices();
  useRental((rental) => valueOf(rental, clock.now()));
  return useClockValue((now) => valueOf(tracker.store.getState(), now));
}
