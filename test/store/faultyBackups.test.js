import { randomUUID } from 'node:crypto';
import {
  corruptBytesAt,
  createBackedUpApp,
  editBackupJson,
  readPhotoBytes,
  repackBackup,
  restoreBytes,
} from '../support/backups';
import { createZip } from '../support/createZip';
import { createTestApp, getPlace } from '../support/factories';

const editManifest = (bytes, changes) =>
  editBackupJson(bytes, 'pinfolio-backup.json', (manifest) => Object.assign(manifest, changes));
const editFirstItem = (bytes, editItem) =>
  editBackupJson(bytes, 'places/1.json', ([item]) => editItem(item));

test.each([
  ['an empty file', 'backup/unrecognized', () => new Uint8Array(0)],
  ['another zip', 'backup/unrecognized', () => createZip({ 'places.csv': 'name' })],
  [
    'a newer version',
    'backup/newer-version',
    (bytes) => editManifest(bytes, { version: 2, itemCounts: null }),
  ],
  ['the first half', 'backup/damaged', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['a file without its last byte', 'backup/damaged', (bytes) => bytes.slice(0, -1)],
  ['a changed byte in a name', 'backup/damaged', (bytes) => corruptBytesAt(bytes, 'brica')],
  [
    'a missing list entry',
    'backup/damaged',
    (bytes) => repackBackup(bytes, (entries) => delete entries['places/1.json']),
  ],
  [
    'an invalid rating',
    'backup/damaged',
    (bytes) => editFirstItem(bytes, ({ place }) => (place.rating = 6)),
  ],
  [
    'a deleted place',
    'backup/damaged',
    (bytes) => editFirstItem(bytes, ({ place }) => (place.deleted = true)),
  ],
  [
    'a path as a photo’s id',
    'backup/damaged',
    (bytes) => editFirstItem(bytes, ({ photo }) => (photo.id = '../photo')),
  ],
  [
    'a photo of another place',
    'backup/damaged',
    (bytes) => editFirstItem(bytes, ({ photo }) => (photo.placeId = randomUUID())),
  ],
])('refuses %s with %s and stores nothing', async (_, code, createFaultyBytes) => {
  const { bytes } = await createBackedUpApp();
  const app = await createTestApp();
  const snapshot = app.database.getSnapshot();

  await expect(restoreBytes(app, await createFaultyBytes(bytes))).rejects.toMatchObject({ code });
  expect(app.database.getSnapshot()).toBe(snapshot);
});

test('restores the place of a damaged photo and reports it', async () => {
  const { app, place, bytes } = await createBackedUpApp();
  const emptyApp = await createTestApp();

  const result = await restoreBytes(
    emptyApp,
    corruptBytesAt(bytes, await readPhotoBytes(app, place)),
  );

  expect(result.placeNamesWithDamagedPhoto).toEqual(['Fábrica']);
  expect(getPlace(emptyApp, place.id)).toEqual({ ...place, photo: null });
});

test('adds a damaged photo from an intact copy', async () => {
  const { app, place, bytes } = await createBackedUpApp();
  const emptyApp = await createTestApp();
  await restoreBytes(emptyApp, corruptBytesAt(bytes, await readPhotoBytes(app, place)));

  await restoreBytes(emptyApp, bytes);

  expect(getPlace(emptyApp, place.id)).toEqual(place);
});

test('writes no file for an entry that no record refers to', async () => {
  const { bytes } = await createBackedUpApp();
  const app = await createTestApp();

  await restoreBytes(
    app,
    repackBackup(bytes, (entries) => (entries['photos/../stray.jpg'] = Uint8Array.of(1))),
  );

  expect([...app.services.files.contents.keys()].join()).not.toContain('stray');
});
