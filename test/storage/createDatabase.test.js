import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { loadCollection } from '../../src/store/collectionStore';
import { savePlace } from '../../src/store/placeActions';
import { addPlace, addTheme, createTestApp, getCollection, getPlace } from '../support/factories';

async function createAppWithPlace() {
  const app = await createTestApp();
  const theme = await addTheme(app, { fields: { Price: 'number' } });
  const place = await addPlace(app, theme, { values: { Price: 3 } });
  return { app, theme, place, keyValueStore: app.services.keyValueStore };
}

function getPlaceShardKey(keyValueStore) {
  return [...keyValueStore.entries.keys()].find((key) => key.includes('placeEntries'));
}

test('a saved place is there after a restart', async () => {
  const { place, keyValueStore } = await createAppWithPlace();
  const restartedApp = await createTestApp({ keyValueStore });
  expect(getPlace(restartedApp, place.id)).toEqual(place);
});

test('saving a place with its values writes one storage value', async () => {
  const { app, theme, keyValueStore } = await createAppWithPlace();
  keyValueStore.writes.length = 0;
  await addPlace(app, theme, { values: { Price: 4 } });
  expect(keyValueStore.writes.flat()).toHaveLength(1);
});

test('records are dirty from their first write', async () => {
  const { app, place } = await createAppWithPlace();
  expect(app.database.getSnapshot().placeEntries.get(place.id).syncRecords).toMatchObject([
    { entity: 'place', dirty: true },
    { entity: 'fieldValue', dirty: true },
  ]);
});

test('concurrent saves to one shard are both stored', async () => {
  const { app, theme, keyValueStore } = await createAppWithPlace();
  const ids = [randomUUID(), randomUUID()].map((id) => `ab${id.slice(2)}`);
  await Promise.all(ids.map((id) => addPlace(app, theme, { id })));
  expect(getCollection(await createTestApp({ keyValueStore })).places).toHaveLength(3);
});

test('a save waits for a transaction that spans several tasks', async () => {
  const { app, place } = await createAppWithPlace();
  const rating = app.database.transact(async (transaction) => {
    transaction.editRecord('place', { id: place.id, rating: 5 });
    await setImmediate();
  });
  await Promise.all([rating, savePlace(app, { id: place.id, changes: { name: 'Renamed' } })]);
  expect(getPlace(app, place.id)).toMatchObject({ name: 'Renamed', rating: 5 });
});

test('a transaction that fails in a later task stores nothing', async () => {
  const { app, place } = await createAppWithPlace();
  const editing = app.database.transact(async (transaction) => {
    transaction.editRecord('place', { id: place.id, rating: 5 });
    await setImmediate();
    transaction.editRecord('place', { id: place.id, name: '' });
  });
  await expect(editing).rejects.toMatchObject({ code: 'collection/invalid-record' });
  expect(getPlace(app, place.id)).toBe(place);
});

test('a failed write rejects and publishes nothing', async () => {
  const { app, place, keyValueStore } = await createAppWithPlace();
  keyValueStore.setWriteFailure(true);
  const saving = savePlace(app, { id: place.id, changes: { name: 'Renamed' } });
  await expect(saving).rejects.toMatchObject({ code: 'storage/write-failed' });
  expect(getPlace(app, place.id)).toBe(place);
});

test('a write succeeds after an earlier one failed', async () => {
  const { app, theme, keyValueStore } = await createAppWithPlace();
  keyValueStore.setWriteFailure(true);
  await expect(addPlace(app, theme)).rejects.toThrow();
  keyValueStore.setWriteFailure(false);
  await addPlace(app, theme);
  expect(getCollection(app).places).toHaveLength(2);
});

test('a shard over 1.5 MB is refused', async () => {
  const { app, theme } = await createAppWithPlace();
  const savings = Array.from({ length: 30 }, () =>
    addPlace(app, theme, { id: `ab${randomUUID().slice(2)}`, notesMarkdown: '語'.repeat(20000) }),
  );
  await expect(Promise.all(savings)).rejects.toMatchObject({ code: 'storage/value-too-large' });
});

test.each([
  ['is not JSON', '{"formatVersion":1,"da', 'storage/read-failed'],
  ['has no version', '[]', 'storage/read-failed'],
  ['has a newer version', '{"formatVersion":2,"data":[]}', 'storage/newer-version'],
])('a value that %s fails the load', async (_, value, code) => {
  const { keyValueStore } = await createAppWithPlace();
  keyValueStore.entries.set(getPlaceShardKey(keyValueStore), value);
  const restartedApp = await createTestApp({ keyValueStore });
  expect(getCollection(restartedApp)).toMatchObject({ status: 'failed', error: { code } });
});

test('nothing is written after a failed load', async () => {
  const { theme, keyValueStore } = await createAppWithPlace();
  keyValueStore.setReadFailure(true);
  keyValueStore.writes.length = 0;
  const restartedApp = await createTestApp({ keyValueStore });
  await expect(addPlace(restartedApp, theme)).rejects.toThrow();
  expect(keyValueStore.writes).toEqual([]);
});

test('a failed load can be repeated', async () => {
  const { place, keyValueStore } = await createAppWithPlace();
  keyValueStore.setReadFailure(true);
  const restartedApp = await createTestApp({ keyValueStore });
  keyValueStore.setReadFailure(false);
  await loadCollection(restartedApp);
  expect(getPlace(restartedApp, place.id)).toEqual(place);
});
