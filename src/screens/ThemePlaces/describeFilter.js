import { LIMITS } from '../../domain/limits';
import { listActiveConditions } from '../../domain/placeFilter';

/** Returns one short text for each active part of `filter`. */
export function describeFilter(filter, fields) {
  const { minRating, hasNoLocation } = filter;
  const conditionTexts = listActiveConditions(filter, fields).map(({ field, condition }) =>
    condition.isOn === false ? `${field.label}: No` : field.label,
  );
  return [
    minRating > 0 && `${minRating}${minRating < LIMITS.maxRating ? '+' : ''} stars`,
    ...conditionTexts,
    hasNoLocation && 'No location',
  ].filter(Boolean);
}
