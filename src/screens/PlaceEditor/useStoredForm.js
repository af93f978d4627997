import { useMemo } from 'react';

import { createPlaceForm } from '../../domain/placeForm';
import { hasContent } from '../../domain/recordStates';
import { useCollection, useServices } from '../../store/AppContext';
import { selectFields } from '../../store/selectors';
import { usePlaceEntry } from './usePlaceEntry';

/**
 * Returns the latest stored `place` (null if it is new) and its form. A draft can outlive its
 * place, so a deleted one counts: saving that draft brings it back.
 */
export function useStoredForm(placeId) {
  const { locale } = useServices();
  const record = usePlaceEntry(placeId, (entry) => (hasContent(entry?.place) ? entry.place : null));
  const fieldValues = usePlaceEntry(placeId, (entry) => record && entry.fieldValues);
  const fields = useCollection((collection) => selectFields(collection, record?.themeId));

  return useMemo(() => {
    const place = record && { ...record, fieldValues };
    return { place, storedForm: createPlaceForm(place, fields, locale) };
  }, [fields, fieldValues, locale, record]);
}
