import { Asset } from 'expo-asset';

import { addPhoto } from '../../src/store/photoActions';
import { generateCollection } from './generateCollection';
import { HARD_COLLECTION } from './hardCollection';
import samplePlaces from './samplePlaces.json';
import sampleThemes from './sampleThemes.json';
import { writeCollection } from './writeCollection';

const requirePhoto = require.context('./photos', false, /\.jpg$/);

async function attachPhoto(app, { photo: photoName, ...place }) {
  const id = app.services.crypto.createUuid();
  const asset = await Asset.fromModule(requirePhoto(`./${photoName}.jpg`)).downloadAsync();
  const photo = await addPhoto(app, id, asset.localUri);
  return { ...place, id, photoId: photo.id };
}

async function loadSampleCollection(app) {
  const places = await Promise.all(samplePlaces.map((place) => attachPhoto(app, place)));
  await writeCollection(app, { themes: sampleThemes, places });
}

/** Each loader adds to whatever the app already holds. */
export const COLLECTION_LOADERS = {
  sample: loadSampleCollection,
  hard: (app) => writeCollection(app, HARD_COLLECTION),
  large: (app) => writeCollection(app, generateCollection(10000)),
};
