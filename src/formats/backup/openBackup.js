import { AppError } from '../../domain/AppError';
import {
  BACKUP_HEAD_LENGTH,
  BACKUP_VERSION,
  ITEM_SCHEMAS,
  MANIFEST_ENTRY_NAME,
  getListEntryName,
  getPhotoEntryNames,
  isBackupHead,
  manifestSchema,
} from './backupFormat';
import { openZipReader } from './openZipReader';

/** An AppError is a cancellation or a failure of the device, and says nothing about the file. */
async function rethrowAsDamaged(read) {
  try {
    return await read();
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('backup/damaged', `Invalid backup: ${cause.message}`, { cause });
  }
}

async function readJson(zip, name) {
  return JSON.parse(new TextDecoder().decode(await zip.readEntry(name)));
}

async function readManifest(zip) {
  const manifest = await readJson(zip, MANIFEST_ENTRY_NAME);
  if (manifest.version > BACKUP_VERSION) {
    throw new AppError('backup/newer-version', `The backup has version ${manifest.version}`);
  }
  return manifestSchema.parse(manifest);
}

async function readList(zip, listName, expectedCount, { scheduler, onProgress }) {
  const items = [];
  for (let index = 0; items.length < expectedCount; index += 1) {
    await scheduler.forEach(await readJson(zip, getListEntryName(listName, index)), (item) =>
      items.push(ITEM_SCHEMAS[listName].parse(item)),
    );
    onProgress?.(items.length / expectedCount);
  }

  const ids = new Set(items.map(({ theme, place }) => (theme ?? place).id));
  if (items.length !== expectedCount || ids.size !== expectedCount) {
    throw new Error(`Expected ${expectedCount} distinct ${listName}, found ${ids.size}`);
  }
  return items;
}

async function readPhotoFiles(zip, photoId) {
  const bytesByFileKey = {};
  for (const [fileKey, name] of Object.entries(getPhotoEntryNames(photoId))) {
    bytesByFileKey[fileKey] = await zip.readEntry(name);
  }
  return bytesByFileKey;
}

/**
 * Opens the backup in `fileReader`. It and its methods throw 'backup/unrecognized',
 * 'backup/newer-version' and 'backup/damaged'.
 */
export async function openBackup(fileReader, scheduler) {
  const head = await fileReader.read(0, Math.min(BACKUP_HEAD_LENGTH, fileReader.size));
  if (!isBackupHead(head)) {
    throw new AppError('backup/unrecognized', `The first entry is not ${MANIFEST_ENTRY_NAME}`);
  }
  const zip = await rethrowAsDamaged(() => openZipReader(fileReader, scheduler));
  const manifest = await rethrowAsDamaged(() => readManifest(zip));

  return {
    manifest,
    /** Resolves with the validated items of 'themes' or 'places'. */
    readItems: (listName, onProgress) =>
      rethrowAsDamaged(() =>
        readList(zip, listName, manifest.itemCounts[listName], { scheduler, onProgress }),
      ),
    /** Resolves with the bytes for each key of `getPhotoEntryNames`. */
    readPhotoFiles: (photoId) => rethrowAsDamaged(() => readPhotoFiles(zip, photoId)),
  };
}
