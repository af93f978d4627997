import { AppError } from '../domain/AppError';
import { findStoredValue, getFieldValueId } from '../domain/fieldValues';
import { LIMITS } from '../domain/limits';
import { BLANK_PLACE_CONTENT } from '../domain/placeContent';
import { hasContent, isLive } from '../domain/recordStates';
import { deleteDraft } from './draftActions';

const NEW_PLACE_DEFAULTS = { ...BLANK_PLACE_CONTENT, importedFrom: false };

export function assertPlaceCapacity({ collectionStore }, addedCount) {
  const placeCount = collectionStore.getState().placeById.size + addedCount;
  if (addedCount > 0 && placeCount > LIMITS.placeCount) {
    throw new AppError('collection/place-limit', `placeCount would be ${placeCount}`);
  }
}

export function writeFieldValues(transaction, placeId, valueByFieldId) {
  const { fieldValues } = transaction.getEntry('placeEntries', placeId);
  for (const [fieldId, value] of Object.entries(valueByFieldId)) {
    if (value === findStoredValue(fieldValues, fieldId)) continue;
    const id = getFieldValueId(placeId, fieldId);
    transaction.editRecord('fieldValue', { id, placeId, fieldId, value, deleted: false });
  }
}

/** The transaction step of `savePlace`, for actions that write many places. */
export function writePlace(transaction, { id, changes, valueByFieldId = {} }) {
  const storedPlace = transaction.getRecord('place', { id });
  const isNew = !hasContent(storedPlace);
  const defaults = isNew ? { ...NEW_PLACE_DEFAULTS, createdAt: transaction.timestamp } : null;

  transaction.editRecord('place', {
    ...defaults,
    ...changes,
    id,
    deleted: false,
    deletionCause: null,
  });
  writeFieldValues(transaction, id, valueByFieldId);
}

/**
 * Creates the place `id`, or applies `changes` and `valueByFieldId` on top of its latest version,
 * and ends its draft. The caller allocates `id`, so saving twice makes one place.
 */
export function savePlace(app, { id, changes, valueByFieldId }) {
  return app.database.transact((transaction) => {
    assertPlaceCapacity(app, isLive(transaction.getRecord('place', { id })) ? 0 : 1);
    writePlace(transaction, { id, changes, valueByFieldId });
    deleteDraft(transaction, id);
  });
}

/** Values and photos stay as they are, so that a restore or a later edit brings them back. */
export function deletePlaces({ database }, placeIds, deletionCause = 'user') {
  return database.transact((transaction, scheduler) =>
    scheduler.forEach(placeIds, (id) => {
      if (!isLive(transaction.getRecord('place', { id }))) return;
      transaction.editRecord('place', { id, deleted: true, deletionCause });
      deleteDraft(transaction, id);
    }),
  );
}
