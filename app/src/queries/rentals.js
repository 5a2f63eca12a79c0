// Bookings as an operator works with them.
import { useServices } from '../stores/services';
import { useOperatorMutation, useOperatorPages, useOperatorQuery } from './operator';

export function useRentals(filter) {
  return useOperatorPages({
    field: 'rentals',
    filter,
    load: useServices().api.operator.rentals,
  });
}

export function useRentalRecord(id) {
  const { api } = useServices();
  return useOperatorQuery({ key: ['rental', id], queryFn: () => api.operator.rental(id) });
}

export function useCloseRental(id, options) {
  const { api } = useServices();
  return useOperatorMutation((kitIsBack) => api.operator.closeRental(id, kitIsBack), options);
}

export function useCancelRental(id, options) {
  const { api } = useServices();
  return useOperatorMutation((reason) => api.operator.cancelRental(id, reason), options);
}

export function useOpenForReturn(id, options) {
  const { api } = useServices();
  return useOperatorMutation(() => api.operator.openForReturn(id), options);
}

export function useSetBlocked(id, options) {
  const { api } = useServices();
  return useOperatorMutation((blocked) => api.operator.setBlocked(id, blocked), options);
}

export function useGrantRefund(id, options) {
  const { api } = useServices();
  return useOperatorMutation((refund) => api.operator.refund(id, refund), options);
}

export function useDecideRefund(refundId) {
  const { api } = useServices();
  return useOperatorMutation((approved) => api.operator.decideRefund(refundId, approved));
}

export function useRetryRefund(refundId, options) {
  const { api } = useServices();
  return useOperatorMutation(() => api.operator.retryRefund(refundId), options);
}
