import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../src/domain/limits';
import { deletePlaces, savePlace } from '../../src/store/placeActions';
import { deleteTheme, saveTheme } from '../../src/store/themeActions';
import {
  createBackedUpApp,
  createBackupBytes,
  createPopulatedApp,
  readPhotoBytes,
  repackBackup,
  restoreBytes,
} from '../support/backups';
import {
  addPlace,
  addTheme,
  createTestApp,
  deleteThemeElsewhere,
  getCollection,
  getPlace,
} from '../support/factories';
import { attachPhoto } from '../support/photos';

function getContent(app) {
  const { themes, placeById, fieldsByThemeId } = getCollection(app);
  return { themes, placeById, fieldsByThemeId };
}

const renamePlace = (app, { id }, name) => savePlace(app, { id, changes: { name } });
const getFieldLabels = (app) => getCollection(app).themes[0].fields.map(({ label }) => label);

afterEach(() => jest.restoreAllMocks());

describe('into an empty install', () => {
  test('gives an equal collection', async () => {
    const { app } = await createPopulatedApp();
    const theme = await addTheme(app, {
      name: '山 🏔️',
      fields: { Length: 'number', Opened: 'date' },
    });
    for (let index = 0; index < 80; index += 1) {
      const values = { Length: index / 3, Opened: '2024-02-29' };
      await addPlace(app, theme, {
        notesMarkdown: '"é"\n'.repeat(index),
        latitude: 0,
        longitude: 40 - index,
        values,
      });
    }
    const emptyApp = await createTestApp();

    await restoreBytes(emptyApp, await createBackupBytes(app));

    expect(getContent(emptyApp)).toEqual(getContent(app));
  });

  test.each(['localUri', 'thumbnailUri'])('gives the same bytes for %s', async (fileKey) => {
    const { app, place, bytes } = await createBackedUpApp();
    const emptyApp = await createTestApp();

    await restoreBytes(emptyApp, bytes);

    expect(await readPhotoBytes(emptyApp, place, fileKey)).toEqual(
      await readPhotoBytes(app, place, fileKey),
    );
  });

  test('keeps the fields of a place whose theme is deleted', async () => {
    const { app, theme } = await createPopulatedApp();
    await deleteThemeElsewhere(app, theme);
    const emptyApp = await createTestApp();

    await restoreBytes(emptyApp, await createBackupBytes(app));

    expect(getContent(emptyApp)).toEqual(getContent(app));
  });

  test('accepts a backup that a zip tool has deflated', async () => {
    const { app, bytes } = await createBackedUpApp();
    const emptyApp = await createTestApp();

    await restoreBytes(emptyApp, repackBackup(bytes));

    expect(getContent(emptyApp)).toEqual(getContent(app));
  });

  test('stores the rest when repeated after a cancellation', async () => {
    const { app, theme } = await createPopulatedApp();
    for (let index = 0; index < 99; index += 1) await addPlace(app, theme);
    const bytes = await createBackupBytes(app);
    const emptyApp = await createTestApp();
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: (fraction) => fraction > 0.6 && controller.abort(),
    };
    await expect(restoreBytes(emptyApp, bytes, options)).rejects.toMatchObject({
      code: 'task/cancelled',
    });

    const { plan } = await restoreBytes(emptyApp, bytes);

    expect(plan.places.unchangedCount).toBeGreaterThan(0);
    expect(getContent(emptyApp)).toEqual(getContent(app));
  });
});

