import { createStore } from 'zustand/vanilla';

/** What is true of the app as a whole, whichever screen is showing. */
export function createShell() {
  const store = createStore(() => ({
    isOnline: true,
    // `{screen, params}` that a link or a notification asked for. It waits through sign-in.
    destination: null,
    toast: null,
  }));

  return {
    store,
    setOnline: (isOnline) => store.setState({ isOnline }),
    headFor: (destination) => store.setState({ destination }),
    showToast: (toast) => store.setState({ toast }),
  };
}
