import { AppError } from '../domain/AppError';
import { getFieldValueId } from '../domain/fieldValues';
import { canImportOver } from '../domain/importRules';
import { RECORD_SCHEMAS } from '../domain/schemas';
import { isLive } from '../domain/versions';
import { writePlace } from './placeActions';

/**
 * Imported records have derived ids, so a device that has not synced yet can create a record that
 * the cloud already holds. With this `updatedAt`, every edit and deletion wins over that copy.
 */
const IMPORTED_UPDATED_AT = '2000-01-01T00:00:00.000Z';

/** Stores `content` as the oldest possible version of a record, unless that record exists. */
function insertRecord(transaction, entity, content) {
  if (transaction.getRecord(entity, content)) return;
  const record = RECORD_SCHEMAS[entity].parse({
    ...content,
    updatedAt: IMPORTED_UPDATED_AT,
    changeTag: transaction.changeTag,
    deleted: false,
  });
  transaction.putRecord(entity, record);
  transaction.markDirty(entity, record);
}

export function writeImportedThemes(transaction, plannedThemes) {
  plannedThemes.forEach(({ id, name, icon, color, newFields }, index) => {
    const sortIndex = transaction.snapshot.themeEntries.size + index;
    const createdAt = transaction.timestamp;
    insertRecord(transaction, 'theme', { id, name, icon, color, sortIndex, createdAt });
    if (!isLive(transaction.getRecord('theme', { id }))) {
      throw new AppError('collection/theme-missing', `Theme ${id} was deleted after planning`);
    }
    for (const field of newFields) insertRecord(transaction, 'fieldDef', field);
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

  insertRecord(transaction, 'place', { ...changes, id, deletionCause: null, versionVector: {} });
  for (const [fieldId, value] of Object.entries(valueByFieldId)) {
    const key = { id: getFieldValueId(id, fieldId), placeId: id };
    insertRecord(transaction, 'fieldValue', { ...key, fieldId, value });
  }
  return true;
}
