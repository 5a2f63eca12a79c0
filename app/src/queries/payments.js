import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../stores/services';
import { storeBooking } from './bookingCache';
import { lockerKeys } from './lockers';
import { profileKeys } from './profile';
import { usePages } from './usePages';

export const paymentKeys = { all: ['payments'] };

export function usePaymentHistory() {
  const { api } = useServices();
  return usePages({
    queryKey: paymentKeys.all,
    field: 'payments',
    loadPage: (page) => api.account.payments({ page }),
  });
}

/** Runs any call whose answer is a booking or a pending payment. */
export function usePaymentCall({ onPending, onBooked, onRefused }) {
  const queryClient = useQueryClient();
  const services = useServices();
  return useMutation({
    mutationFn: (call) => call(),
    onSuccess(answer) {
      if (answer.status === 'pending') {
        onPending(answer);
        return;
      }
      storeBooking(services, answer);
      onBooked(answer);
    },
    onError(error) {
      if (!error.isRefusal) return;
      for (const queryKey of [lockerKeys.map, lockerKeys.allSlots, profileKeys.all]) {
        queryClient.invalidateQueries({ queryKey });
      }
      onRefused(error);
    },
  });
}
