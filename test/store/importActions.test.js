import { planImport, storeImport } from '../../src/store/importActions';
import { deletePlaces, savePlace } from '../../src/store/placeActions';
import { listRecentlyDeleted } from '../../src/store/recentlyDeleted';
import { deleteTheme, saveTheme } from '../../src/store/themeActions';
import { addPlace, addTheme, createTestApp, getCollection } from '../support/factories';
import { createManualClock } from '../support/fakes/createManualClock';
import { importCsv, importFiles, joinLines, listPlaces, writeFiles } from '../support/importing';

const FILES = { 'Cafés.csv': 'name,lat,lon,Wifi\nAroma,48.5,2.5,yes' };

function createLargeFile(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => `Place ${index}`);
  return { 'Large.csv': joinLines('name', ...rows) };
}

async function planLargeImport() {
  const app = await createTestApp();
  const { themes } = await planImport(app, await writeFiles(app, createLargeFile(600)));
  return { app, themes };
}

describe('duplicates within an import', () => {
  test.each([
    ['one name and different positions', ['name,lat,lon', 'Shop,48.5,2.5', 'Shop,48.6,2.5']],
    ['different names one metre apart', ['name,lat,lon', 'A,48.5,2.5', 'B,48.500009,2.5']],
    [
      'one name and different links',
      ['name,address,link', 'Shop,Mall,http://a.example', 'Shop,Mall,http://b.example'],
    ],
    ['one name and different towns', ['name,town', 'Market,Porto', 'Market,Faro']],
  ])('are not assumed for %s', async (_, lines) => {
    expect((await importCsv(...lines)).places).toHaveLength(2);
  });

  test('become one place that keeps the details of both', async () => {
    const { places } = await importCsv(
      'name,lat,lon,notes,seats',
      'A,1.5,2.5,One,4',
      'a,1.5,2.5,Two,6',
    );

    expect(places).toMatchObject([
      { notesMarkdown: 'One\n\nTwo\n\nseats: 6', values: { seats: 4 } },
    ]);
  });
});

describe('importing again', () => {
  test('adds nothing', async () => {
    const { app } = await importFiles(FILES);
    const { plan } = await importFiles(FILES, app);

    expect(plan).toMatchObject({ themes: [], duplicates: [{ code: 'import/already-present' }] });
  });

  test('adds nothing after the file was renamed', async () => {
    const { app } = await importFiles({ 'a.csv': 'name\nAroma' });

    expect((await importFiles({ 'b.csv': 'name\nAroma' }, app)).addedCount).toBe(0);
  });

  test('adds nothing after the place was edited', async () => {
    const { app, place } = await importFiles(FILES);
    await savePlace(app, { id: place.id, changes: { name: 'Renamed', latitude: 1 } });

    expect((await importFiles(FILES, app)).places).toMatchObject([{ name: 'Renamed' }]);
  });

  test('does not bring back a deleted place', async () => {
    const { app, place } = await importFiles(FILES);
    await deletePlaces(app, [place.id]);
    const { places, plan } = await importFiles(FILES, app);

    expect(places).toEqual([]);
    expect(plan.duplicates).toMatchObject([{ code: 'import/deleted-before' }]);
  });

  test('adds a place whose deletion has been purged', async () => {
    const { app, place } = await importFiles(FILES);
    const { id, updatedAt, changeTag } = place;
    await app.database.transact((transaction) =>
      transaction.putRecord('place', { id, updatedAt, changeTag, deleted: true, purged: true }),
    );

    expect((await importFiles(FILES, app)).places).toMatchObject([{ name: 'Aroma' }]);
  });

  test('adds new rows to the theme that the user has renamed', async () => {
    const { app } = await importFiles(FILES);
    const [theme] = getCollection(app).themes;
    await saveTheme(app, { ...theme, name: 'Coffee' }, theme);
    const { places } = await importFiles({ 'Cafés.csv': 'name\nBean' }, app);

    expect(places).toMatchObject([{ themeName: 'Coffee' }, { themeName: 'Coffee' }]);
  });

  test('adds new rows to a new theme after the first was deleted', async () => {
    const { app, place } = await importFiles(FILES);
    await deleteTheme(app, place.themeId);
    const { places } = await importFiles({ 'Cafés.csv': 'name\nBean' }, app);

    expect(places).toMatchObject([{ name: 'Bean', themeName: 'Cafés' }]);
  });

  test('does not add a place that the user entered by hand', async () => {
    const app = await createTestApp();
    await addPlace(app, await addTheme(app), { name: 'AROMA', latitude: 48.5, longitude: 2.5 });

    expect((await importFiles(FILES, app)).addedCount).toBe(0);
  });
});

