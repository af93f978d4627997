import { z } from 'zod';
import { compileSchema } from './compileSchema';
import { LIMITS } from './limits';
import { createTextSchema } from './textSchema';

export const FIELD_TYPES = ['toggle', 'text', 'number', 'link', 'date'];

const boundedTextSchema = createTextSchema(LIMITS.valueLength).min(1);

/** What a field of each type can hold. A blank value is `null` for every type. */
export const VALUE_SCHEMAS = {
  toggle: z.boolean(),
  text: compileSchema(boundedTextSchema),
  number: z.number('Enter a number'),
  link: boundedTextSchema.regex(
    /^https?:\/\/[^\s/]\S*$/i,
    'Enter a link starting with http:// or https://',
  ),
  date: z.iso.date('Choose a date'),
};

export function isValidFieldValue(value, type) {
  return VALUE_SCHEMAS[type].safeParse(value).success;
}

/** "3.50" is the number 3.5, whereas the zeros of "007" belong to a code. */
function removeTrailingZeros(value) {
  return typeof value === 'string' && /^-?\d+\.\d+$/.test(value)
    ? value.replace(/\.?0+$/, '')
    : value;
}

/** Returns `value` as a field of `type` holds it, or null if that would lose or invent meaning. */
export function convertFieldValue(value, type) {
  if (type === 'text' && typeof value === 'number') return String(value);
  if (value === null || isValidFieldValue(value, type)) return value;

  const number = Number(value);
  const isExactNumber = Number.isFinite(number) && String(number) === removeTrailingZeros(value);
  return type === 'number' && isExactNumber ? number : null;
}

export function getFieldValueId(placeId, fieldId) {
  return `${placeId}_${fieldId}`;
}

export function findStoredValue(fieldValues, fieldId) {
  for (const record of fieldValues) {
    if (record.fieldId === fieldId) return record.deleted ? null : record.value;
  }
  return null;
}

/**
 * Returns the value to show for `field`, or null. Another device can change a field's type
 * while this one writes values, so they are validated on read.
 */
export function readFieldValue(fieldValues, field) {
  const value = findStoredValue(fieldValues, field.id);
  return value !== null && isValidFieldValue(value, field.type) ? value : null;
}

/** Returns each of `fields` with its `value`, which is null where it is blank. */
export function readFieldValues(fieldValues, fields) {
  return fields.map((field) => ({ ...field, value: readFieldValue(fieldValues, field) }));
}

export function readNonBlankValues(fieldValues, fields) {
  return readFieldValues(fieldValues, fields).filter(({ value }) => value !== null);
}

/** Formats a value for the notes and for files, independent of the locale. */
export function formatPlainValue(value) {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return String(value);
}
