import { z } from 'zod';
import { formatFieldInput, parseFieldInput } from './fieldInput';
import { readFieldValue } from './fieldValues';
import { BLANK_PLACE_CONTENT, PLACE_CONTENT_KEYS } from './placeContent';
import { placeSchema } from './schemas';
import { appendLabelledValues, listMissingValues, transferValues } from './valueTransfer';
import { pickChanges } from './versions';

// The place editor's form holds the editable properties of a place, `inputs` (by field id), and
// `carriedValues`: values of a previous theme that will be appended to the notes on saving.

export const NOTES_OVERFLOW_MESSAGE =
  'The notes are too long to take the values that the new theme has no field for. Shorten them first.';

function createInputs(place, fields, locale) {
  return Object.fromEntries(
    fields.map((field) => {
      const value = readFieldValue(place?.fieldValues ?? [], field);
      return [field.id, formatFieldInput(value, field.type, locale)];
    }),
  );
}

/** Returns the form of `place`, or a blank one if it is null. */
export function createPlaceForm(place, fields, locale) {
  const properties = PLACE_CONTENT_KEYS.map((key) => [key, (place ?? BLANK_PLACE_CONTENT)[key]]);
  const inputs = createInputs(place, fields, locale);
  return { ...Object.fromEntries(properties), inputs, carriedValues: [] };
}

/** Returns only what the user changed: an empty object if nothing. */
export function getFormChanges(originalForm, form) {
  const changes = pickChanges(originalForm, form, PLACE_CONTENT_KEYS);

  // A position and its address are one value, which must never mix two devices' edits.
  const { latitude, longitude, address } = form;
  if ('latitude' in changes || 'longitude' in changes || 'address' in changes) {
    Object.assign(changes, { latitude, longitude, address });
  }

  // In its new theme a place can have hidden values, which a blank input must replace.
  const isMoved = 'themeId' in changes && originalForm.themeId !== null;
  const changedInputs = Object.entries(form.inputs).filter(
    ([fieldId, input]) => isMoved || (input ?? '') !== (originalForm.inputs[fieldId] ?? ''),
  );
  if (changedInputs.length > 0) changes.inputs = Object.fromEntries(changedInputs);
  if (form.carriedValues.length > 0) changes.carriedValues = form.carriedValues;
  return changes;
}

export function applyFormChanges(form, changes) {
  return { ...form, ...changes, inputs: { ...form.inputs, ...changes.inputs } };
}

/** Returns the part of `changes` that would alter `form`. */
export function getEffectiveChanges(form, changes) {
  const { carriedValues, ...effectiveChanges } = getFormChanges(
    form,
    applyFormChanges(form, changes),
  );
  return effectiveChanges;
}

/**
 * Moves the changes that `form` has against `previousStoredForm` on top of `storedForm`.
 *
 * @returns `form`, and `conflictingChanges`: what `storedForm` changed that `form` overrides.
 */
export function rebaseForm(form, previousStoredForm, storedForm) {
  const ownChanges = getFormChanges(previousStoredForm, form);
  // Inputs belong to the fields of one theme, and a move would hide them.
  if (ownChanges.inputs) ownChanges.themeId = form.themeId;

  const rebasedForm = applyFormChanges(storedForm, ownChanges);
  const storedChanges = getFormChanges(previousStoredForm, storedForm);
  rebasedForm.carriedValues = listMissingValues(rebasedForm.notesMarkdown, form.carriedValues);
  return { form: rebasedForm, conflictingChanges: getEffectiveChanges(rebasedForm, storedChanges) };
}

/**
 * Returns the `themeId`, `inputs` and `carriedValues` of the form in `targetTheme`, or null if the
 * notes could not take the values that it has no field for.
 */
export function changeFormTheme(form, { place, fields, targetTheme, locale }) {
  const labelledValues = fields.map(({ id, label, type }) => ({
    label,
    value: parseFieldInput(form.inputs[id], type, locale).value,
  }));
  const { valueByFieldId, unmatchedValues, exceedsNotesLimit } = transferValues(
    [...labelledValues, ...form.carriedValues],
    targetTheme.fields,
    form.notesMarkdown,
  );
  if (exceedsNotesLimit) return null;

  const inputs = createInputs(place, targetTheme.fields, locale);
  for (const { id, type } of targetTheme.fields) {
    if (id in valueByFieldId) inputs[id] = formatFieldInput(valueByFieldId[id], type, locale);
  }
  return { themeId: targetTheme.id, inputs, carriedValues: unmatchedValues };
}

/** Validates the form of a place whose theme has `fields`. Issues come in the order of the form. */
export function createPlaceFormSchema(fields, locale) {
  const { name, notesMarkdown } = placeSchema.shape;

  function checkForm(form, context) {
    function addIssue(path, message) {
      if (message) context.addIssue({ code: 'custom', path, message });
    }

    const getMessage = (schema, value) => schema.safeParse(value).error?.issues[0].message;
    const fullNotes = appendLabelledValues(form.notesMarkdown, form.carriedValues);

    addIssue(['name'], getMessage(name, form.name));
    addIssue(['themeId'], form.themeId ? null : 'Choose a theme');
    addIssue(
      ['notesMarkdown'],
      getMessage(notesMarkdown, form.notesMarkdown) ??
        (getMessage(notesMarkdown, fullNotes) && NOTES_OVERFLOW_MESSAGE),
    );
    for (const { id, type } of fields) {
      addIssue(['inputs', id], parseFieldInput(form.inputs[id], type, locale).errorMessage);
    }
  }

  return z.looseObject({}).superRefine(checkForm);
}

/** Turns the changes of a valid form into the `changes` and `valueByFieldId` of `savePlace`. */
export function createPlaceEdit(formChanges, { storedForm, fields, locale }) {
  const { inputs = {}, carriedValues, ...changes } = formChanges;
  if (carriedValues) {
    const notesMarkdown = changes.notesMarkdown ?? storedForm.notesMarkdown;
    changes.notesMarkdown = appendLabelledValues(notesMarkdown, carriedValues);
  }
  const values = fields
    .filter(({ id }) => id in inputs)
    .map(({ id, type }) => [id, parseFieldInput(inputs[id], type, locale).value]);
  return { changes, valueByFieldId: Object.fromEntries(values) };
}
