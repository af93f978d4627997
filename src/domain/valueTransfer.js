import { convertFieldValue, formatPlainValue } from './fieldValues';
import { LIMITS } from './limits';
import { getNameKey } from './names';

/** `maxLength` is in code points, which are counted only if the code units exceed it. */
function exceedsLength(text, maxLength) {
  return text.length > maxLength && [...text].length > maxLength;
}

function formatLine({ label, value }) {
  return `${label}: ${formatPlainValue(value)}`;
}

/** Leaves out the values whose line is in the notes already, as it is after an earlier move. */
export function listMissingValues(notesMarkdown, labelledValues) {
  return labelledValues.filter(
    (item) => !`\n${notesMarkdown}\n`.includes(`\n${formatLine(item)}\n`),
  );
}

/** Appends "Label: value" lines to `notesMarkdown` as a new paragraph. */
export function appendLabelledValues(notesMarkdown, labelledValues) {
  const lines = listMissingValues(notesMarkdown, labelledValues).map(formatLine);
  if (lines.length === 0) return notesMarkdown;
  return [notesMarkdown.trimEnd(), lines.join('\n')].filter(Boolean).join('\n\n');
}

/**
 * Carries a place's values into another theme. A value goes to the field with the same label
 * if it is valid there, and to the notes otherwise. A blank value blanks its counterpart, so
 * that a value hidden since an earlier move does not come back.
 *
 * @param {{label: string, value: *}[]} labelledValues
 * @param {{id: string, label: string, type: string}[]} targetFields
 * @returns {{valueByFieldId: object, unmatchedValues: object[], notesMarkdown: string,
 *   exceedsNotesLimit: boolean}}
 */
export function transferValues(labelledValues, targetFields, notesMarkdown) {
  const freeFieldByKey = new Map(targetFields.map((field) => [getNameKey(field.label), field]));
  const valueByFieldId = {};
  const unmatchedValues = [];

  for (const { label, value } of labelledValues) {
    const key = getNameKey(label);
    const field = freeFieldByKey.get(key);
    const convertedValue = field ? convertFieldValue(value, field.type) : null;

    if (field) valueByFieldId[field.id] = convertedValue;
    if (convertedValue !== null) freeFieldByKey.delete(key);
    else if (value !== null) unmatchedValues.push({ label, value });
  }

  const extendedNotes = appendLabelledValues(notesMarkdown, unmatchedValues);
  return {
    valueByFieldId,
    unmatchedValues,
    notesMarkdown: extendedNotes,
    exceedsNotesLimit: exceedsLength(extendedNotes, LIMITS.notesLength),
  };
}
