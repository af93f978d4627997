import { AppError } from '../domain/AppError';
import { convertFieldValue, readFieldValue } from '../domain/fieldValues';
import { LIMITS } from '../domain/limits';
import { hasContent, isLive } from '../domain/recordStates';
import { themeFieldsSchema } from '../domain/schemas';
import { pickChanges } from '../domain/versions';
import { movePlaces } from './moveActions';
import { deletePlaces, writeFieldValues } from './placeActions';
import { selectFields, selectThemePlaces } from './selectors';

export function assertThemeCapacity({ collectionStore }, addedCount) {
  const themeCount = collectionStore.getState().themes.length + addedCount;
  if (addedCount > 0 && themeCount > LIMITS.themeCount) {
    throw new AppError('collection/theme-limit', `themeCount would be ${themeCount}`);
  }
}

function assertValidFields(fields) {
  const { error } = themeFieldsSchema.safeParse(fields);
  if (!error) return;
  const [{ message }] = error.issues;
  throw new AppError('collection/invalid-record', `Invalid fields: ${message}`, {
    details: { reason: message },
  });
}

function writeFields(transaction, themeId, fields, originalFields) {
  fields.forEach((field, sortIndex) => {
    const originalField = originalFields.find(({ id }) => id === field.id);
    const changes = pickChanges(originalField, { ...field, sortIndex }, [
      'label',
      'type',
      'sortIndex',
    ]);
    if (!originalField) changes.deleted = false;
    transaction.editRecord('fieldDef', { ...changes, id: field.id, themeId });
  });

  for (const { id } of originalFields) {
    const isRemoved = !fields.some((field) => field.id === id);
    if (isRemoved) transaction.editRecord('fieldDef', { id, themeId, deleted: true });
  }
}

/** Lists the values that a change of `theme`'s field types converts or clears. */
function listValueConversions({ collectionStore, database }, theme) {
  const storedFields = selectFields(collectionStore.getState(), theme.id);
  const conversions = [];

  for (const { id, type } of theme.fields) {
    const storedField = storedFields.find((field) => field.id === id);
    if (!storedField || storedField.type === type) continue;

    for (const { place, fieldValues } of database.getSnapshot().placeEntries.values()) {
      if (place?.themeId !== theme.id) continue;
      const storedValue = readFieldValue(fieldValues, storedField);
      const value = convertFieldValue(storedValue, type);
      // A deleted place is converted for its restore, but no warning covers clearing it.
      if (value === storedValue || (value === null && place.deleted)) continue;
      conversions.push({ placeId: place.id, fieldId: id, value });
    }
  }
  return conversions;
}

/**
 * Describes the values that saving `theme` would take from its places, or returns null if none.
 *
 * @returns `clearedCount` values don't fit a new field type, and `removedCount` values are in the
 *   removed fields that `removedLabels` names.
 */
export function getValueLoss(app, theme, originalTheme) {
  const places = selectThemePlaces(app.collectionStore.getState(), theme.id);
  const clearedCount = listValueConversions(app, theme).filter(
    ({ value }) => value === null,
  ).length;
  const valueLoss = { clearedCount, removedCount: 0, removedLabels: [] };

  for (const field of originalTheme?.fields ?? []) {
    if (theme.fields.some(({ id }) => id === field.id)) continue;
    const valueCount = places.filter(
      ({ fieldValues }) => readFieldValue(fieldValues, field) !== null,
    ).length;
    valueLoss.removedCount += valueCount;
    if (valueCount > 0) valueLoss.removedLabels.push(field.label);
  }
  return clearedCount + valueLoss.removedCount > 0 ? valueLoss : null;
}

/** The transaction step of `saveTheme`, without its limits and value conversions. */
export function writeTheme(transaction, theme, originalTheme = null) {
  const changes = pickChanges(originalTheme, theme, ['name', 'icon', 'color']);
  const storedTheme = transaction.getRecord('theme', theme);
  if (!hasContent(storedTheme)) {
    // Entries are never removed, so their count puts a new theme after the existing ones.
    const { snapshot, changedEntries } = transaction;
    changes.sortIndex = snapshot.themeEntries.size + changedEntries.themeEntries.size;
    changes.createdAt = transaction.timestamp;
  }
  transaction.editRecord('theme', { ...changes, id: theme.id, deleted: false });
  writeFields(transaction, theme.id, theme.fields, originalTheme?.fields ?? []);
}

/**
 * Saves `theme`, which is `{id, name, icon, color, fields: [{id, label, type}]}`. Only its
 * differences from `originalTheme` (null when new) are written, so an edit that arrived from
 * another device in the meantime stays.
 */
export async function saveTheme(app, theme, originalTheme = null) {
  assertValidFields(theme.fields);

  const conversions = await app.database.transact((transaction) => {
    assertThemeCapacity(app, isLive(transaction.getRecord('theme', theme)) ? 0 : 1);
    writeTheme(transaction, theme, originalTheme);
    const fields = transaction.getEntry('themeEntries', theme.id).fieldDefs.filter(isLive);
    return listValueConversions(app, { id: theme.id, fields });
  });

  // Values go second: if this step is interrupted, they are hidden and not lost.
  await app.database.transact((transaction, scheduler) =>
    scheduler.forEach(conversions, ({ placeId, fieldId, value }) => {
      writeFieldValues(transaction, placeId, { [fieldId]: value });
    }),
  );
}

/**
 * Deletes a theme after moving its places to `targetThemeId` or, without one, deleting them.
 * Resolves with the moves, which `undoMoves` takes.
 */
export async function deleteTheme(app, themeId, targetThemeId = null) {
  const placeIds = selectThemePlaces(app.collectionStore.getState(), themeId).map(({ id }) => id);

  // Places go first: if this is interrupted, the theme is still there to be deleted again.
  let moves = [];
  if (targetThemeId) moves = await movePlaces(app, placeIds, targetThemeId);
  else await deletePlaces(app, placeIds, 'theme');

  await app.database.transact((transaction) =>
    transaction.editRecord('theme', { id: themeId, deleted: true }),
  );
  return moves;
}
