import { LIMITS } from '../../../domain/limits';
import { parseSmallNumber } from '../numbers';

const STAR_SYMBOLS = /^([★⭐*]*)[☆✩]*$/;
const NUMERIC_RATING =
  /^([\d０-９]+(?:[.,]\d+)?(?:e\+0+)?)\s*(?:(?:\/|out of|of|von|sur|de)\s*(\d+))?\s*(?:stars?|sterne?|[ée]toiles?|[★⭐*])?$/i;
const UNRATED = /^(?:[-–—]|n\/?a|unrated|none)$/i;

/** Returns the rating on a five-star scale, not rounded, or null if `text` is none. */
export function parseRating(text) {
  if (UNRATED.test(text)) return 0;
  const [, score, scale = LIMITS.maxRating] = NUMERIC_RATING.exec(text) ?? [];
  const rating = score
    ? (parseSmallNumber(score) * LIMITS.maxRating) / scale
    : STAR_SYMBOLS.exec(text.replace(/[\s\uFE0F]/g, ''))?.[1].length;
  return rating <= LIMITS.maxRating ? rating : null;
}

/** Whether a column scores out of 10 or 100, so that its 4 does not mean four stars. */
export function hasLargerScale(label, values) {
  const scores = values.map(parseSmallNumber).filter((score) => score > 0);
  const highScoreCount = scores.filter((score) => score > LIMITS.maxRating).length;
  const isLabelled = scores.length > 0 && /\b(?:10|20|100)\b/.test(label);
  // One high score is more likely a typing error.
  return isLabelled || (highScoreCount > 1 && highScoreCount * 3 >= scores.length);
}
