import { lockerClosedRefusal, MINUTE, rentNowRefusal, SECOND } from '@paddlehatch/rules';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices, useUiState } from '../stores/services';

export const lockerKeys = {
  map: ['map'],
  allSlots: ['slots'],
  slotsOnBeach: (beachId) => ['slots', beachId],
  slotsAt: (locker) => ['slots', locker.beachId, locker.id],
};

function availabilityOf(place, now) {
  if (lockerClosedRefusal(place.locker)) return 'closed';
  return rentNowRefusal(place, now) ? 'later' : 'free';
}

function joinBeaches({ asOf, beaches, lockers }) {
  const beachesById = new Map(beaches.map((beach) => [beach.id, beach]));
  return {
    asOf,
    lockers: lockers.flatMap((locker) => {
      const beach = beachesById.get(locker.beachId);
      return beach && !locker.retired
        ? { ...locker, beach, availability: availabilityOf({ locker, beach }, asOf) }
        : [];
    }),
  };
}

/** Every locker, each with its beach. While `isOffline`, they are as they were last fetched. */
export function useLockerMap() {
  const { api, queryCache } = useServices();
  const isOnline = useUiState((state) => state.isOnline);
  const hasLiveEvents = useUiState((state) => state.hasLiveEvents);
  const isFocused = useIsFocused();
  // No live event tells that a beach has opened or that a booking has drawn near.
  const intervalMs = hasLiveEvents ? MINUTE : 30 * SECOND;

  const query = useQuery({
    queryKey: lockerKeys.map,
    queryFn: queryCache.keptOffline(api.checkout.map),
    select: joinBeaches,
    staleTime: 30 * SECOND,
    refetchInterval: isFocused && intervalMs,
  });
  return { query, isOffline: !isOnline || query.isError };
}

export function useSlots(locker, hours) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...lockerKeys.slotsAt(locker), hours],
    queryFn: () => api.checkout.slots(locker.id, hours),
    placeholderData: keepPreviousData,
    refetchInterval: 30 * SECOND,
  });
}

/** Replaces or adds these entries in the map's `list`, which is 'beaches' or 'lockers'. */
export function patchMap(queryClient, list, changed) {
  queryClient.setQueryData(lockerKeys.map, (map) => {
    if (!map) return map;
    const byId = new Map([...map[list], ...changed].map((entry) => [entry.id, entry]));
    return { ...map, [list]: [...byId.values()] };
  });
}
