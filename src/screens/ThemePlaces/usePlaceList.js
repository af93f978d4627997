import { useMemo, useState } from 'react';

import { EMPTY_FILTER, filterPlaces } from '../../domain/placeFilter';
import { createPlaceSorter } from '../../domain/placeSorting';
import { useLocation, useServices } from '../../store/AppContext';

/** Holds the sort order and the filter, and applies them to `places`. */
export function usePlaceList(places, fields) {
  const { languageTag } = useServices().locale;
  const [order, setOrder] = useState('newest');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const position = useLocation((location) => (order === 'distance' ? location.position : null));

  const sortPlaces = useMemo(
    () => createPlaceSorter(order, { languageTag, position }),
    [languageTag, order, position],
  );
  const sortedPlaces = useMemo(() => sortPlaces(places), [places, sortPlaces]);
  const listedPlaces = useMemo(
    () => filterPlaces(sortedPlaces, filter, fields),
    [fields, filter, sortedPlaces],
  );

  return { listedPlaces, order, setOrder, filter, setFilter };
}
