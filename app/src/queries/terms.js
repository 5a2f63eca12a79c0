import { useQuery } from '@tanstack/react-query';

import { useServices } from '../stores/services';

export function useTerms() {
  const { api } = useServices();
  return useQuery({ queryKey: ['terms'], queryFn: api.account.terms });
}
