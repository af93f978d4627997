import { findStoredValue } from './fieldValues';
import { hasLocation } from './geo';

/**
 * `conditionByFieldId` holds `{type: 'toggle', isOn}`, or `{type: 'number' | 'date', min, max}`
 * whose bounds are inclusive and can be null.
 */
export const EMPTY_FILTER = { minRating: 0, hasNoLocation: false, conditionByFieldId: {} };

const VALUE_TYPES = { number: 'number', date: 'string' };

function createValueMatcher({ type, isOn, min, max }) {
  // A toggle that was never set shows as off.
  if (type === 'toggle') return (value) => (value === true) === isOn;
  const valueType = VALUE_TYPES[type];
  return (value) =>
    typeof value === valueType && (min === null || value >= min) && (max === null || value <= max);
}

/** Leaves out the conditions whose field has been deleted or has changed its type. */
export function listActiveConditions({ conditionByFieldId }, fields) {
  return fields
    .map((field) => ({ field, condition: conditionByFieldId[field.id] }))
    .filter(({ field, condition }) => condition?.type === field.type);
}

export function filterPlaces(places, filter, fields) {
  let matches = places;
  if (filter.minRating > 0) matches = matches.filter(({ rating }) => rating >= filter.minRating);
  if (filter.hasNoLocation) matches = matches.filter((place) => !hasLocation(place));
  for (const { field, condition } of listActiveConditions(filter, fields)) {
    const matchesValue = createValueMatcher(condition);
    matches = matches.filter(({ fieldValues }) =>
      matchesValue(findStoredValue(fieldValues, field.id)),
    );
  }
  return matches;
}
