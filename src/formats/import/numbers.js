const PLAIN_NUMBER = /^-?\d+(?:\.\d+)?$/;
const NUMBER = /^[+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?$/i;

/** Rewrites full-width digits and the ways in which spreadsheets show a negative number. */
export function normalizeNumberText(text) {
  return text
    .replace(/[０-９．，－]/g, (character) => character.normalize('NFKC'))
    .replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$|^−([\d.,]+)$/, '-$1$2$3');
}

/** Reads a number that is too small to have thousands separators. Returns NaN for other text. */
export function parseSmallNumber(text) {
  if (PLAIN_NUMBER.test(text)) return Number(text);
  const normalizedText = normalizeNumberText(text);
  return NUMBER.test(normalizedText) ? Number(normalizedText.replace(',', '.')) : NaN;
}
