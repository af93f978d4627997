import { useSyncExternalStore } from 'react';

import { useApp } from '../../store/AppContext';

/**
 * Selects from the database entry of `placeId`, which is undefined until something is stored.
 * Unlike the collection, it also holds a deleted place and the photos that are not saved yet.
 */
export function usePlaceEntry(placeId, selector) {
  const { database } = useApp();
  return useSyncExternalStore(database.subscribe, () =>
    selector(database.getSnapshot().placeEntries.get(placeId)),
  );
}
