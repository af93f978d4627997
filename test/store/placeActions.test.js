import { randomUUID } from 'node:crypto';
import { saveDraft } from '../../src/store/draftActions';
import { deletePlaces, savePlace } from '../../src/store/placeActions';
import { restorePlaces } from '../../src/store/restoreActions';
import {
  addPlace,
  addTheme,
  createTestApp,
  getCollection,
  getPlace,
  getValueByLabel,
} from '../support/factories';

let app;
let cafes;

beforeEach(async () => {
  app = await createTestApp();
  cafes = await addTheme(app, { fields: { 'Terrace?': 'toggle', Price: 'number' } });
});

function saveDraftOf(placeId) {
  return saveDraft(app, { id: placeId, isNewPlace: false, photoId: null, formJson: '{}' });
}

describe('savePlace', () => {
  test('saving one id twice makes one place', async () => {
    const id = randomUUID();
    await Promise.all([addPlace(app, cafes, { id }), addPlace(app, cafes, { id })]);
    expect(getCollection(app).places).toHaveLength(1);
  });

  test('changes apply on top of the latest version', async () => {
    const { id } = await addPlace(app, cafes, { rating: 2 });
    await savePlace(app, { id, changes: { name: 'Renamed' } });
    expect(getPlace(app, id)).toMatchObject({ name: 'Renamed', rating: 2 });
  });

  test('an unchanged record keeps its version', async () => {
    const place = await addPlace(app, cafes, { values: { Price: 3 } });
    await addPlace(app, cafes, { id: place.id, values: { Price: 4 } });
    expect(getPlace(app, place.id).changeTag).toBe(place.changeTag);
  });

  test('an invalid place is refused with the reason', async () => {
    await expect(addPlace(app, cafes, { name: '  ' })).rejects.toMatchObject({
      details: { reason: 'Enter a name' },
    });
  });

  test('a place past the limit is refused', async () => {
    const placeById = new Map(Array.from({ length: 50000 }, (_, index) => [index, {}]));
    app.collectionStore.setState({ placeById });
    await expect(addPlace(app, cafes)).rejects.toMatchObject({ code: 'collection/place-limit' });
  });

  test("saving ends the place's draft", async () => {
    const { id } = await addPlace(app, cafes);
    await saveDraftOf(id);
    await savePlace(app, { id, changes: {} });
    expect(getCollection(app).draftById.size).toBe(0);
  });
});

test('storing a draft leaves the lists as they are', async () => {
  const { id } = await addPlace(app, cafes);
  const { places } = getCollection(app);
  await saveDraftOf(id);
  expect(getCollection(app).places).toBe(places);
});

test('a restored place has its values', async () => {
  const { id } = await addPlace(app, cafes, { values: { Price: 3 } });
  await deletePlaces(app, [id]);
  await restorePlaces(app, [id]);
  expect(getValueByLabel(app, id)).toMatchObject({ Price: 3 });
});