describe('into a used install', () => {
  test('changes nothing when the collection equals the backup', async () => {
    const { app, bytes } = await createBackedUpApp();
    const snapshot = app.database.getSnapshot();

    await restoreBytes(app, bytes);

    expect(app.database.getSnapshot()).toBe(snapshot);
  });

  test('keeps a newer edit', async () => {
    const { app, place, bytes } = await createBackedUpApp();
    await renamePlace(app, place, 'Newer');

    await restoreBytes(app, bytes);

    expect(getPlace(app, place.id).name).toBe('Newer');
  });

  test('keeps a value that was cleared later', async () => {
    const { app, theme, place, bytes } = await createBackedUpApp();
    await savePlace(app, { id: place.id, valueByFieldId: { [theme.fields[0].id]: null } });

    await restoreBytes(app, bytes);

    expect(getPlace(app, place.id).fieldValues[0].value).toBeNull();
  });

  test('keeps a photo that replaced the backup’s', async () => {
    const { app, place, bytes } = await createBackedUpApp();
    await attachPhoto(app, place);
    const { photo } = getPlace(app, place.id);

    await restoreBytes(app, bytes);

    expect(getPlace(app, place.id).photo).toEqual(photo);
  });

  test('updates a place that is older than the backup’s', async () => {
    const { app, place, bytes } = await createBackedUpApp();
    const olderApp = await createTestApp();
    await restoreBytes(olderApp, bytes);
    await renamePlace(app, place, 'Newer');

    const { plan } = await restoreBytes(olderApp, await createBackupBytes(app));

    expect(plan.places).toMatchObject({ addedCount: 0, updatedCount: 1 });
    expect(getPlace(olderApp, place.id).name).toBe('Newer');
  });

  test('brings back a deleted theme with its places', async () => {
    const { app, theme, place, bytes } = await createBackedUpApp();
    await deleteTheme(app, theme.id);

    await restoreBytes(app, bytes);

    expect(getCollection(app).placesByThemeId.get(theme.id)).toMatchObject([
      { id: place.id, photo: place.photo },
    ]);
  });

  test('brings back a deleted place with the edits made after the backup', async () => {
    const { app, place, bytes } = await createBackedUpApp();
    await renamePlace(app, place, 'Newer');
    await deletePlaces(app, [place.id]);

    await restoreBytes(app, bytes);

    expect(getPlace(app, place.id).name).toBe('Newer');
  });

  test('never deletes a theme that the backup holds as deleted', async () => {
    const { app, theme, bytes } = await createBackedUpApp();
    const otherApp = await createTestApp();
    await restoreBytes(otherApp, bytes);
    await deleteThemeElsewhere(app, theme);

    await restoreBytes(otherApp, await createBackupBytes(app));

    expect(getCollection(otherApp).themes).toEqual([theme]);
  });

  test('supplies a photo file that the device has lost', async () => {
    const { app, place, bytes } = await createBackedUpApp();
    const { files } = app.services;
    const expectedBytes = await readPhotoBytes(app, place);
    await files.remove(files.getDocumentUri(place.photo.localUri));

    await restoreBytes(app, bytes);

    expect(await readPhotoBytes(app, place)).toEqual(expectedBytes);
  });

  test('brings back a removed field', async () => {
    const { app, theme, bytes } = await createBackedUpApp();
    await saveTheme(app, { ...theme, fields: [] }, theme);

    await restoreBytes(app, bytes);

    expect(getFieldLabels(app)).toEqual(['Terrace?']);
  });

  test('reports a removed field whose label is in use again', async () => {
    const { app, theme, bytes } = await createBackedUpApp();
    await saveTheme(
      app,
      { ...theme, fields: [{ id: randomUUID(), label: 'terrace?', type: 'text' }] },
      theme,
    );

    const { plan } = await restoreBytes(app, bytes);

    expect(plan.themes.skippedFieldLabels).toEqual(['Terrace?']);
    expect(getFieldLabels(app)).toEqual(['terrace?']);
  });

  test('keeps a theme within the field limit', async () => {
    const { app, theme, bytes } = await createBackedUpApp();
    jest.replaceProperty(LIMITS, 'fieldsPerTheme', 1);
    await saveTheme(
      app,
      { ...theme, fields: [{ id: randomUUID(), label: 'Wifi', type: 'text' }] },
      theme,
    );

    await restoreBytes(app, bytes);

    expect(getFieldLabels(app)).toEqual(['Wifi']);
  });

  test.each([
    ['placeCount', 'collection/place-limit'],
    ['themeCount', 'collection/theme-limit'],
  ])('refuses a backup that would exceed %s', async (limitName, code) => {
    const { bytes } = await createBackedUpApp();
    const { app } = await createPopulatedApp();
    const snapshot = app.database.getSnapshot();
    jest.replaceProperty(LIMITS, limitName, 1);

    await expect(restoreBytes(app, bytes)).rejects.toMatchObject({ code });
    expect(app.database.getSnapshot()).toBe(snapshot);
  });
});
