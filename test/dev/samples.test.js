import { existsSync } from 'node:fs';

import { generateCollection } from '../../dev/samples/generateCollection';
import { HARD_COLLECTION } from '../../dev/samples/hardCollection';
import samplePlaces from '../../dev/samples/samplePlaces.json';
import sampleThemes from '../../dev/samples/sampleThemes.json';
import { writeCollection } from '../../dev/samples/writeCollection';
import { readFieldValue } from '../../src/domain/fieldValues';
import { createTestApp, getCollection } from '../support/factories';

function readValues({ themeById }, place) {
  const entries = themeById
    .get(place.themeId)
    .fields.map((field) => [field.label, readFieldValue(place.fieldValues, field)]);
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

test.each([
  ['sample', { themes: sampleThemes, places: samplePlaces }],
  ['hard', HARD_COLLECTION],
  ['generated', generateCollection(300)],
])('every place and value of the %s collection is valid', async (_, source) => {
  const app = await createTestApp();

  await writeCollection(app, source);

  const collection = getCollection(app);
  const storedPlaces = [...collection.placeById.values()];
  expect(storedPlaces.map((place) => [place.name, readValues(collection, place)])).toEqual(
    source.places.map(({ name, values = {} }) => [name, values]),
  );
});

test('every sample place has its photo file', () => {
  const hasPhotoFile = ({ photo }) => existsSync(`dev/samples/photos/${photo}.jpg`);

  expect(samplePlaces.filter((place) => !hasPhotoFile(place))).toEqual([]);
});

test('the same seed generates the same collection', () => {
  expect(generateCollection(50, 7)).toEqual(generateCollection(50, 7));
});

test('another seed generates other places', () => {
  expect(generateCollection(50, 7).places).not.toEqual(generateCollection(50, 8).places);
});
