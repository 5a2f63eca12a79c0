import { MINUTE } from '@paddlehatch/rules';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useServices, useShell } from './useServices';

function availabilityOf(locker, beach) {
  if (locker.state === 'out_of_service') return 'closed';
  const isFree = locker.state === 'available' && locker.online && !locker.booked && beach.openNow;
  return isFree ? 'free' : 'later';
}

function joinBeaches({ asOf, beaches, lockers }) {
  const beachesById = new Map(beaches.map((beach) => [beach.id, beach]));
  return {
    asOf,
    lockers: lockers.flatMap((locker) => {
      const beach = beachesById.get(locker.beachId);
      return beach ? { ...locker, beach, availability: availabilityOf(locker, beach) } : [];
    }),
  };
}

/** Every locker, each with its beach. While `isOffline`, they are as they were last fetched. */
export function useFleet() {
  const { serverData } = useServices();
  // No event tells that a beach has opened or that a booking has drawn near.
  const refetchInterval = useIsFocused() && MINUTE;
  const query = useQuery({ ...serverData.mapQuery, select: joinBeaches, refetchInterval });
  const isOnline = useShell((shell) => shell.isOnline);
  return { query, isOffline: !isOnline || query.isError };
}
