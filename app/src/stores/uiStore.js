import { createStore } from 'zustand/vanilla';

/** What is true of the app as a whole, whichever screen is showing. */
export function createUiStore() {
  const store = createStore(() => ({ isOnline: true, hasLiveEvents: false, toast: null }));

  return {
    store,
    setOnline: (isOnline) => store.setState({ isOnline }),
    setHasLiveEvents: (hasLiveEvents) => store.setState({ hasLiveEvents }),
    showToast: (toast) => store.setState({ toast }),
  };
}
