import { AppError } from '../domain/AppError';
import { getFieldValueId } from '../domain/fieldValues';
import { IMPORTED_UPDATED_AT, canImportOver } from '../domain/importRules';
import { isLive } from '../domain/recordStates';
import { RECORD_SCHEMAS, fieldDefSchema, themeSchema } from '../domain/schemas';
import { writePlace } from './placeActions';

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
  const changes = { photoId: null, importedFrom: true, createdAt, ...content };
  if (storedPlace) {
    // This has to outrank the tombstone, and must not bring back the values from before it.
    const liveValues = fieldValues.filter(isLive);
    const blanks = Object.fromEntries(liveValues.map(({ fieldId }) => [fieldId, null]));
    writePlace(transaction, { id, changes, valueByFieldId: { ...blanks, ...valueByFieldId } });
    return true;
  }

  const place = createRecord(transaction, {
    id,
    deletionCause: null,
    versionVector: {},
    ...changes,
  });
  insertRecordIfAbsent(transaction, 'place', RECORD_SCHEMAS.place.parse(place));
  // The plan has validated each value against its field's type.
  for (const [fieldId, value] of Object.entries(valueByFieldId)) {
    const fieldValue = { id: getFieldValueId(id, fieldId), placeId: id, fieldId, value };
    insertRecordIfAbsent(transaction, 'fieldValue', createRecord(transaction, fieldValue));
  }
  return true;
}