describe('importing on a device that has not synced', () => {
  test('derives the same ids on every device and in every release', async () => {
    const { place } = await importFiles(FILES);

    expect([place.id, place.themeId, place.fieldValues[0].fieldId]).toEqual([
      'c72d5a86-e75d-3068-8182-47276ecdf2f6',
      'f4e7a786-e008-3b01-8d45-a96d409820bd',
      'da02ef4e-e038-3661-849f-4fbb6afab840',
    ]);
  });

  test('marks every record for upload', async () => {
    const { app, place } = await importFiles(FILES);

    expect(app.database.getSnapshot().placeEntries.get(place.id).syncRecords).toMatchObject([
      { entity: 'place', dirty: true },
      { entity: 'fieldValue', dirty: true },
    ]);
  });
});

describe('undoImport', () => {
  test('removes the places and their new theme', async () => {
    const { app, undo } = await importFiles(FILES);
    await undo();

    expect(getCollection(app)).toMatchObject({ places: [], themes: [] });
  });

  test("leaves the user's theme as it was", async () => {
    const app = await createTestApp();
    await addPlace(app, await addTheme(app, { name: 'Cafés', fields: { Seats: 'number' } }));
    await (await importFiles(FILES, app)).undo();

    expect(getCollection(app)).toMatchObject({
      places: [{ name: 'Fábrica' }],
      themes: [{ fields: [{ label: 'Seats' }] }],
    });
  });

  test('keeps a new theme and field that the user has used since', async () => {
    const { app, undo } = await importFiles(FILES);
    await addPlace(app, getCollection(app).themes[0], { values: { Wifi: false } });
    await undo();

    expect(listPlaces(app)).toMatchObject([{ name: 'Fábrica', values: { Wifi: false } }]);
  });

  test('lets the file be imported again', async () => {
    const { app, undo } = await importFiles(FILES);
    await undo();

    expect((await importFiles(FILES, app)).places).toMatchObject([
      { name: 'Aroma', themeName: 'Cafés', values: { Wifi: true } },
    ]);
  });

  test('lets no value of the undone import come back', async () => {
    const app = await createTestApp();
    await addTheme(app, { name: 'Cafés', fields: { Wifi: 'toggle' } });
    await (await importFiles(FILES, app)).undo();
    const { place } = await importFiles({ 'Cafés.csv': 'name,lat,lon\nAroma,48.5,2.5' }, app);

    expect(place.values).toEqual({});
  });
});

describe('storeImport', () => {
  test('writes each storage value once', async () => {
    const { app, themes } = await planLargeImport();
    await storeImport(app, themes);
    const keys = app.services.keyValueStore.writes.flat().map(([key]) => key);

    expect(new Set(keys).size).toBe(keys.length);
  });

  test('stops after the current chunk when it is cancelled', async () => {
    const { app, themes } = await planLargeImport();
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await expect(
      storeImport(app, themes, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({
      code: 'task/cancelled',
    });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test('stores the rest when it is repeated after a failure', async () => {
    const { app, themes } = await planLargeImport();
    const { keyValueStore } = app.services;
    const onProgress = () => keyValueStore.setWriteFailure(true);
    await expect(storeImport(app, themes, { onProgress })).rejects.toMatchObject({
      code: 'storage/write-failed',
    });

    keyValueStore.setWriteFailure(false);
    await storeImport(app, themes);

    expect(getCollection(app).places).toHaveLength(600);
  });
});

test('a theme that is deleted some time after an undone import into it can be restored', async () => {
  const clock = createManualClock();
  const app = await createTestApp({ clock });
  const theme = await addTheme(app);
  await (await importFiles(FILES, app)).undo();
  await clock.advanceTime(60 * 60 * 1000);
  await deleteTheme(app, theme.id);

  expect(listRecentlyDeleted(app.database.getSnapshot(), clock.now())).toMatchObject([
    { id: theme.id },
  ]);
});
