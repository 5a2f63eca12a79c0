import { useServices } from '../stores/services';
import { useOperatorMutation, useOperatorPages } from './operator';

export function useOpenAlerts() {
  return useOperatorPages({ field: 'alerts', load: useServices().api.operator.alerts });
}

export function useDismissAlert(id) {
  const { api } = useServices();
  return useOperatorMutation(() => api.operator.dismissAlert(id));
}

export function useAcknowledgeAlert(id) {
  const { api } = useServices();
  return useOperatorMutation(() => api.operator.acknowledgeAlert(id));
}
