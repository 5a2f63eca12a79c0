import { useSyncExternalStore } from 'react';

import { useRental, useServices } from '../stores/services';

/** A string, number or boolean that depends on the time. It redraws only when that changes. */
export function useClockValue(valueAt) {
  const { ticker } = useServices();
  return useSyncExternalStore(ticker.subscribe, () => valueAt(ticker.now()));
}

/** The same, for a value that also depends on what the tracker knows. */
export function useRentalAndClock(valueOf) {
  const { tracker, ticker } = useServices();
  useRental((rental) => valueOf(rental, ticker.now()));
  return useClockValue((now) => valueOf(tracker.store.getState(), now));
}
