import { formatCoordinates } from '../../../domain/geo';
import { LIMITS } from '../../../domain/limits';
import { truncateText } from '../../../domain/truncateText';
import { appendLabelledValues } from '../../../domain/valueTransfer';
import { moveToNotes } from '../candidate';
import { formatLink } from '../descriptions';
import { getListName } from './duplicates';

/** Replaces line breaks, tabs and other control characters with a space. */
export function replaceControlCharacters(text) {
  return text.replace(/[\0-\x1F][\s\0-\x1F]*/g, ' ').trim();
}

function fitText(candidate, label, text, maxLength) {
  const fittedText = truncateText(text, maxLength);
  if (fittedText !== text) moveToNotes(candidate, label, text, 'import/long-text');
  return fittedText;
}

function getFullName({ name, address, position }) {
  return (
    replaceControlCharacters(name) ||
    replaceControlCharacters(address) ||
    (position ? formatCoordinates(position) : 'Unnamed place')
  );
}

function readValues(candidate, targetByColumn) {
  const valueByFieldId = {};
  for (const { label, value, column } of candidate.attributes) {
    const { field, parseValue } = targetByColumn.get(column);
    // The preview reports a column without a field once, not for each place.
    if (!field) {
      candidate.noteValues.push({ label, value });
      continue;
    }
    const typedValue = field.id in valueByFieldId ? null : parseValue(value);
    if (typedValue === null) moveToNotes(candidate, label, value, 'import/unfit-value');
    else valueByFieldId[field.id] = typedValue;
  }
  return valueByFieldId;
}

/**
 * Fits `candidate` into a place's limits, moving what does not fit to the notes. Adds the reasons
 * to the candidate's `noticeCodes`.
 */
export function planPlace(id, candidate, { themeId, targetByColumn }) {
  const { position, sourceLink, noteValues } = candidate;
  const fullName = getFullName(candidate);
  const name = fitText(candidate, 'Name', fullName, LIMITS.placeNameLength);
  const address = fitText(candidate, 'Address', candidate.address, LIMITS.addressLength);
  fitText(candidate, 'List', getListName(candidate), LIMITS.themeNameLength);
  const valueByFieldId = readValues(candidate, targetByColumn);
  if (sourceLink)
    noteValues.push({ label: 'Source', value: formatLink('Google Maps', sourceLink) });

  const notes = appendLabelledValues(candidate.notes, noteValues);
  const notesMarkdown = truncateText(notes, LIMITS.notesLength);
  if (notesMarkdown !== notes) candidate.noticeCodes.push('import/long-notes');

  return {
    id,
    savedAt: candidate.savedAt,
    content: {
      themeId,
      name,
      rating: candidate.rating,
      latitude: position?.latitude ?? null,
      longitude: position?.longitude ?? null,
      address: address || null,
      notesMarkdown,
    },
    valueByFieldId,
  };
}
