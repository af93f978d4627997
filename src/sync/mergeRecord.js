import { hasPhotoFiles } from '../domain/photos';
import { isRecordInUse } from './references';
import { isSameVersion, resolveConflict } from './resolveConflict';

function markSynced(transaction, entity, record) {
  transaction.updateSyncRecord(entity, record, {
    changeTag: record.changeTag,
    dirty: false,
    lastSyncedAt: transaction.timestamp,
    isRejected: undefined,
    isRestored: undefined,
  });
}

/** Clears `dirty`, unless the record has been edited again since `record` was sent. */
export function acknowledgeRecord(transaction, entity, record) {
  const isCurrent = isSameVersion(transaction.getRecord(entity, record), record);
  if (isCurrent && transaction.getSyncRecord(entity, record).dirty) {
    markSynced(transaction, entity, record);
  }
}

/** Joins a pulled photo with the state of its files on this device. */
function addPhotoFileState(remote, local) {
  // After cloud data was deleted, a ref that this device knew already points to nothing.
  const hasNewRef = remote.remoteAssetRef && remote.remoteAssetRef !== local?.remoteAssetRef;
  const isUploaded = hasNewRef || (remote.remoteAssetRef && local.uploadState === 'uploaded');
  return {
    ...remote,
    localUri: local?.localUri ?? null,
    thumbnailUri: local?.thumbnailUri ?? null,
    uploadState: isUploaded ? 'uploaded' : 'pending',
    unreferencedSince: local?.unreferencedSince ?? null,
  };
}

function storeRemoteRecord(transaction, entity, remote, local) {
  const hasFileState = entity === 'photo' && !remote.purged;
  transaction.putRecord(entity, hasFileState ? addPhotoFileState(remote, local) : remote);
  markSynced(transaction, entity, remote);
  if (remote.purged && local?.thumbnailUri) {
    transaction.updateSyncRecord(entity, remote, { hasObsoleteFiles: true });
  }
}

function reviveRecord(transaction, entity, remote, local) {
  // A tombstone holds later content than a backup does. A stub holds none.
  const content = remote.purged
    ? local
    : { ...local, ...remote, deleted: false, deletionCause: null };
  // The device that purged a photo also removes its bytes from the cloud.
  const uploadReset = hasPhotoFiles(local) && { remoteAssetRef: null, uploadState: 'pending' };
  transaction.putRecord(entity, remote);
  transaction.editRecord(entity, { ...content, ...uploadReset });
}

/** Applies a valid record from the cloud. Merging a version again changes nothing. */
export function mergeRecord(transaction, entity, remote) {
  const local = transaction.getRecord(entity, remote);
  const syncRecord = transaction.getSyncRecord(entity, remote);
  const entry = transaction.getEntryOf(entity, remote);
  const resolution = resolveConflict({
    entity,
    local,
    remote,
    deviceId: transaction.metadata.deviceId,
    isDirty: syncRecord?.dirty,
    isRestored: syncRecord?.isRestored,
    isInUse: remote.purged && local && isRecordInUse(transaction.snapshot, entry, entity, local),
  });

  if (resolution === 'ignore') return;
  if (resolution === 'acknowledge') {
    // A photo from a backup can have the cloud's version, but never has its remoteAssetRef.
    if (entity === 'photo' && syncRecord.dirty)
      storeRemoteRecord(transaction, entity, remote, local);
    else acknowledgeRecord(transaction, entity, remote);
    return;
  }
  if (resolution === 'reimport') {
    transaction.putRecord(entity, remote);
    transaction.editRecord(entity, local);
    return;
  }
  if (resolution === 'revive') {
    reviveRecord(transaction, entity, remote, local);
    return;
  }
  if (resolution === 'replaceAndKeep') transaction.addKeptVersion(local.id, local);
  storeRemoteRecord(transaction, entity, remote, local);
}
