import { addPhoto } from '../../src/store/photoActions';
import { savePlace } from '../../src/store/placeActions';
import { createJpegBytes } from './fakes/createFakeImages';

/** Stores a photo, by default a 640x480 JPEG, for a place that does not refer to it yet. */
export async function addTestPhoto(app, placeId, imageBytes) {
  const { files } = app.services;
  const uri = files.getCacheUri('original.jpg');
  await files.writeBytes(uri, imageBytes ?? (await createJpegBytes()));
  return addPhoto(app, placeId, uri);
}

/** Gives `place` a photo, and resolves with the photo's record. */
export async function attachPhoto(app, place, imageBytes) {
  const photo = await addTestPhoto(app, place.id, imageBytes);
  await savePlace(app, { id: place.id, changes: { photoId: photo.id } });
  return photo;
}
