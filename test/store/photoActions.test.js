import { randomUUID } from 'node:crypto';
import { addPhoto, setPhotoQuality } from '../../src/store/photoActions';
import { createTestApp } from '../support/factories';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function addLargePhoto() {
  const sourceUri = await app.services.photoPicker.queuePhoto({ width: 3000, height: 1500 });
  return addPhoto(app, randomUUID(), sourceUri);
}

test('the long edge is reduced to 2048 px', async () => {
  expect(await addLargePhoto()).toMatchObject({ width: 2048, height: 1024 });
});

test('the smaller quality reduces the long edge to 1280 px', async () => {
  await setPhotoQuality(app, 'small');
  expect(await addLargePhoto()).toMatchObject({ width: 1280, height: 640 });
});

test('the thumbnail is a 300 px file in the document directory', async () => {
  const { files, images } = app.services;
  const { thumbnailUri } = await addLargePhoto();
  const options = { maxEdge: 5000, quality: 1 };
  const thumbnail = await images.resizeImage(files.getDocumentUri(thumbnailUri), options);
  expect(thumbnail.width).toBe(300);
});
