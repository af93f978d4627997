import { addPhoto } from '../../src/store/photoActions';
import { savePlace } from '../../src/store/placeActions';
import { createJpegBytes } from './fakes/createFakeImages';

/** Gives `place` a photo, by default a 640x480 JPEG. */
export async function attachPhoto(app, place, imageBytes) {
  const { files } = app.services;
  const uri = files.getCacheUri('original.jpg');
  await files.writeBytes(uri, imageBytes ?? (await createJpegBytes()));
  const photo = await addPhoto(app, place.id, uri);
  await savePlace(app, { id: place.id, changes: { photoId: photo.id } });
}

/** Returns the bytes of the file that was last handed to the share sheet. */
export function readSharedFile({ files, sharing }) {
  return files.readBytes(sharing.shareFile.mock.lastCall[0]);
}
