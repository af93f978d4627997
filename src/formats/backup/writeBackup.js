import {
  BACKUP_VERSION,
  MANIFEST_ENTRY_NAME,
  getListEntryName,
  getPhotoEntryNames,
} from './backupFormat';
import { createZipWriter } from './createZipWriter';

// In characters. Parsing and validating an entry of this length takes about a frame on Hermes.
const LIST_ENTRY_LENGTH = 32 * 1024;

/**
 * Streams a backup into `fileWriter`, holding one entry in memory at a time.
 *
 * @param content `{createdAt, themes, places, missingPhotoCount}`, with items as in `ITEM_SCHEMAS`.
 * @param options.readPhotoFile Takes a photo's id and a key of `getPhotoEntryNames`.
 * @param options.onProgress Receives the fraction of the places that is written.
 */
export async function writeBackup(fileWriter, content, { readPhotoFile, scheduler, onProgress }) {
  const { createdAt, themes, places, missingPhotoCount } = content;
  const zip = createZipWriter(fileWriter, scheduler);
  const addTextEntry = (name, text) => zip.addEntry(name, new TextEncoder().encode(text));

  function createListWriter(listName) {
    let entryIndex = 0;
    let json = '';

    async function flushItems() {
      if (!json) return;
      await addTextEntry(getListEntryName(listName, entryIndex), `[${json}]\n`);
      entryIndex += 1;
      json = '';
    }

    async function addItem(item) {
      json += `${json ? ',\n' : ''}${JSON.stringify(item)}`;
      if (json.length >= LIST_ENTRY_LENGTH) await flushItems();
    }

    return { addItem, flushItems };
  }

  async function addPhotoEntries({ id }) {
    for (const [fileKey, name] of Object.entries(getPhotoEntryNames(id))) {
      await zip.addEntry(name, await readPhotoFile(id, fileKey));
    }
  }

  const itemCounts = { themes: themes.length, places: places.length };
  const manifest = { version: BACKUP_VERSION, createdAt, itemCounts, missingPhotoCount };
  await addTextEntry(MANIFEST_ENTRY_NAME, JSON.stringify(manifest, null, 2));

  const themeList = createListWriter('themes');
  for (const item of themes) await themeList.addItem(item);
  await themeList.flushItems();

  const placeList = createListWriter('places');
  for (const [index, item] of places.entries()) {
    await placeList.addItem(item);
    if (item.photo) await addPhotoEntries(item.photo);
    onProgress((index + 1) / places.length);
  }
  await placeList.flushItems();
  await zip.finishArchive();
}
