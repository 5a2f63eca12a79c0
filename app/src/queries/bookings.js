import { hasEnded, itemsReportedMissing, kitWithout, SECOND } from '@paddlehatch/rules';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { compareAsc } from 'date-fns/compareAsc';
import { compareDesc } from 'date-fns/compareDesc';
import { useEffect } from 'react';

import { useServices } from '../stores/services';
import { bookingKeys, listedBookings, storeBooking } from './bookingCache';
import { useFreshness } from './useFreshness';
import { usePages } from './usePages';

const GROUP_ORDER = { active: 0, reserved: 1 };

/** Active, then upcoming, then past. A booking can change its group without a refetch. */
function inListOrder(one, other) {
  const byGroup = (GROUP_ORDER[one.state] ?? 2) - (GROUP_ORDER[other.state] ?? 2);
  if (byGroup !== 0) return byGroup;
  return hasEnded(one)
    ? compareDesc(one.closedAt, other.closedAt)
    : compareAsc(one.startAt, other.startAt);
}

export function useBookingList() {
  const { api } = useServices();
  return usePages({
    queryKey: bookingKeys.list,
    field: 'bookings',
    compare: inListOrder,
    loadPage: (page) => api.bookings.list({ page }),
    ...useFreshness(),
  });
}

/** Starts from what the phone already knows, so that an active rental shows offline too. */
export function useBooking(id) {
  const { api, tracker } = useServices();
  const queryClient = useQueryClient();
  const findListed = () => listedBookings(queryClient).find((listed) => listed.id === id);

  const query = useQuery({
    queryKey: bookingKeys.one(id),
    queryFn: () => api.bookings.show(id),
    enabled: Boolean(id),
    ...useFreshness(),
    initialData() {
      const tracked = tracker.store.getState().booking;
      return tracked && tracked.id === id ? tracked : findListed();
    },
    initialDataUpdatedAt() {
      const list = queryClient.getQueryState(bookingKeys.list);
      const isListCurrent = list?.fetchStatus === 'idle' && !list.isInvalidated;
      return isListCurrent && findListed() ? list.dataUpdatedAt : 0;
    },
  });

  const booking = query.data;
  useEffect(() => {
    if (booking) tracker.follow(booking);
  }, [booking, tracker]);
  return query;
}

export function useAlternatives(booking, { enabled }) {
  const { api } = useServices();
  return useQuery({
    queryKey: bookingKeys.alternatives(booking),
    queryFn: () => api.bookings.alternatives(booking.id),
    enabled,
    refetchInterval: 30 * SECOND,
  });
}

export function useTrip(id) {
  const { api, tracker } = useServices();
  return useQuery({
    queryKey: bookingKeys.trip(id),
    async queryFn() {
      await tracker.uploadPositions();
      return api.bookings.trip(id);
    },
  });
}

export function useAddedTimeOffer(booking) {
  const { api } = useServices();
  return useQuery({
    queryKey: bookingKeys.addedTimeOffer(booking),
    queryFn: () => api.checkout.addedTimeOffer(booking.id),
  });
}

/** For a call that answers with the changed booking. */
function useBookingMutation(mutationFn, { onSuccess } = {}) {
  const queryClient = useQueryClient();
  const services = useServices();
  return useMutation({
    mutationFn,
    onSuccess(booking) {
      // First, so that a sheet is closed before the screen under it changes.
      onSuccess?.(booking);
      storeBooking(services, booking);
    },
    onError() {
      queryClient.invalidateQueries({ queryKey: bookingKeys.all });
    },
  });
}

export function useUnlockDoor(booking, purpose) {
  const { api, tracker } = useServices();

  function send(proof) {
    if (purpose === 'check_in') return api.bookings.checkIn(booking.id, proof);
    if (purpose === 'reopen') return api.bookings.reopen(booking.id, proof);

    const request = { ...proof, items: kitWithout(itemsReportedMissing(booking)) };
    if (purpose === 'break') return api.bookings.takeBreak(booking.id, request);
    return api.bookings.startReturn(booking.id, request);
  }

  return useBookingMutation((proof) => tracker.watchUnlock(booking.id, () => send(proof)));
}

export function useFinishFromBreak(id, options) {
  const { api } = useServices();
  return useBookingMutation(() => api.bookings.finish(id), options);
}

export function useSayDoorIsOpen(id) {
  const { api } = useServices();
  return useBookingMutation(() => api.bookings.sayDoorIsOpen(id));
}

export function useConfirmKit(id) {
  const { api } = useServices();
  return useBookingMutation((items) => api.bookings.confirmKit(id, items));
}

export function useCallOff({ id, phase }) {
  const { callBreakOff, callReturnOff } = useServices().api.bookings;
  return useBookingMutation((reason) =>
    phase === 'stowing' ? callBreakOff(id, reason) : callReturnOff(id, reason),
  );
}

export function useCancelForRefund(id, options) {
  const { api } = useServices();
  return useBookingMutation(() => api.bookings.cancel(id), options);
}

export function useSwitchLocker(id, options) {
  const { api } = useServices();
  return useBookingMutation((lockerId) => api.bookings.switchLocker(id, lockerId), options);
}
