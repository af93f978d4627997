import { parseDraftChanges } from '../../domain/placeDraft';
import { applyFormChanges, createPlaceForm } from '../../domain/placeForm';
import { createPlaceView } from '../../store/collectionViews';
import { selectFields } from '../../store/selectors';

/** Includes a deleted place, which a draft can outlive. Saving that draft brings it back. */
export function readStoredPlace({ database }, placeId) {
  const entry = database.getSnapshot().placeEntries.get(placeId);
  return entry?.place && !entry.place.purged ? createPlaceView(entry) : null;
}

/** Returns what the editor starts from: the stored `place` (or null), its form, and any draft. */
export function createEditorState(app, { placeId, themeId, position }) {
  const { crypto, locale } = app.services;
  const collection = app.collectionStore.getState();
  const place = readStoredPlace(app, placeId);
  const draft = collection.draftById.get(placeId);

  const storedForm = createPlaceForm(place, selectFields(collection, place?.themeId), locale);
  const defaultTheme = collection.themeById.get(themeId) ?? collection.themes[0];
  const originalForm = place ? storedForm : { ...storedForm, themeId: defaultTheme?.id ?? null };

  return {
    placeId: placeId ?? crypto.createUuid(),
    place,
    storedForm,
    originalForm,
    defaultValues: applyFormChanges(
      originalForm,
      draft ? parseDraftChanges(draft) : { ...position },
    ),
  };
}
