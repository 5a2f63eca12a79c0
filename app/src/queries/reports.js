import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../stores/services';
import { bookingKeys } from './bookingCache';
import { useOperatorMutation, useOperatorPages, useOperatorQuery } from './operator';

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

export function useReports(filter) {
  return useOperatorPages({ field: 'reports', filter, load: useServices().api.operator.reports });
}

export function useReport(id) {
  const { api } = useServices();
  return useOperatorQuery({ key: ['report', id], queryFn: () => api.operator.report(id) });
}

export function useResolveReport(id, options) {
  const { api } = useServices();
  return useOperatorMutation((note) => api.operator.resolveReport(id, note), options);
}
