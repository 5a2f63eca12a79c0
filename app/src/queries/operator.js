// What the operator's resources share: any change can show in any of them, so they refetch together.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../stores/services';
import { useFreshness } from './useFreshness';
import { usePages } from './usePages';

export const operatorKeys = { all: ['operator'] };

export function useOperatorQuery({ key, queryFn, enabled }) {
  const { timeouts } = useServices();
  // No live event tells of midnight, or of a beach opening.
  const refetchInterval = useFreshness().refetchInterval || timeouts.slowPollMs;
  return useQuery({ queryKey: [...operatorKeys.all, ...key], queryFn, enabled, refetchInterval });
}

export function useOperatorPages({ field, filter, load }) {
  return usePages({
    queryKey: [...operatorKeys.all, field, filter],
    field,
    loadPage: (page) => load({ ...filter, page }),
    refetchInterval: useFreshness().refetchInterval,
  });
}

export function useOperatorMutation(mutationFn, { onSuccess, onError } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (result) => onSuccess?.(result),
    onError,
    // Also after a failure: the change may have been made and only its reply lost.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: operatorKeys.all });
    },
  });
}
