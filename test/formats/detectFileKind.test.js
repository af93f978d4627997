import { detectFileKind } from '../../src/formats/detectFileKind';
import { createBackupFile } from '../support/backups';
import { createSpotFile } from '../support/createSpotFile';
import { createZip } from '../support/createZip';
import { createFakeFiles } from '../support/fakes/createFakeFiles';

const URI = 'file:///cache/received';

async function detectKind(content, name = 'received') {
  const files = createFakeFiles();
  await files.writeBytes(URI, Buffer.from(await content));
  return detectFileKind(files, { uri: URI, name });
}

test('recognizes a backup whatever its name', async () => {
  expect(await detectKind(createBackupFile(), 'backup.spot')).toBe('backup');
});

test('recognizes a truncated backup, so that the restore explains the damage', async () => {
  expect(await detectKind((await createBackupFile()).slice(0, 100))).toBe('backup');
});

test('does not take a text that mentions the manifest for a backup', async () => {
  expect(await detectKind('name\npinfolio-backup.json')).toBe('other');
});

test('recognizes a place file without its extension', async () => {
  expect(await detectKind(createSpotFile())).toBe('spot');
});

test('recognizes a place file that was zipped inside a directory', async () => {
  expect(await detectKind(createZip({ 'Fábrica/place.json': '{}' }))).toBe('spot');
});

test('takes a damaged file with the .spot extension for a place file', async () => {
  expect(await detectKind('not a zip', 'Fábrica.SPOT')).toBe('spot');
});

test('leaves another app’s zip to the bulk import', async () => {
  expect(await detectKind(createZip({ 'mapstr/mapstr.csv': 'name' }), 'mapstr.zip')).toBe('other');
});

test('leaves a truncated zip to the bulk import if its name says that it is no place file', async () => {
  const bytes = await createZip({ 'Takeout/Saved/List.csv': 'Title,Note,URL' });

  expect(await detectKind(bytes.slice(0, 60), 'takeout.zip')).toBe('other');
});

test('takes a truncated zip without an extension for a place file', async () => {
  expect(await detectKind((await createSpotFile()).slice(0, 60))).toBe('spot');
});

test('leaves an empty file to the bulk import', async () => {
  expect(await detectKind('', 'places.csv')).toBe('other');
});
