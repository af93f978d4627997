import { LIMITS } from '../../domain/limits';

export const STAR_VALUES = Array.from({ length: LIMITS.maxRating }, (_, index) => index + 1);

/** Returns the rating as a screen reader speaks it. */
export function describeRating(rating) {
  return rating > 0 ? `${rating} of ${LIMITS.maxRating} stars` : 'Unrated';
}
