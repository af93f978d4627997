import { UNSORTED_THEME } from './collectionViews';

const NO_ITEMS = [];

/** Returns a live theme, `UNSORTED_THEME` for its id, or undefined. */
export function selectTheme(collection, themeId) {
  return themeId === UNSORTED_THEME.id ? UNSORTED_THEME : collection.themeById.get(themeId);
}

/** Returns the theme that `place` is shown under. */
export function selectPlaceTheme(collection, place) {
  return collection.themeById.get(place.themeId) ?? UNSORTED_THEME;
}

/** Returns the fields that the places of `themeId` carry, even if the theme is deleted. */
export function selectFields(collection, themeId) {
  return collection.fieldsByThemeId.get(themeId) ?? NO_ITEMS;
}

export function selectThemePlaces(collection, themeId) {
  return collection.placesByThemeId.get(themeId) ?? NO_ITEMS;
}

/** Returns the themes to list, "Unsorted" included. Wrap it in `useShallow` in a component. */
export function selectListedThemes({ themes, placesByThemeId }) {
  return placesByThemeId.has(UNSORTED_THEME.id) ? [...themes, UNSORTED_THEME] : themes;
}
