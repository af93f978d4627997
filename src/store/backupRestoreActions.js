import { getPhotoPaths } from '../domain/photos';
import { isLive } from '../domain/recordStates';
import { createTaskScheduler } from '../domain/taskScheduler';
import { createEmptyEntry, findRecord } from '../storage/entries';
import { chunkByShard } from '../storage/shards';
import { arePhotoFilesPresent } from './backupActions';
import { mergePlaceItem, mergeThemeItem } from './backupMerge';
import { assertPlaceCapacity } from './placeActions';
import { assertThemeCapacity } from './themeActions';

// Small enough that validating and serializing one chunk stays within a few frames.
const PLACES_PER_CHUNK = 30;
const THEMES_PER_CHUNK = 5;

async function withBackup({ files }, uri, scheduler, readBackup) {
  const { openBackup } = await import('../formats/backup/openBackup');
  const fileReader = await files.openReader(uri);
  try {
    return await readBackup(await openBackup(fileReader, scheduler));
  } finally {
    await fileReader.close();
  }
}

function getStoredEntry({ database }, tableName, id) {
  return database.getSnapshot()[tableName].get(id) ?? createEmptyEntry(tableName, id);
}

async function planThemes(app, items, scheduler) {
  const plan = { items: [], addedCount: 0, updatedCount: 0, skippedFieldLabels: [] };
  await scheduler.forEach(items, (item) => {
    const entry = getStoredEntry(app, 'themeEntries', item.theme.id);
    const { records, isAdded, skippedFields } = mergeThemeItem(entry, item);
    plan.skippedFieldLabels.push(...skippedFields.map(({ label }) => label));
    if (records.length === 0) return;

    plan.items.push(item);
    if (isAdded) plan.addedCount += 1;
    else if (isLive(entry.theme)) plan.updatedCount += 1;
  });
  return plan;
}

async function planPlaces(app, items, scheduler) {
  const plan = { items: [], addedCount: 0, updatedCount: 0, unchangedCount: 0, photoCount: 0 };
  for (const item of items) {
    await scheduler.yieldIfDue();
    const entry = getStoredEntry(app, 'placeEntries', item.place.id);
    const { records, isAdded, photo } = mergePlaceItem(entry, item);
    const storedPhoto = photo && findRecord(entry, 'photo', photo.id);
    const needsPhoto = photo && !(await arePhotoFilesPresent(app.services.files, storedPhoto));

    if (isAdded) plan.addedCount += 1;
    else if (records.length > 0) plan.updatedCount += 1;
    else plan.unchangedCount += 1;
    if (needsPhoto) plan.photoCount += 1;
    if (records.length > 0 || needsPhoto) {
      plan.items.push({ ...item, photo: needsPhoto ? photo : null });
    }
  }
  return plan;
}

/**
 * Validates every record of the backup at `uri` and compares it with the collection. Nothing is
 * stored. Resolves with `{uri, manifest, themes, places}`, where the last two hold counts and the
 * `items` that a restore would change.
 */
export function planRestore(app, uri, { signal, onProgress } = {}) {
  const scheduler = createTaskScheduler(app.services.clock, signal);
  return withBackup(app.services, uri, scheduler, async ({ manifest, readItems }) => {
    const themes = await planThemes(app, await readItems('themes'), scheduler);
    const places = await planPlaces(app, await readItems('places', onProgress), scheduler);
    assertThemeCapacity(app, themes.addedCount);
    assertPlaceCapacity(app, places.addedCount);
    return { uri, manifest, themes, places };
  });
}

/** Resolves false, and writes nothing, if the photo is damaged in the backup. */
async function extractPhoto({ files, crypto }, backup, photoId) {
  let bytesByFileKey;
  try {
    bytesByFileKey = await backup.readPhotoFiles(photoId);
  } catch (error) {
    if (error.code === 'backup/damaged') return false;
    throw error;
  }

  for (const [fileKey, path] of Object.entries(getPhotoPaths(photoId))) {
    const uri = files.getDocumentUri(path);
    // The content behind a photo id never changes, and the move leaves no partial file behind.
    if (await files.exists(uri)) continue;
    const temporaryUri = files.getCacheUri(`${crypto.createUuid()}.jpg`);
    await files.writeBytes(temporaryUri, bytesByFileKey[fileKey]);
    await files.move(temporaryUri, uri);
  }
  return true;
}

function restorePhotoRecord(transaction, photo) {
  const storedPhoto = transaction.getRecord('photo', photo);
  const paths = getPhotoPaths(photo.id);
  if (isLive(storedPhoto)) {
    transaction.putRecord('photo', { ...storedPhoto, ...paths });
    return;
  }
  const deviceState = { remoteAssetRef: null, uploadState: 'pending', unreferencedSince: null };
  transaction.restoreRecord('photo', { ...photo, ...paths, ...deviceState });
}

/** Stores the records of `merges` and returns how many themes or places that adds. */
function restoreMerges(transaction, merges) {
  for (const { records, photo } of merges) {
    for (const { entity, record } of records) transaction.restoreRecord(entity, record);
    if (photo) restorePhotoRecord(transaction, photo);
  }
  return merges.filter(({ isAdded }) => isAdded).length;
}

// Each transaction compares again, since a sync can change the collection after the plan is made.
function storeThemeItems(app, items) {
  return app.database.transact((transaction) => {
    const merges = items.map((item) =>
      mergeThemeItem(transaction.getEntry('themeEntries', item.theme.id), item),
    );
    assertThemeCapacity(app, restoreMerges(transaction, merges));
  });
}

function storePlaceItems(app, items) {
  return app.database.transact((transaction) => {
    const merges = items.map((item) =>
      mergePlaceItem(transaction.getEntry('placeEntries', item.place.id), item),
    );
    assertPlaceCapacity(app, restoreMerges(transaction, merges));
  });
}

/**
 * Applies a plan of `planRestore`. Each place is stored whole, after its photo, so repeating a
 * restore that failed or was cancelled through `signal` stores the rest. A damaged photo does not
 * hold up its place. Resolves with `{placeNamesWithDamagedPhoto}`.
 */
export function restoreBackup(app, { uri, themes, places }, { signal, onProgress } = {}) {
  const scheduler = createTaskScheduler(app.services.clock, signal);
  return withBackup(app.services, uri, scheduler, async (backup) => {
    for (const chunk of chunkByShard(themes.items, ({ theme }) => theme.id, THEMES_PER_CHUNK)) {
      await scheduler.yieldIfDue();
      await storeThemeItems(app, chunk);
    }

    const placeNamesWithDamagedPhoto = [];
    let doneCount = 0;
    for (const chunk of chunkByShard(places.items, ({ place }) => place.id, PLACES_PER_CHUNK)) {
      const items = [];
      for (const item of chunk) {
        const isIntact = !item.photo || (await extractPhoto(app.services, backup, item.photo.id));
        if (!isIntact) placeNamesWithDamagedPhoto.push(item.place.name);
        items.push(isIntact ? item : { ...item, photo: null });
        doneCount += 1;
        onProgress?.(doneCount / places.items.length);
      }
      await scheduler.yieldIfDue();
      await storePlaceItems(app, items);
    }
    return { placeNamesWithDamagedPhoto };
  });
}
