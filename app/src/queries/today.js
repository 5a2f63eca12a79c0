import { useServices } from '../stores/services';
import { useOperatorQuery } from './operator';

export function useToday() {
  return useOperatorQuery({ key: ['today'], queryFn: useServices().api.operator.today });
}
