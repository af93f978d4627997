import { randomUUID } from 'node:crypto';
import { readFieldValues } from '../../src/domain/fieldValues';
import { saveDraft } from '../../src/store/draftActions';
import { movePlaces, undoMoves } from '../../src/store/moveActions';
import { addPhoto, setPhotoQuality } from '../../src/store/photoActions';
import { deletePlaces, savePlace } from '../../src/store/placeActions';
import { restorePlaces } from '../../src/store/restoreActions';
import { addPlace, addTheme, createTestApp, getCollection, getPlace } from '../support/factories';

let app;
let cafes;

beforeEach(async () => {
  app = await createTestApp();
  cafes = await addTheme(app, { fields: { 'Terrace?': 'toggle', Price: 'number' } });
});

function readValues(placeId, theme) {
  const fields = readFieldValues(getPlace(app, placeId).fieldValues, theme.fields);
  return Object.fromEntries(fields.map(({ label, value }) => [label, value]));
}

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
  expect(readValues(id, cafes)).toMatchObject({ Price: 3 });
});

describe('movePlaces', () => {
  let trips;

  beforeEach(async () => {
    trips = await addTheme(app, { name: 'Trips', fields: { price: 'number' } });
  });

  test('values go to the field with the same label, and the rest to the notes', async () => {
    const { id } = await addPlace(app, cafes, { values: { Price: 0, 'Terrace?': true } });
    await movePlaces(app, [id], trips.id);
    expect(readValues(id, trips)).toEqual({ price: 0 });
    expect(getPlace(app, id).notesMarkdown).toBe('Terrace?: Yes');
  });

  test('nothing moves when the notes of one place would overflow', async () => {
    const values = { 'Terrace?': true };
    const short = await addPlace(app, cafes, { values });
    const long = await addPlace(app, cafes, { values, notesMarkdown: 'x'.repeat(20000) });
    await expect(movePlaces(app, [short.id, long.id], trips.id)).rejects.toMatchObject({
      code: 'collection/notes-overflow',
    });
    expect(getCollection(app).places).toEqual([short, long]);
  });

  test('undoing a move brings back the theme, the notes and the hidden values', async () => {
    const { id } = await addPlace(app, cafes, { values: { 'Terrace?': true } });
    await undoMoves(app, await movePlaces(app, [id], trips.id));
    expect(getPlace(app, id)).toMatchObject({ themeId: cafes.id, notesMarkdown: '' });
    expect(readValues(id, cafes)).toMatchObject({ 'Terrace?': true });
  });
});

describe('addPhoto', () => {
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
});
