import { parseQuery } from './foldText';

const RANKS = { namePrefix: 0, allWordsInName: 1, someWordsInName: 2, noWordInName: 3 };
const NO_MATCH = -1;

function rankEntry({ name, otherText }, words) {
  let nameMatchCount = 0;
  for (let index = 0; index < words.length; index++) {
    if (name.includes(words[index])) nameMatchCount++;
    else if (!otherText.includes(words[index])) return NO_MATCH;
  }

  if (nameMatchCount === 0) return RANKS.noWordInName;
  if (nameMatchCount < words.length) return RANKS.someWordsInName;
  return name.startsWith(words[0]) ? RANKS.namePrefix : RANKS.allWordsInName;
}

function searchTheme({ theme, entries }, words) {
  const placesByRank = Object.values(RANKS).map(() => []);
  for (const entry of entries) {
    const rank = rankEntry(entry, words);
    if (rank !== NO_MATCH) placesByRank[rank].push(entry.place);
  }
  return {
    theme,
    places: [].concat(...placesByRank),
    bestRank: placesByRank.findIndex((places) => places.length > 0),
  };
}

/**
 * Finds the places that contain every word of `query`, as groups `{theme, places}`. Name matches
 * come first, both within a group and among the groups. `index` is from `createSearchIndexer`.
 */
export function searchPlaces(index, query) {
  const words = parseQuery(query);
  if (words.length === 0) return [];

  return index
    .map((themeIndex) => searchTheme(themeIndex, words))
    .filter(({ places }) => places.length > 0)
    .sort((first, second) => first.bestRank - second.bestRank);
}
