import { createDraft, parseDraftChanges } from '../domain/placeDraft';
import { saveDraft } from './draftActions';
import { addPhoto } from './photoActions';

// Android may destroy the app while the camera is open. `cameraPlaceId` then names the draft
// that the photo was meant for.
function setCameraPlaceId({ database }, cameraPlaceId) {
  return database.transact((transaction) => transaction.updateMetadata({ cameraPlaceId }));
}

/** Opens the camera for a place whose draft is stored. Resolves with a URI, or null if cancelled. */
export async function takePlacePhoto(app, placeId) {
  await setCameraPlaceId(app, placeId);
  try {
    return await app.services.photoPicker.takePhoto();
  } finally {
    await setCameraPlaceId(app, null);
  }
}

/** Adds a photo that was taken while the app was destroyed to the draft it was meant for. */
export async function recoverCameraPhoto(app) {
  const { cameraPlaceId } = app.database.getSnapshot().metadata;
  if (!cameraPlaceId) return;

  const uri = await app.services.photoPicker.getPendingPhoto();
  const draft = app.collectionStore.getState().draftById.get(cameraPlaceId);
  if (uri && draft) {
    const photo = await addPhoto(app, draft.id, uri);
    await saveDraft(app, createDraft(draft, { ...parseDraftChanges(draft), photoId: photo.id }));
  }
  await setCameraPlaceId(app, null);
}
