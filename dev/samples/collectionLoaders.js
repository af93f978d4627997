import { Asset } from 'expo-asset';

import { getPhotoPaths } from '../../src/domain/photos';
import { generateCollection } from './generateCollection';
import { HARD_COLLECTION } from './hardCollection';
import { HEIGHT, WIDTH } from './illustrations/shapes.mjs';
import samplePlaces from './samplePlaces.json';
import sampleThemes from './sampleThemes.json';
import { writeCollection } from './writeCollection';

const requirePhoto = require.context('./photos', false, /\.jpg$/);

async function copyPhotoFile(files, fileName, relativePath) {
  const { localUri } = await Asset.fromModule(requirePhoto(`./${fileName}`)).downloadAsync();
  await files.writeBytes(files.getDocumentUri(relativePath), await files.readBytes(localUri));
}

/** The files are already sized. Copying them is several times faster than `addPhoto`. */
async function copyPhoto({ crypto, files }, photoName) {
  const id = crypto.createUuid();
  const paths = getPhotoPaths(id);
  await Promise.all([
    copyPhotoFile(files, `${photoName}.jpg`, paths.localUri),
    copyPhotoFile(files, `${photoName}.thumbnail.jpg`, paths.thumbnailUri),
  ]);
  return { id, width: WIDTH, height: HEIGHT, ...paths };
}

async function loadSampleCollection(app) {
  const places = await Promise.all(
    samplePlaces.map(async ({ photo, ...place }) => ({
      ...place,
      photoRecord: await copyPhoto(app.services, photo),
    })),
  );
  await writeCollection(app, { themes: sampleThemes, places });
}

/** Each loader adds to whatever the app already holds. */
export const COLLECTION_LOADERS = {
  sample: loadSampleCollection,
  hard: (app) => writeCollection(app, HARD_COLLECTION),
  large: (app) => writeCollection(app, generateCollection(10000)),
};
