import { remove as removeDiacritics } from 'diacritics';

const NON_ASCII = /[^\0-\x7f]/;
// Latin, Greek and Cyrillic accents, then the vowel marks of Hebrew and Arabic.
const COMBINING_MARKS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f]/g;
// Latin letters such as ß, ł and ø have no decomposition.
const SPECIAL_CHARACTERS = /[\u00df-\u024fς‘’“”]/g;
// Phone keyboards type curly quotes, and imported text mostly has straight ones.
const REPLACEMENTS = { ς: 'σ', '‘': "'", '’': "'", '“': '"', '”': '"' };

function foldSpecialCharacter(character) {
  return REPLACEMENTS[character] ?? removeDiacritics(character).toLowerCase();
}

/**
 * Removes case, accents and width variants. Each character folds independently of its neighbours,
 * which lets an offset in the result be traced back to `text`.
 */
export function foldText(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(SPECIAL_CHARACTERS, foldSpecialCharacter);
}

/** Returns the distinct folded words of `query`. */
export function parseQuery(query) {
  return [...new Set(foldText(query).split(/\s+/).filter(Boolean))];
}
