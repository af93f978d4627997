import { saveDraft } from '../../src/store/draftActions';
import { addPins } from '../../src/store/pinActions';
import { addPlace, addTheme, createTestApp, getCollection, getPlace } from '../support/factories';

const PIN = { latitude: 48.5, longitude: 2.5, address: '1 Quay' };

test('pinning a place keeps its unsaved draft', async () => {
  const app = await createTestApp();
  const { id } = await addPlace(app, await addTheme(app));
  await saveDraft(app, { id, isNewPlace: false, photoId: null, formJson: '{"name":"Half"}' });
  await addPins(app, [{ id, ...PIN }]);

  expect(getCollection(app).draftById.has(id)).toBe(true);
});

test('a place that has a location keeps it', async () => {
  const app = await createTestApp();
  const { id } = await addPlace(app, await addTheme(app), { latitude: 0, longitude: 0 });
  await addPins(app, [{ id, ...PIN }]);

  expect(getPlace(app, id)).toMatchObject({ latitude: 0, address: null });
});
