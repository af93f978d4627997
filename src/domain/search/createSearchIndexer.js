import { foldText } from './foldText';
import { listSearchableTexts } from './searchableTexts';

/** The work between two pauses, in characters. It takes about a frame without a JIT. */
const BATCH_COST = 100000;
/** The fixed work for one place, in the same unit. */
const ENTRY_COST = 100;
const NO_FIELDS = [];

function createEntry(place, fields) {
  const name = foldText(place.name);
  const otherTexts = listSearchableTexts(place, fields).map(({ text }) => foldText(text));
  return { place, fields, name, otherText: otherTexts.join('\n') };
}

function compareEntryNames(first, second) {
  if (first.name === second.name) return 0;
  return first.name < second.name ? -1 : 1;
}

/**
 * Returns `buildIndex({themes, placesByThemeId, fieldsByThemeId}, pause)`, which resolves with the
 * index that `searchPlaces` takes. It awaits `pause()` between batches, so that the interface stays
 * responsive. Folded text is cached by the identity of a place, so a rebuild folds only the edits.
 */
export function createSearchIndexer() {
  const entryByPlace = new WeakMap();

  return async function buildIndex({ themes, placesByThemeId, fieldsByThemeId }, pause) {
    const index = [];
    let batchCost = 0;

    for (const theme of themes) {
      const entries = [];
      for (const place of placesByThemeId.get(theme.id) ?? []) {
        const fields = fieldsByThemeId.get(place.themeId) ?? NO_FIELDS;
        let entry = entryByPlace.get(place);
        if (entry?.fields !== fields) {
          entry = createEntry(place, fields);
          entryByPlace.set(place, entry);
          batchCost += ENTRY_COST + entry.otherText.length;
        }
        entries.push(entry);

        if (batchCost > BATCH_COST) {
          batchCost = 0;
          await pause();
        }
      }
      // Sorting here spares every keystroke a sort.
      index.push({ theme, entries: entries.sort(compareEntryNames) });
    }
    return index;
  };
}
