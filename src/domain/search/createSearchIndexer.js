import { foldText } from './foldText';
import { listSearchableTexts } from './searchableTexts';

const NO_ITEMS = [];

function createEntry(place, fields) {
  const otherTexts = listSearchableTexts(place, fields).map(({ text }) => text);
  return { place, fields, name: foldText(place.name), otherText: foldText(otherTexts.join('\n')) };
}

function compareEntryNames(first, second) {
  if (first.name === second.name) return 0;
  return first.name < second.name ? -1 : 1;
}

/**
 * Returns `buildIndex({themes, placesByThemeId, fieldsByThemeId}, scheduler)`, which resolves with
 * the index that `searchPlaces` takes. `scheduler` is from `createTaskScheduler`. Folded text is
 * cached by the identity of a place, so a rebuild folds only what has changed.
 */
export function createSearchIndexer() {
  const entryByPlace = new WeakMap();

  function getEntry(place, fields) {
    const cachedEntry = entryByPlace.get(place);
    if (cachedEntry?.fields === fields) return cachedEntry;

    const entry = createEntry(place, fields);
    entryByPlace.set(place, entry);
    return entry;
  }

  return async function buildIndex({ themes, placesByThemeId, fieldsByThemeId }, scheduler) {
    const index = [];
    for (const theme of themes) {
      const entries = [];
      await scheduler.forEach(placesByThemeId.get(theme.id) ?? NO_ITEMS, (place) => {
        entries.push(getEntry(place, fieldsByThemeId.get(place.themeId) ?? NO_ITEMS));
      });
      // Sorting here spares every keystroke a sort.
      index.push({ theme, entries: entries.sort(compareEntryNames) });
    }
    return index;
  };
}
