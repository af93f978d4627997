import { getPhotoPaths, hasPhotoFiles } from '../domain/photos';
import { findSyncRecord } from '../storage/entries';
import { removePhotoFiles } from './photoFiles';
import { isPhotoReferenced } from './references';

const TRANSFER_TIMEOUT_MS = 2 * 60 * 1000;

// A photo is two objects in the MediaStore, and its remoteAssetRef holds both refs.
const REF_SEPARATOR = ' ';
const FILE_KEYS = ['localUri', 'thumbnailUri'];

function listTransferTypes(entry, photo) {
  if (photo.purged) {
    const { dirty, obsoleteAssetRef, hasObsoleteFiles } = findSyncRecord(entry, 'photo', photo.id);
    return (obsoleteAssetRef || hasObsoleteFiles) && !dirty ? ['removal'] : [];
  }
  if (photo.deleted || !isPhotoReferenced(entry, photo.id)) return [];
  if (hasPhotoFiles(photo)) return photo.uploadState === 'uploaded' ? [] : ['upload'];
  if (!photo.remoteAssetRef) return [];
  return photo.thumbnailUri ? ['imageDownload'] : ['thumbnailDownload'];
}

/** Lists the next transfer, `{type, photo}`, of each photo of a place's entry that needs one. */
export function listPhotoTransfers(entry) {
  return entry.photos.flatMap((photo) =>
    listTransferTypes(entry, photo).map((type) => ({ type, photo })),
  );
}

/** Calls `applyChanges(transaction, storedPhoto)` unless the photo has been purged meanwhile. */
function updatePhoto({ transact }, photo, applyChanges) {
  return transact((transaction) => {
    const storedPhoto = transaction.getRecord('photo', photo);
    if (!storedPhoto.purged) applyChanges(transaction, storedPhoto);
  });
}

async function uploadFile({ services: { files, mediaStore }, scope }, photo, fileKey) {
  // The version in the id makes a retry overwrite its first attempt, and keeps the upload of a
  // revived photo apart from the objects that the purge is removing.
  const id = `${photo.id}-${Date.parse(photo.updatedAt).toString(36)}-${fileKey}`;
  const bytes = await scope.guard(files.readBytes(files.getDocumentUri(photo[fileKey])));
  return scope.guardWithTimeout(mediaStore.put(id, bytes), TRANSFER_TIMEOUT_MS);
}

async function uploadPhoto(session, photo) {
  const refs = [];
  try {
    for (const fileKey of FILE_KEYS) refs.push(await uploadFile(session, photo, fileKey));
  } catch (error) {
    await updatePhoto(session, photo, (transaction, storedPhoto) => {
      if (storedPhoto.uploadState !== 'pending') return;
      transaction.putRecord('photo', { ...storedPhoto, uploadState: 'failed' });
    });
    throw error;
  }

  await updatePhoto(session, photo, (transaction, storedPhoto) => {
    const remoteAssetRef = refs.join(REF_SEPARATOR);
    transaction.editRecord('photo', { ...storedPhoto, remoteAssetRef, uploadState: 'uploaded' });
  });
}

async function downloadFile(session, photo, fileKey) {
  const { services, scope } = session;
  const { files, mediaStore } = services;
  const ref = photo.remoteAssetRef.split(REF_SEPARATOR)[FILE_KEYS.indexOf(fileKey)] ?? '';
  const path = getPhotoPaths(photo.id)[fileKey];

  const uri = await scope.guardWithTimeout(mediaStore.get(ref), TRANSFER_TIMEOUT_MS);
  await scope.guard(files.move(uri, files.getDocumentUri(path)));
  await updatePhoto(session, photo, (transaction, storedPhoto) =>
    transaction.putRecord('photo', { ...storedPhoto, [fileKey]: path }),
  );
}

async function removePurgedPhoto({ services, scope, database, transact }, photo) {
  const entry = database.getSnapshot().placeEntries.get(photo.placeId);
  const { obsoleteAssetRef } = findSyncRecord(entry, 'photo', photo.id);
  await removePhotoFiles(services.files, photo.id);
  for (const ref of obsoleteAssetRef?.split(REF_SEPARATOR) ?? []) {
    await scope.guardWithTimeout(services.mediaStore.remove(ref), TRANSFER_TIMEOUT_MS);
  }
  await transact((transaction) =>
    transaction.updateSyncRecord('photo', photo, {
      obsoleteAssetRef: undefined,
      hasObsoleteFiles: undefined,
    }),
  );
}

/** The function that runs each type of transfer, in order of priority. */
export const TRANSFER_FUNCTIONS = {
  thumbnailDownload: (session, photo) => downloadFile(session, photo, 'thumbnailUri'),
  upload: uploadPhoto,
  imageDownload: (session, photo) => downloadFile(session, photo, 'localUri'),
  removal: removePurgedPhoto,
};

/** True for a download whose bytes are not in the cloud, which no retry can change. */
export function isMissingMediaError(error) {
  return error.code === 'media/not-found';
}

/** Downloads every photo file that the cloud has and this device lacks. */
export async function downloadMissingFiles(session) {
  for (const type of ['thumbnailDownload', 'imageDownload']) {
    const transfers = [...session.workIndex.transfersByEntryKey.values()].flat();
    for (const { photo } of transfers.filter((transfer) => transfer.type === type)) {
      try {
        await TRANSFER_FUNCTIONS[type](session, photo);
      } catch (error) {
        if (!isMissingMediaError(error)) throw error;
      }
    }
  }
}
