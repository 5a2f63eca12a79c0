import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

/** What `startApp` built: the device, the API, the tracker and the stores. */
export function useServices() {
  return use(ServicesContext);
}

export function useSession(select) {
  return useStore(useServices().session.store, select);
}

export function useUiState(select) {
  return useStore(useServices().uiStore.store, select);
}

export function useRental(select) {
  return useStore(useServices().tracker.store, select);
}

/** The payment that is under way, or whose end the renter has not seen yet. */
export function usePayment() {
  return useStore(useServices().checkout.store, (state) => state.payment);
}
