import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../stores/services';
import { bookingKeys } from './bookingCache';
import { useOperatorMutation, useOperatorPages } from './operator';

export function useSendReport({ onSuccess }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (report) => api.bookings.report(report),
    async onSuccess() {
      // The screen underneath follows from the booking, which the report may have changed.
      await queryClient.invalidateQueries({ queryKey: bookingKeys.all });
      onSuccess();
    },
  });
}

export function useOpenReports() {
  return useOperatorPages({
    field: 'reports',
    load: useServices().api.operator.reports,
  });
}

export function useResolveReport(id) {
  const { api } = useServices();
  return useOperatorMutation(() => api.operator.resolveReport(id));
}
