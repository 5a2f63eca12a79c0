import { useServices, useUiState } from '../stores/services';

/** A `refetchInterval` for what live events normally keep up to date. */
export function usePollInterval() {
  const { timeouts } = useServices();
  const hasLiveEvents = useUiState((state) => state.hasLiveEvents);
  return hasLiveEvents ? false : timeouts.pollMs;
}
