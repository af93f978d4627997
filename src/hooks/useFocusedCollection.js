import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useApp } from '../store/AppContext';

/**
 * Returns the collection, following its changes only while the screen is focused. A tab stays
 * mounted, and would otherwise recompute its content for every save and every sync batch.
 */
export function useFocusedCollection() {
  const { collectionStore } = useApp();
  const [collection, setCollection] = useState(collectionStore.getState);

  useFocusEffect(
    useCallback(() => {
      setCollection(collectionStore.getState());
      return collectionStore.subscribe((nextCollection) => setCollection(nextCollection));
    }, [collectionStore]),
  );
  return collection;
}
