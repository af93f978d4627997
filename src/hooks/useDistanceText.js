import { useCallback, useMemo } from 'react';
import { computeDistanceKm, createDistanceFormatter, hasLocation } from '../domain/geo';
import { useLocation, useServices } from '../store/AppContext';

/** Returns a function that formats the distance to a place, or gives null if it is unknown. */
export function useDistanceText() {
  const { locale } = useServices();
  const position = useLocation((location) => location.position);
  const formatDistance = useMemo(() => createDistanceFormatter(locale), [locale]);

  return useCallback(
    (place) =>
      position && hasLocation(place) ? formatDistance(computeDistanceKm(position, place)) : null,
    [formatDistance, position],
  );
}
