import { useMutation, useQuery } from '@tanstack/react-query';

import { usePages } from './usePages';
import { useServices } from './useServices';

/** `name` is a call of `api.operator` that gives one thing: today, rental, beach or locker. */
export function useOperatorRecord(name, id) {
  const { api } = useServices();
  return useQuery({ queryKey: ['operator', name, id], queryFn: () => api.operator[name](id) });
}

/** `name` is alerts, rentals, beaches, lockers or reports. */
export function useOperatorList(name, filter) {
  const { api } = useServices();
  return usePages(['operator', name, filter], name, (page) =>
    api.operator[name]({ ...filter, page }),
  );
}

export function useOperatorAction(call, onDone) {
  const { api, serverData } = useServices();
  return useMutation({
    mutationFn: (argument) => call(api.operator, argument),
    onSuccess(result) {
      serverData.refetch('operator');
      onDone?.(result);
    },
  });
}
