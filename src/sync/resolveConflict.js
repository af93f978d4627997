import { IMPORTED_UPDATED_AT, canImportOver } from '../domain/importRules';
import { PLACE_CONTENT_KEYS } from '../domain/placeContent';
import { isLive } from '../domain/recordStates';
import { isNewerVersion, pickChanges } from '../domain/versions';

/** A stub has the version of the tombstone that it replaces, and counts as the later of the two. */
export function isSupersededBy(record, otherRecord) {
  if (isNewerVersion(otherRecord, record)) return true;
  return !isNewerVersion(record, otherRecord) && Boolean(otherRecord.purged) && !record.purged;
}

export function isSameVersion(record, otherRecord) {
  return !isSupersededBy(record, otherRecord) && !isSupersededBy(otherRecord, record);
}

/** True if `local` holds an edit of this device that the author of `remote` had not seen. */
function hasUnseenEdit(local, remote, deviceId) {
  const isConcurrent = (local.versionVector[deviceId] ?? 0) > (remote.versionVector[deviceId] ?? 0);
  return isConcurrent && Object.keys(pickChanges(local, remote, PLACE_CONTENT_KEYS)).length > 0;
}

/** True if the import that made `local` would have gone ahead, had it known the deleted `remote`. */
function isRepeatedImport(entity, local, remote) {
  if (local.updatedAt !== IMPORTED_UPDATED_AT) return false;
  return entity === 'place' ? canImportOver(remote) : entity === 'theme' || entity === 'fieldDef';
}

/**
 * Decides what a version from the cloud does to the local one.
 *
 * @param options.isDirty `local` is not uploaded yet.
 * @param options.isRestored `local` came from a backup and is not uploaded yet.
 * @param options.isInUse `local` belongs to a place or theme that this device still has.
 * @returns One of:
 *   - 'ignore': `local` is later.
 *   - 'acknowledge': `local` has reached the cloud.
 *   - 'replace': `remote` is later.
 *   - 'replaceAndKeep': `remote` is later, and `local` becomes a kept version.
 *   - 'reimport': `remote` ends an earlier import of `local`, which is saved again on top of it.
 *   - 'revive': `remote` deletes what is still needed, so the record is saved again on top of it.
 */
export function resolveConflict({ entity, local, remote, deviceId, isDirty, isRestored, isInUse }) {
  if (!local) return 'replace';
  if (isSupersededBy(remote, local)) return 'ignore';
  if (!isSupersededBy(local, remote)) return 'acknowledge';
  if (!isLive(local)) return 'replace';

  if (remote.deleted && isRestored) return 'revive';
  if (remote.deleted && isDirty && isRepeatedImport(entity, local, remote)) return 'reimport';
  if (remote.purged) return isInUse ? 'revive' : 'replace';
  if (entity === 'place' && hasUnseenEdit(local, remote, deviceId)) return 'replaceAndKeep';
  return 'replace';
}
