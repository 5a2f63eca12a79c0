import { useServices } from '../stores/services';
import { useOperatorMutation, useOperatorPages, useOperatorQuery } from './operator';

export function useBeaches(filter) {
  return useOperatorPages({
    field: 'beaches',
    filter,
    load: useServices().api.operator.beaches,
  });
}

export function useBeach(id) {
  const { api } = useServices();
  return useOperatorQuery({
    key: ['beach', id],
    queryFn: () => api.operator.beach(id),
    enabled: Boolean(id),
  });
}

/** Adds a beach if there is no `id`. */
export function useSaveBeach(id, options) {
  const { api } = useServices();
  return useOperatorMutation(
    (beach) => (id ? api.operator.editBeach(id, beach) : api.operator.addBeach(beach)),
    options,
  );
}

export function useSetFlag(id, options) {
  const { api } = useServices();
  return useOperatorMutation((conditions) => api.operator.setFlag(id, conditions), options);
}

export function useSetClosure(id) {
  const { api } = useServices();
  return useOperatorMutation((closure) => api.operator.setClosure(id, closure));
}

export function useLiftClosure(id) {
  const { api } = useServices();
  return useOperatorMutation(() => api.operator.liftClosure(id));
}
