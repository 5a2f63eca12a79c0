import { useStore } from 'zustand';

import { useServices } from '../stores/services';
import { helpStatus } from '../tracking/helpCall';

export function useHelpStatus(booking) {
  const { tracker } = useServices();
  return useStore(tracker.help.store, ({ unsent }) => helpStatus({ booking, unsent }));
}
