import { isLive } from '../domain/recordStates';

/** Stores the unsaved form of the place editor. `draft` is `{id, isNewPlace, photoId, formJson}`. */
export function saveDraft({ database }, draft) {
  return database.transact((transaction) =>
    transaction.editRecord('draft', { ...draft, deleted: false }),
  );
}

export function deleteDraft(transaction, placeId) {
  if (!isLive(transaction.getRecord('draft', { id: placeId }))) return;
  transaction.editRecord('draft', { id: placeId, deleted: true, photoId: null, formJson: '' });
}

/** Deletes the draft `id` unless another device has replaced its `formJson` in the meantime. */
export function discardDraft({ database }, { id, formJson }) {
  return database.transact((transaction) => {
    if (transaction.getRecord('draft', { id })?.formJson === formJson) deleteDraft(transaction, id);
  });
}
