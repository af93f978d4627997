import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { SIGNED_OUT_SYNC_STATE } from '../sync/syncState';
import { useApp } from './AppContext';

/** Publishes the sync engine's state, which `describeSyncState` documents, to the screens. */
export function createSyncStore(syncEngine) {
  const store = createStore(() => SIGNED_OUT_SYNC_STATE);
  syncEngine.subscribe(store.setState);
  return store;
}

export function useSync(selector) {
  return useStore(useApp().syncStore, selector);
}
