import { lightFormat } from 'date-fns/lightFormat';
import { getPhotoPaths, hasPhotoFiles } from '../domain/photos';
import { hasContent, isLive } from '../domain/recordStates';
import { createTaskScheduler } from '../domain/taskScheduler';
import { createFileName } from '../formats/fileNames';
import { getLiveFields } from './collectionViews';

const BACKUP_DIRECTORY = 'backups';

/** Whether both files of the stored `photo` are on this device. */
export async function arePhotoFilesPresent(files, photo) {
  return (
    hasPhotoFiles(photo) &&
    (await files.exists(files.getDocumentUri(photo.localUri))) &&
    (await files.exists(files.getDocumentUri(photo.thumbnailUri)))
  );
}

// The other keys describe this device and its account.
function toBackupPhoto({ id, updatedAt, changeTag, deleted, placeId, width, height }) {
  return { id, updatedAt, changeTag, deleted, placeId, width, height, remoteAssetRef: null };
}

async function collectPlaceItems(files, { placeEntries }, scheduler) {
  const items = [];
  for (const { place, fieldValues, photos } of placeEntries.values()) {
    if (!isLive(place)) continue;
    const photo = photos.find(({ id }) => id === place.photoId);
    const isPhotoPresent = await arePhotoFilesPresent(files, photo);
    items.push({
      place,
      fieldValues: fieldValues.filter(isLive),
      photo: isPhotoPresent ? toBackupPhoto(photo) : null,
    });
    await scheduler.yieldIfDue();
  }
  return items;
}

// Places that outlive their theme still show its fields, so such a theme is kept as a tombstone.
function collectThemeItems({ themeEntries }, placeItems) {
  const usedThemeIds = new Set(placeItems.map(({ place }) => place.themeId));
  return [...themeEntries.values()]
    .filter(({ id, theme }) => hasContent(theme) && (isLive(theme) || usedThemeIds.has(id)))
    .map((entry) => ({ theme: entry.theme, fieldDefs: getLiveFields(entry) }));
}

async function writeBackupFile(files, uri, content, options) {
  const { writeBackup } = await import('../formats/backup/writeBackup');
  const readPhotoFile = (photoId, fileKey) =>
    files.readBytes(files.getDocumentUri(getPhotoPaths(photoId)[fileKey]));

  const fileWriter = await files.openWriter(uri);
  try {
    await writeBackup(fileWriter, content, { ...options, readPhotoFile }).finally(fileWriter.close);
  } catch (error) {
    await files.remove(uri);
    throw error;
  }
}

/**
 * Writes the collection to a file in the cache, replacing the previous one. Rejects with
 * 'task/cancelled' for `signal`. `onProgress` receives a fraction.
 *
 * @returns `{uri, byteCount, themeCount, placeCount, photoCount, placeNamesWithoutPhoto}`, the
 *   last naming the places whose photo is not on this device.
 */
export async function createBackup({ services, database }, { signal, onProgress = () => {} } = {}) {
  const { clock, files } = services;
  const scheduler = createTaskScheduler(clock, signal);
  const snapshot = database.getSnapshot();
  const createdAt = new Date(clock.now());

  const places = await collectPlaceItems(files, snapshot, scheduler);
  const themes = collectThemeItems(snapshot, places);
  const placeNamesWithoutPhoto = places
    .filter(({ place, photo }) => place.photoId && !photo)
    .map(({ place }) => place.name);
  const content = {
    createdAt: createdAt.toISOString(),
    themes,
    places,
    missingPhotoCount: placeNamesWithoutPhoto.length,
  };

  const fileName = createFileName(`Pinfolio backup ${lightFormat(createdAt, 'yyyy-MM-dd')}`, 'zip');
  // Its own directory keeps a cancelled run that is still cleaning up away from this file.
  const uri = files.getCacheUri(`${BACKUP_DIRECTORY}/${services.crypto.createUuid()}/${fileName}`);
  await files.remove(files.getCacheUri(BACKUP_DIRECTORY));
  await writeBackupFile(files, uri, content, { scheduler, onProgress });

  return {
    uri,
    byteCount: await files.getSize(uri),
    themeCount: themes.filter(({ theme }) => isLive(theme)).length,
    placeCount: places.length,
    photoCount: places.filter(({ photo }) => photo).length,
    placeNamesWithoutPhoto,
  };
}

export function shareBackup({ services }, { uri }) {
  return services.sharing.shareFile(uri, {
    mimeType: 'application/zip',
    uti: 'public.zip-archive',
    dialogTitle: 'Save backup',
  });
}
