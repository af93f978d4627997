import { LIMITS } from './limits';

export const STAR_VALUES = Array.from({ length: LIMITS.maxRating }, (_, index) => index + 1);

export function describeRating(rating) {
  return rating > 0 ? `${rating} of ${LIMITS.maxRating} stars` : 'Unrated';
}
