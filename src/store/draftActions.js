import { isLive } from '../domain/versions';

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

export function discardDraft({ database }, placeId) {
  return database.transact((transaction) => deleteDraft(transaction, placeId));
}
