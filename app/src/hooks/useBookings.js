import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePages } from './usePages';
import { useServices } from './useServices';

export function useBookingList() {
  const { api } = useServices();
  return usePages(['bookings', 'list'], 'bookings', (page) => api.bookings.list({ page }));
}

/** Starts from what the phone already knows, so that an active rental shows offline too. */
export function useBooking(id) {
  const { api, tracker, serverData } = useServices();
  const query = useQuery({
    queryKey: ['bookings', id],
    queryFn: () => api.bookings.show(id),
    enabled: Boolean(id),
    initialDataUpdatedAt: 0,
    initialData() {
      const pages = serverData.queries.getQueryData(['bookings', 'list'])?.pages ?? [];
      const known = [tracker.store.getState().booking, ...pages.flatMap((page) => page.bookings)];
      return known.find((booking) => booking && booking.id === id);
    },
  });

  const booking = query.data;
  useEffect(() => {
    if (booking) tracker.follow(booking);
  }, [booking, tracker]);

  return query;
}

/** `call(api.bookings, argument)` answers with the changed booking. */
export function useBookingChange(call, onDone) {
  const { api, serverData } = useServices();
  return useMutation({
    mutationFn: (argument) => call(api.bookings, argument),
    onSuccess(booking) {
      serverData.keepBooking(booking);
      onDone?.(booking);
    },
    onError: () => void serverData.refetch('bookings'),
  });
}
