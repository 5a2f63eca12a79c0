import { createSavedState } from '../tracking/savedState';

/** Reports that are written and not yet sent, kept through restarts. */
export function createDrafts({ storage, timeouts }) {
  const state = createSavedState({ storage, key: 'drafts', initial: { byName: {} } });
  let saveTimer = null;

  function keep(name, draft) {
    state.store.setState({ byName: { ...state.get().byName, [name]: draft } });
    clearTimeout(saveTimer);
    saveTimer = setTimeout(state.save, timeouts.typingPauseMs);
  }

  return {
    loaded: state.loaded,
    read: (name) => state.get().byName[name],
    keep,
    remove: (name) => keep(name, undefined),
    clear: () => state.change({ byName: {} }),
  };
}
