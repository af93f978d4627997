import { useMemo } from 'react';

import { hasLocation } from '../../domain/geo';
import { createPlaceSorter } from '../../domain/placeSorting';
import { useLocation } from '../../store/AppContext';

/** Returns what Search lists before any typing: a `title`, and one group without a header. */
export function useSuggestedPlaces(places) {
  const position = useLocation((location) => location.position);
  const isByDistance = position !== null && places.some(hasLocation);
  const sortPlaces = useMemo(
    () => createPlaceSorter(isByDistance ? 'distance' : 'newest', { position }),
    [isByDistance, position],
  );

  return useMemo(
    () => ({
      title: isByDistance ? 'Near you' : 'Recently added',
      groups: [{ places: sortPlaces(isByDistance ? places.filter(hasLocation) : places) }],
    }),
    [isByDistance, places, sortPlaces],
  );
}
