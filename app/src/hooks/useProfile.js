import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

export function useProfile() {
  return useQuery(useServices().serverData.profileQuery);
}

export function useTerms() {
  const { api } = useServices();
  return useQuery({ queryKey: ['terms'], queryFn: api.account.terms });
}
