import { useMutation } from '@tanstack/react-query';

import { useServices } from '../stores/services';
import { useOperatorQuery } from './operator';

export function useTakings(month) {
  const { api } = useServices();
  return useOperatorQuery({ key: ['takings', month], queryFn: () => api.operator.takings(month) });
}

export function useMailTakings(options) {
  const { api } = useServices();
  return useMutation({ ...options, mutationFn: (month) => api.operator.mailTakings(month) });
}
