import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../stores/services';
import { lockerKeys } from './lockers';
import { profileKeys } from './profile';
import { usePages } from './usePages';

export const paymentKeys = { history: ['payments'], cards: ['cards'] };

export function usePaymentHistory() {
  const { api } = useServices();
  return usePages({
    queryKey: paymentKeys.history,
    field: 'payments',
    loadPage: (page) => api.account.payments({ page }),
  });
}

export function useSavedCards() {
  const { api } = useServices();
  return useQuery({
    queryKey: paymentKeys.cards,
    queryFn: api.account.cards,
    select: ({ cards }) => cards,
  });
}

export function useRemoveCard(cardId, { onSuccess }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.account.removeCard(cardId),
    onSuccess,
    onSettled: () => queryClient.invalidateQueries({ queryKey: paymentKeys.cards }),
  });
}

/** An order was refused, so what the renter was shown may be out of date. */
export function refetchOffers(queryClient) {
  for (const queryKey of [lockerKeys.map, lockerKeys.allSlots, profileKeys.all]) {
    queryClient.invalidateQueries({ queryKey });
  }
}
