// Lockers as an operator works with them.
import { useServices } from '../stores/services';
import { useOperatorMutation, useOperatorPages, useOperatorQuery } from './operator';

export function useFleet(filter) {
  return useOperatorPages({
    field: 'lockers',
    filter,
    load: useServices().api.operator.lockers,
  });
}

export function useLocker(id) {
  const { api } = useServices();
  return useOperatorQuery({
    key: ['locker', id],
    queryFn: () => api.operator.locker(id),
    enabled: Boolean(id),
  });
}

/** Adds a locker to the beach if there is no `id`. */
export function useSaveLocker({ id, beachId }, options) {
  const { api } = useServices();
  return useOperatorMutation(
    (site) =>
      id ? api.operator.editLocker(id, site) : api.operator.addLocker({ ...site, beachId }),
    options,
  );
}

export function useSetOutOfService(id, options) {
  const { api } = useServices();
  return useOperatorMutation((outOfService) => api.operator.setService(id, outOfService), options);
}

export function useOpenRemotely(id, options) {
  const { api } = useServices();
  return useOperatorMutation(() => api.operator.openLocker(id), options);
}

export function useReplaceRelayUrl(id) {
  const { api } = useServices();
  return useOperatorMutation(() => api.operator.replaceRelayUrl(id));
}

export function useRetireLocker(id, options) {
  const { api } = useServices();
  return useOperatorMutation(() => api.operator.retireLocker(id), options);
}
