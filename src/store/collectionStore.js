import { createStore } from 'zustand/vanilla';
import { EMPTY_COLLECTION, updateCollection } from './collectionViews';

/** Publishes the database to the screens. `status` is 'loading', 'ready' or 'failed'. */
export function createCollectionStore(database) {
  const store = createStore(() => ({
    ...EMPTY_COLLECTION,
    status: 'loading',
    error: null,
    photoQuality: null,
  }));

  database.subscribe(({ metadata }, changedEntries) => {
    store.setState((collection) => ({
      ...updateCollection(collection, changedEntries),
      status: 'ready',
      photoQuality: metadata.photoQuality,
    }));
  });
  return store;
}

/** Opens the database. A failure is published as the store's `error`, and can be retried. */
export async function loadCollection({ database, collectionStore }) {
  collectionStore.setState({ status: 'loading', error: null });
  try {
    await database.open();
  } catch (error) {
    collectionStore.setState({ status: 'failed', error });
  }
}
