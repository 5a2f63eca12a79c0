import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

function everySecond(onTick) {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** A string, number or boolean that depends on the time. It redraws only when that changes. */
export function useTimed(valueAt) {
  const { clock } = useServices();
  return useSyncExternalStore(everySecond, () => valueAt(clock.now()));
}
