import { act, screen } from '@testing-library/react-native';
import {
  corruptBytesAt,
  createBackupBytes,
  createBackupFile,
  createPopulatedApp,
  editBackupJson,
  readPhotoBytes,
} from '../../support/backups';
import { getCollection } from '../../support/factories';
import { press, renderApp } from '../../support/renderApp';

async function pickBackup(content, serviceOverrides) {
  const view = await renderApp(serviceOverrides);
  await view.services.documents.queueFiles([{ name: 'backup.zip', content }]);
  await press('Settings', 'tab');
  await press('Restore a backup');
  return view;
}

test('previews the changes without making them', async () => {
  const { app } = await pickBackup(await createBackupFile());

  expect(await screen.findByText('1 theme to add')).toBeOnTheScreen();
  expect(screen.getByText('1 place to add')).toBeOnTheScreen();
  expect(screen.getByText('1 photo to add')).toBeOnTheScreen();
  expect(getCollection(app).places).toEqual([]);
});

test('restores and sums up', async () => {
  const { app } = await pickBackup(await createBackupFile());

  await press('Restore');

  expect(await screen.findByText('1 theme added\n1 place added\n1 photo added')).toBeOnTheScreen();
  expect(getCollection(app).places).toHaveLength(1);
});

test('offers no restore when the collection has everything', async () => {
  const { app } = await createPopulatedApp();

  await pickBackup(await createBackupBytes(app), app.services);

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('warns about photos that the backup lacks', async () => {
  const { app, place } = await createPopulatedApp();
  await app.services.files.remove(app.services.files.getDocumentUri(place.photo.localUri));

  await pickBackup(await createBackupBytes(app));

  expect(await screen.findByText(/This backup lacks 1 photo/)).toBeOnTheScreen();
});

test('names the place of a damaged photo in the result', async () => {
  const { app, place } = await createPopulatedApp();
  await pickBackup(corruptBytesAt(await createBackupBytes(app), await readPhotoBytes(app, place)));

  await press('Restore');

  expect(await screen.findByText(/1 photo is damaged in this file: “Fábrica”/)).toBeOnTheScreen();
});

test.each([
  ['a truncated backup', (bytes) => bytes.slice(0, 500), /damaged or incomplete/],
  ['another kind of file', () => 'name,address', /isn’t a Pinfolio backup/],
  [
    'a newer backup',
    (bytes) => editBackupJson(bytes, 'pinfolio-backup.json', (manifest) => (manifest.version = 2)),
    /newer version of Pinfolio/,
  ],
])('explains %s', async (_, createContent, expectedMessage) => {
  await pickBackup(createContent(await createBackupFile()));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('finishes on a second attempt after the disk was full', async () => {
  const { services } = await pickBackup(await createBackupFile());
  services.files.setWriteFailure(true);
  await press('Restore');
  await screen.findByText(/free space/);
  services.files.setWriteFailure(false);

  await press('Try again');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('stops and says so when cancelled', async () => {
  const { app, services } = await pickBackup(await createBackupFile());
  let finishMove;
  jest
    .spyOn(services.files, 'move')
    .mockReturnValueOnce(new Promise((resolve) => (finishMove = resolve)));
  await press('Restore');

  await press('Cancel');
  await act(async () => finishMove());

  expect(await screen.findByText(/^Restore stopped/)).toBeOnTheScreen();
  expect(getCollection(app).places).toEqual([]);
});
