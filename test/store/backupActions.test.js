import { unzipSync } from 'fflate';
import { createBackup } from '../../src/store/backupActions';
import { deletePlaces } from '../../src/store/placeActions';
import { createBackupBytes, createPopulatedApp } from '../support/backups';
import { addPlace } from '../support/factories';

function listBackupFiles({ services: { files } }) {
  return [...files.contents.keys()].filter((uri) => uri.startsWith(files.getCacheUri('backups')));
}

test('writes the manifest as the first entry', async () => {
  const { app } = await createPopulatedApp();

  const [[name, bytes]] = Object.entries(unzipSync(await createBackupBytes(app)));

  expect(name).toBe('pinfolio-backup.json');
  expect(JSON.parse(Buffer.from(bytes))).toMatchObject({
    version: 1,
    itemCounts: { themes: 1, places: 1 },
  });
});

test('splits a long list of places over several entries', async () => {
  const { app, theme } = await createPopulatedApp();
  for (let index = 0; index < 4; index += 1)
    await addPlace(app, theme, { notesMarkdown: 'n'.repeat(20000) });

  const names = Object.keys(unzipSync(await createBackupBytes(app)));

  expect(names).toEqual(expect.arrayContaining(['places/1.json', 'places/2.json']));
});

test('leaves out deleted places', async () => {
  const { app, place } = await createPopulatedApp();
  await deletePlaces(app, [place.id]);

  expect(Buffer.from(await createBackupBytes(app)).includes('Fábrica')).toBe(false);
});

test('reports a photo that is not downloaded yet', async () => {
  const { app, place } = await createPopulatedApp();
  await app.database.transact((transaction) =>
    transaction.putRecord('photo', { ...place.photo, localUri: null }),
  );

  expect(await createBackup(app)).toMatchObject({
    photoCount: 0,
    placeNamesWithoutPhoto: ['Fábrica'],
  });
});

test('reports a photo whose file has disappeared', async () => {
  const { app, place } = await createPopulatedApp();
  const { files } = app.services;
  await files.remove(files.getDocumentUri(place.photo.localUri));

  expect(await createBackup(app)).toMatchObject({
    photoCount: 0,
    placeNamesWithoutPhoto: ['Fábrica'],
  });
});

test('keeps only the latest backup in the cache', async () => {
  const { app } = await createPopulatedApp();
  await createBackup(app);

  const { uri } = await createBackup(app);

  expect(listBackupFiles(app)).toEqual([uri]);
});

test('leaves no partial file after a cancellation', async () => {
  const { app } = await createPopulatedApp();
  const controller = new AbortController();

  const backup = createBackup(app, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(backup).rejects.toMatchObject({ code: 'task/cancelled' });
  expect(listBackupFiles(app)).toEqual([]);
});

test('leaves no partial file when the disk fills up', async () => {
  const { app } = await createPopulatedApp();

  const backup = createBackup(app, { onProgress: () => app.services.files.setWriteFailure(true) });

  await expect(backup).rejects.toMatchObject({ code: 'device/file-unwritable' });
  expect(listBackupFiles(app)).toEqual([]);
});
