import { millisecondsInDay } from 'date-fns/constants';

import { PHOTO_DIRECTORY, getPhotoPaths } from '../domain/photos';
import { hasContent } from '../domain/recordStates';

// A new or restored photo has its files a moment before it has its record.
const ORPHAN_GRACE_PERIOD_MS = millisecondsInDay;

export async function removePhotoFiles(files, photoId) {
  for (const path of Object.values(getPhotoPaths(photoId))) {
    await files.remove(files.getDocumentUri(path));
  }
}

function selectOrphanedNames(fileNames, { placeEntries }) {
  const photoIds = new Set();
  placeEntries.forEach(({ photos }) => {
    for (const photo of photos) if (hasContent(photo)) photoIds.add(photo.id);
  });
  return fileNames.filter((name) => !photoIds.has(name.split('.')[0]));
}

/** Removes the files that have no photo record, and had none in an earlier purge a day ago. */
export async function removeOrphanedFiles({ services: { clock, files }, database, scope }) {
  const fileNames = await scope.guard(files.listNames(files.getDocumentUri(PHOTO_DIRECTORY)));
  const snapshot = database.getSnapshot();
  const previousOrphans = snapshot.metadata.orphanedAtByFileName;
  const orphanedNames = selectOrphanedNames(fileNames, snapshot);
  if (orphanedNames.length === 0 && Object.keys(previousOrphans).length === 0) return;

  const orphanedAtByFileName = {};
  for (const name of orphanedNames) {
    const orphanedAtMs = previousOrphans[name] ?? clock.now();
    if (clock.now() - orphanedAtMs < ORPHAN_GRACE_PERIOD_MS) {
      orphanedAtByFileName[name] = orphanedAtMs;
    } else {
      await scope.guard(files.remove(files.getDocumentUri(`${PHOTO_DIRECTORY}/${name}`)));
    }
  }
  await scope.guard(
    database.transact((transaction) => transaction.updateMetadata({ orphanedAtByFileName })),
  );
}
