import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

/** Multi-select over `listedPlaces`. `selectedIds` is null outside of selection mode. */
export function useSelection(listedPlaces) {
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;

  const togglePlace = useCallback(({ id }) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  // A place that a filter or another device has taken off the list is not acted on.
  const listedIds = isSelecting ? listedPlaces.map(({ id }) => id) : [];
  const placeIds = listedIds.filter((id) => selectedIds.has(id));
  const isAllSelected = placeIds.length === listedIds.length;

  return {
    isSelecting,
    selectedIds,
    placeIds,
    isAllSelected,
    togglePlace,
    toggleAll: () => setSelectedIds(new Set(isAllSelected ? [] : listedIds)),
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
  };
}
