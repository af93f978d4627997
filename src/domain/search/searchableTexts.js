import { findStoredValue } from '../fieldValues';
import { stripMarkdown } from './stripMarkdown';

/**
 * Lists `{label, text}` for what search reads of a place besides its name. Only the current
 * `fields` of its theme count, so the values of deleted fields stay hidden.
 */
export function listSearchableTexts(place, fields) {
  const texts = [];
  if (place.address) texts.push({ label: 'Address', text: place.address });
  for (const field of fields) {
    if (field.type !== 'text') continue;
    const text = findStoredValue(place.fieldValues, field.id);
    if (typeof text === 'string') texts.push({ label: field.label, text });
  }
  if (place.notesMarkdown) texts.push({ label: 'Notes', text: stripMarkdown(place.notesMarkdown) });
  return texts;
}
