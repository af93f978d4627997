import { parseDraftChanges } from '../../domain/placeDraft';
import { applyFormChanges } from '../../domain/placeForm';

/** Returns what the editor starts from. `blankForm` is the untouched form of a new place. */
export function createEditorState(app, { placeId, themeId, position }, { place, storedForm }) {
  const { draftById, themeById, themes } = app.collectionStore.getState();
  const draft = draftById.get(placeId);
  const defaultTheme = themeById.get(themeId) ?? themes[0];
  const blankForm = { ...storedForm, themeId: defaultTheme?.id ?? null };

  return {
    isNewPlace: !place,
    blankForm,
    defaultValues: applyFormChanges(
      place ? storedForm : blankForm,
      draft ? parseDraftChanges(draft) : { ...position },
    ),
  };
}
