import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../stores/services';
import { usePages } from './usePages';
import { usePollInterval } from './usePollInterval';

export const bookingKeys = {
  all: ['bookings'],
  list: ['bookings', 'list'],
  one: (id) => ['bookings', id],
  alternatives: (id) => ['bookings', id, 'alternatives'],
};

export function listedBookings(queryClient) {
  const pages = queryClient.getQueryData(bookingKeys.list)?.pages ?? [];
  return pages.flatMap((page) => page.bookings);
}

export function useBookingList() {
  const { api } = useServices();
  return usePages({
    queryKey: bookingKeys.list,
    field: 'bookings',
    loadPage: (page) => api.bookings.list({ page }),
    refetchInterval: usePollInterval(),
  });
}

/** Starts from what the phone already knows, so that an active rental shows offline too. */
export function useBooking(id) {
  const { api, tracker } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: bookingKeys.one(id),
    queryFn: () => api.bookings.show(id),
    enabled: Boolean(id),
    refetchInterval: usePollInterval(),
    initialDataUpdatedAt: 0,
    initialData() {
      const known = [tracker.store.getState().booking, ...listedBookings(queryClient)];
      return known.find((booking) => booking && booking.id === id);
    },
  });

  const booking = query.data;
  useEffect(() => {
    if (booking) tracker.follow(booking);
  }, [booking, tracker]);
  return query;
}

export function useAlternatives(id) {
  const { api } = useServices();
  return useQuery({
    queryKey: bookingKeys.alternatives(id),
    queryFn: () => api.bookings.alternatives(id),
  });
}

/** Returns a function that shows a booking from a reply at once. */
export function useStoreBooking() {
  const { tracker } = useServices();
  const queryClient = useQueryClient();
  return (booking) => {
    queryClient.setQueryData(bookingKeys.one(booking.id), booking);
    tracker.follow(booking);
    // The door may have moved since the reply was written.
    queryClient.invalidateQueries({ queryKey: bookingKeys.all });
  };
}

/** For a call that answers with the changed booking. */
function useBookingMutation(mutationFn, { onSuccess } = {}) {
  const queryClient = useQueryClient();
  const storeBooking = useStoreBooking();
  return useMutation({
    mutationFn,
    onSuccess(booking) {
      storeBooking(booking);
      onSuccess?.(booking);
    },
    onError() {
      queryClient.invalidateQueries({ queryKey: bookingKeys.all });
    },
  });
}

/** `purpose` is 'checkIn', 'reopen' or 'startReturn'. */
export function useUnlockDoor(id, purpose) {
  const { api } = useServices();
  return useBookingMutation((body) => {
    if (purpose === 'checkIn') return api.bookings.checkIn(id, body);
    if (purpose === 'reopen') return api.bookings.reopen(id, body);
    return api.bookings.startReturn(id, body);
  });
}

export function useConfirmKit(id, options) {
  const { api } = useServices();
  return useBookingMutation((items) => api.bookings.confirmKit(id, items), options);
}

export function useCallReturnOff(id, options) {
  const { api } = useServices();
  return useBookingMutation(() => api.bookings.keepPaddling(id), options);
}

export function useCancelForRefund(id) {
  const { api } = useServices();
  return useBookingMutation(() => api.bookings.cancel(id));
}

export function useSwitchLocker(id, options) {
  const { api } = useServices();
  return useBookingMutation((lockerId) => api.bookings.switchLocker(id, lockerId), options);
}
