import { AppError } from '../domain/AppError';
import { getFieldValueId } from '../domain/fieldValues';
import { canImportOver } from '../domain/importRules';
import { fieldDefSchema, placeSchema, themeSchema } from '../domain/schemas';
import { isLive } from '../domain/versions';
import { writePlace } from './placeActions';

/**
 * Imported records have derived ids, so a device that has not synced yet can create a record that
 * the cloud already holds. With this `updatedAt`, every edit and deletion wins over that copy.
 */
const IMPORTED_UPDATED_AT = '2000-01-01T00:00:00.000Z';

function createRecord({ changeTag }, content) {
  return Object.assign(content, { updatedAt: IMPORTED_UPDATED_AT, changeTag, deleted: false });
}

function insertRecordIfAbsent(transaction, entity, record) {
  if (transaction.getRecord(entity, record)) return;
  transaction.putRecord(entity, record);
  transaction.markDirty(entity, record);
}

export function writeImportedThemes(transaction, plannedThemes) {
  plannedThemes.forEach(({ id, name, icon, color, newFields }, index) => {
    const sortIndex = transaction.snapshot.themeEntries.size + index;
    const createdAt = transaction.timestamp;
    const theme = createRecord(transaction, { id, name, icon, color, sortIndex, createdAt });
    insertRecordIfAbsent(transaction, 'theme', themeSchema.parse(theme));
    if (!isLive(transaction.getRecord('theme', theme))) {
      throw new AppError('collection/theme-missing', `Theme ${id} was deleted after planning`);
    }

    for (const field of newFields) {
      const fieldDef = fieldDefSchema.parse(createRecord(transaction, { ...field }));
      insertRecordIfAbsent(transaction, 'fieldDef', fieldDef);
    }
  });
}

/** Returns false if the place has been stored since the plan was made, and so was left alone. */
export function writeImportedPlace(transaction, { id, savedAt, content, valueByFieldId }) {
  const { place: storedPlace, fieldValues } = transaction.getEntry('placeEntries', id);
  if (!canImportOver(storedPlace)) return false;

  const createdAt = savedAt ?? transaction.timestamp;
  const changes = { ...content, photoId: null, importedFrom: true, createdAt };
  if (storedPlace) {
    // This has to outrank the tombstone, and must not bring back the values from before it.
    const liveValues = fieldValues.filter(isLive);
    const blanks = Object.fromEntries(liveValues.map(({ fieldId }) => [fieldId, null]));
    writePlace(transaction, { id, changes, valueByFieldId: { ...blanks, ...valueByFieldId } });
    return true;
  }

  const place = createRecord(transaction, {
    ...changes,
    id,
    deletionCause: null,
    versionVector: {},
  });
  insertRecordIfAbsent(transaction, 'place', placeSchema.parse(place));
  // The plan has validated each value against its field's type.
  for (const [fieldId, value] of Object.entries(valueByFieldId)) {
    const fieldValue = { id: getFieldValueId(id, fieldId), placeId: id, fieldId, value };
    insertRecordIfAbsent(transaction, 'fieldValue', createRecord(transaction, fieldValue));
  }
  return true;
}
