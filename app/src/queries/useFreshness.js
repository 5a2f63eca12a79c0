import { DAY } from '@paddlehatch/rules';

import { useServices, useUiState } from '../stores/services';

/** Query options for what live events keep up to date. Without them, it is polled. */
export function useFreshness() {
  const { timeouts } = useServices();
  const hasLiveEvents = useUiState((state) => state.hasLiveEvents);
  return hasLiveEvents
    ? { staleTime: DAY, refetchInterval: false }
    : { staleTime: timeouts.pollMs, refetchInterval: timeouts.pollMs };
}
