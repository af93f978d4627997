import { VALUE_SCHEMAS } from './fieldValues';
import { formatNumberInput, parseNumberInput } from './numberInput';

// An input is what a form holds for a field: a boolean or null for a toggle, and text otherwise.

export function formatFieldInput(value, type, { decimalSeparator }) {
  if (type === 'toggle') return value;
  if (value === null) return '';
  return type === 'number' ? formatNumberInput(value, decimalSeparator) : value;
}

/** Returns `{value}`, which is null for a blank input, or the input with an `errorMessage`. */
export function parseFieldInput(input, type, { decimalSeparator }) {
  const trimmedInput = typeof input === 'string' ? input.trim() : (input ?? '');
  if (trimmedInput === '') return { value: null };

  const value =
    type === 'number' ? parseNumberInput(String(trimmedInput), decimalSeparator) : trimmedInput;
  const { error } = VALUE_SCHEMAS[type].safeParse(value);
  return error ? { value: trimmedInput, errorMessage: error.issues[0].message } : { value };
}
