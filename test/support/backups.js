import { unzipSync, zipSync } from 'fflate';
import { createBackup } from '../../src/store/backupActions';
import { planRestore, restoreBackup } from '../../src/store/backupRestoreActions';
import { addPlace, addTheme, createTestApp, getPlace } from './factories';
import { attachPhoto } from './photos';
import { writePickedFile } from './writePickedFile';

/** Returns an app with the theme Cafés and its place Fábrica, which has a value and a photo. */
export async function createPopulatedApp(serviceOverrides) {
  return populateApp(await createTestApp(serviceOverrides));
}

export async function populateApp(app) {
  const theme = await addTheme(app, { fields: { 'Terrace?': 'toggle' } });
  const place = await addPlace(app, theme, { rating: 4, values: { 'Terrace?': true } });
  await attachPhoto(app, place);
  return { app, theme, place: getPlace(app, place.id) };
}

export async function createBackupBytes(app) {
  const { uri } = await createBackup(app);
  return app.services.files.readBytes(uri);
}

export async function createBackedUpApp() {
  const populated = await createPopulatedApp();
  return { ...populated, bytes: await createBackupBytes(populated.app) };
}

export async function createBackupFile() {
  return (await createBackedUpApp()).bytes;
}

export async function restoreBytes(app, bytes, options) {
  const { uri } = await writePickedFile(app.services.files, { name: 'backup.zip', content: bytes });
  const plan = await planRestore(app, uri);
  return { plan, ...(await restoreBackup(app, plan, options)) };
}

/** Zips the backup again, deflated, after `editEntries` has changed its bytes by entry name. */
export function repackBackup(bytes, editEntries = () => {}) {
  const entries = unzipSync(bytes);
  editEntries(entries);
  return zipSync(entries);
}

/** Zips the backup again after `editJson` has changed the parsed content of one entry. */
export function editBackupJson(bytes, entryName, editJson) {
  return repackBackup(bytes, (entries) => {
    const json = JSON.parse(Buffer.from(entries[entryName]));
    editJson(json);
    entries[entryName] = new Uint8Array(Buffer.from(JSON.stringify(json)));
  });
}

/** Inverts one byte at the first occurrence of `content`, a string or bytes. */
export function corruptBytesAt(bytes, content) {
  const corruptedBytes = bytes.slice();
  corruptedBytes[Buffer.from(bytes).indexOf(content)] ^= 0xff;
  return corruptedBytes;
}

export function readPhotoBytes({ services: { files } }, { photo }, fileKey = 'localUri') {
  return files.readBytes(files.getDocumentUri(photo[fileKey]));
}
