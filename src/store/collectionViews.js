import { isLive } from '../domain/recordStates';

/** Holds the places whose theme was deleted on another device. It is never stored. */
export const UNSORTED_THEME = {
  id: 'unsorted',
  name: 'Unsorted',
  icon: 'location',
  color: '#A9A49B',
  fields: [],
};

export const EMPTY_COLLECTION = {
  /** Live themes with their `fields`, in the user's order. `UNSORTED_THEME` is not among them. */
  themes: [],
  themeById: new Map(),
  /** Includes deleted themes, whose fields the unsorted places still show. */
  fieldsByThemeId: new Map(),
  /** Live places with their `fieldValues`, `photo` and `keptVersion`. */
  places: [],
  placeById: new Map(),
  /** Has no key for a theme without places, and the key of `UNSORTED_THEME` when it has any. */
  placesByThemeId: new Map(),
  draftById: new Map(),
};

// Two devices can hand out the same sortIndex. The id makes both show the same order.
function compareSortOrder(first, second) {
  return first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1);
}

export function getLiveFields(themeEntry) {
  return themeEntry.fieldDefs.filter(isLive).sort(compareSortOrder);
}

// With the spread first, an interpreter can give every view its own hidden class.
export function createPlaceView({ place, fieldValues, photos, keptVersion }) {
  const photo = place.photoId && photos.find(({ id, deleted }) => id === place.photoId && !deleted);
  return { fieldValues, photo: photo ?? null, keptVersion, ...place };
}

// Views keep their identity while their content is unchanged, so that a draft or a sync
// acknowledgement re-renders nothing, and an edit re-renders one row.
function reuseIfEqual(previousValue, value) {
  if (!previousValue) return value;
  const keys = Object.keys(value);
  const isEqual =
    keys.every((key) => value[key] === previousValue[key]) &&
    keys.length === Object.keys(previousValue).length;
  return isEqual ? previousValue : value;
}

/** Applies `createView` to the changed entries. Returns `viewById` itself if no view changed. */
function updateViews(viewById, changedEntryById, createView) {
  let nextViewById = viewById;
  changedEntryById.forEach((entry, id) => {
    const previousView = viewById.get(id);
    const view = createView(entry, previousView);
    if (view === previousView) return;

    if (nextViewById === viewById) nextViewById = new Map(viewById);
    if (view) nextViewById.set(id, view);
    else nextViewById.delete(id);
  });
  return nextViewById;
}

function groupPlacesByTheme(places, themeById, previousGroups) {
  const unsortedPlaces = [];
  const groups = new Map([...themeById.keys()].map((themeId) => [themeId, []]));
  groups.set(UNSORTED_THEME.id, unsortedPlaces);
  for (const place of places) (groups.get(place.themeId) ?? unsortedPlaces).push(place);

  groups.forEach((group, themeId) => {
    const previousGroup = previousGroups.get(themeId);
    const isUnchanged =
      previousGroup?.length === group.length &&
      group.every((place, index) => place === previousGroup[index]);
    if (group.length === 0) groups.delete(themeId);
    else if (isUnchanged) groups.set(themeId, previousGroup);
  });
  return groups;
}

/** Derives what the screens show from the previous collection and the entries that changed. */
export function updateCollection(previous, { themeEntries, placeEntries }) {
  const fieldsByThemeId = updateViews(previous.fieldsByThemeId, themeEntries, (entry, fields) =>
    reuseIfEqual(fields, getLiveFields(entry)),
  );
  const themeById = updateViews(previous.themeById, themeEntries, ({ id, theme }, view) =>
    isLive(theme) ? reuseIfEqual(view, { ...theme, fields: fieldsByThemeId.get(id) }) : undefined,
  );
  const placeById = updateViews(previous.placeById, placeEntries, (entry, view) =>
    isLive(entry.place) ? reuseIfEqual(view, createPlaceView(entry)) : undefined,
  );
  const draftById = updateViews(previous.draftById, placeEntries, ({ draft }) =>
    isLive(draft) ? draft : undefined,
  );

  const hasThemeChanges = themeById !== previous.themeById;
  const hasPlaceChanges = placeById !== previous.placeById;
  const themes = hasThemeChanges ? [...themeById.values()].sort(compareSortOrder) : previous.themes;
  const places = hasPlaceChanges ? [...placeById.values()] : previous.places;
  const placesByThemeId =
    hasThemeChanges || hasPlaceChanges
      ? groupPlacesByTheme(places, themeById, previous.placesByThemeId)
      : previous.placesByThemeId;

  return { themes, themeById, fieldsByThemeId, places, placeById, placesByThemeId, draftById };
}
