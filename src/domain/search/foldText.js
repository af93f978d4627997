import { remove as removeDiacritics } from 'diacritics';

const NON_ASCII_RUN = /[^\0-\x7f]+/g;
// Latin, Greek and Cyrillic accents, then the vowel marks of Hebrew and Arabic.
const COMBINING_MARKS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f]/g;
// Latin letters such as ß, ł and ø have no decomposition.
const SPECIAL_CHARACTERS = /[\u00df-\u024fς‘’“”]/g;
// Phone keyboards type curly quotes, and imported text mostly has straight ones.
const REPLACEMENTS = { ς: 'σ', '‘': "'", '’': "'", '“': '"', '”': '"' };

function foldSpecialCharacter(character) {
  return REPLACEMENTS[character] ?? removeDiacritics(character).toLowerCase();
}

// Letters and words recur, and on Hermes each `normalize` is a call into the platform.
const foldedRunCache = new Map();
const MAX_CACHED_RUN_COUNT = 20000;

function foldRun(run) {
  let foldedRun = foldedRunCache.get(run);
  if (foldedRun === undefined) {
    foldedRun = run
      .normalize('NFKD')
      .toLowerCase()
      .replace(COMBINING_MARKS, '')
      .replace(SPECIAL_CHARACTERS, foldSpecialCharacter);
    if (foldedRunCache.size === MAX_CACHED_RUN_COUNT) foldedRunCache.clear();
    foldedRunCache.set(run, foldedRun);
  }
  return foldedRun;
}

/**
 * Removes case, accents and width variants. Each character folds independently of its neighbours,
 * which lets an offset in the result be traced back to `text`.
 */
export function foldText(text) {
  return text.replace(NON_ASCII_RUN, foldRun).toLowerCase();
}

/** Returns the distinct folded words of `query`. */
export function parseQuery(query) {
  return [...new Set(foldText(query).split(/\s+/).filter(Boolean))];
}
