import { useMemo, useState } from 'react';

import { useToast } from '../../components/feedback/ToastContext';
import { EMPTY_FILTER, filterPlaces } from '../../domain/placeFilter';
import { createPlaceSorter } from '../../domain/placeSorting';
import { useApp, useLocation } from '../../store/AppContext';
import { getSortOrder, saveSortOrder } from '../../store/sortOrderActions';

/** Holds the sort order, which each theme remembers, and the filter, and applies them to `places`. */
export function usePlaceList(places, { id: themeId, fields }) {
  const app = useApp();
  const toast = useToast();
  const { languageTag } = app.services.locale;
  const [chosenOrder, setChosenOrder] = useState(() => getSortOrder(app, themeId));
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const position = useLocation((location) =>
    chosenOrder === 'distance' ? location.position : null,
  );
  const order = chosenOrder === 'distance' && !position ? 'newest' : chosenOrder;

  const sortPlaces = useMemo(
    () => createPlaceSorter(order, { languageTag, position }),
    [languageTag, order, position],
  );
  const sortedPlaces = useMemo(() => sortPlaces(places), [places, sortPlaces]);
  const listedPlaces = useMemo(
    () => filterPlaces(sortedPlaces, filter, fields),
    [fields, filter, sortedPlaces],
  );

  function setOrder(nextOrder) {
    setChosenOrder(nextOrder);
    saveSortOrder(app, themeId, nextOrder).catch(toast.showError);
  }

  return { listedPlaces, order, setOrder, filter, setFilter };
}
