import { createStore } from 'zustand/vanilla';

/**
 * State that outlives the app. A change takes effect in memory at once and is then written, so
 * runs of the background task that overlap never read what another is about to replace.
 */
export function createSavedState({ storage, key, initial, upgrade = (saved) => saved }) {
  const store = createStore(() => initial);
  // A full disk must not get in the way of an alarm.
  const save = () => storage.write(key, store.getState()).catch(console.warn);

  return {
    store,
    save,
    loaded: storage.read(key).then((saved) => store.setState(saved ? upgrade(saved) : initial)),
    get: store.getState,
    change(changes) {
      store.setState(changes);
      return save();
    },
  };
}
