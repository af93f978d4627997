import { AppError } from '../domain/AppError';
import { isLive } from '../domain/recordStates';
import { STORED_RECORD_SCHEMAS } from '../domain/schemas';
import { advanceVersionVector, getNextUpdatedAt, isNewerVersion } from '../domain/versions';
import {
  createEmptyEntry,
  findRecord,
  findSyncRecord,
  getEntryId,
  getTableName,
  listKeptVersions,
  replaceRecord,
  replaceSyncRecord,
} from './entries';

function parseRecord(entity, record) {
  const { data, error } = STORED_RECORD_SCHEMAS[entity].safeParse(record);
  if (!error) return data;

  const [{ path, message }] = error.issues;
  throw new AppError(
    'collection/invalid-record',
    `Invalid ${entity}.${path.join('.')}: ${message}`,
    {
      details: { reason: message },
    },
  );
}

/**
 * Collects changes on top of a snapshot. Reads see the changes made so far. In every method,
 * `key` is a record, or just its `id` with the `themeId` or `placeId` of its parent.
 */
export class Transaction {
  changedEntries = { themeEntries: new Map(), placeEntries: new Map() };

  constructor(snapshot, { nowMs, changeTag }) {
    this.snapshot = snapshot;
    this.metadata = snapshot.metadata;
    this.changeTag = changeTag;
    const { serverClockOffsetMs, syncCursorMs } = snapshot.metadata;
    /** The server's time as estimated by this device, and never before the last one it has seen. */
    this.timestamp = new Date(Math.max(nowMs + serverClockOffsetMs, syncCursorMs)).toISOString();
  }

  /** Returns the entry, which is empty if nothing is stored under `entryId`. */
  getEntry(tableName, entryId) {
    return (
      this.changedEntries[tableName].get(entryId) ??
      this.snapshot[tableName].get(entryId) ??
      createEmptyEntry(tableName, entryId)
    );
  }

  getRecord(entity, key) {
    return findRecord(this.getEntryOf(entity, key), entity, key.id);
  }

  getSyncRecord(entity, key) {
    return findSyncRecord(this.getEntryOf(entity, key), entity, key.id);
  }

  /**
   * Makes a local edit: applies `changes` to the latest record (or creates it), validates it,
   * gives it a new version and marks it dirty. Changes that change nothing write nothing.
   */
  editRecord(entity, changes) {
    const previousRecord = this.getRecord(entity, changes);
    const isUnchanged =
      previousRecord && Object.keys(changes).every((key) => changes[key] === previousRecord[key]);
    if (isUnchanged) return previousRecord;

    const updatedAt = getNextUpdatedAt(previousRecord, this.timestamp);
    const edited = { deleted: false, ...previousRecord, ...changes, updatedAt };
    edited.changeTag = this.changeTag;
    if (entity === 'place') {
      const { deviceId } = this.metadata;
      edited.versionVector = advanceVersionVector(edited.versionVector, deviceId, updatedAt);
    }

    const record = parseRecord(entity, edited);
    this.putRecord(entity, record);
    this.markDirty(entity, record);
    return record;
  }

  /**
   * Stores a record from a backup, unless the stored one is at least as new. It keeps its version,
   * so that a later edit from the cloud still replaces it. A deletion does not, whether it is
   * stored already or is pulled before the record's upload. Returns whether it was stored.
   */
  restoreRecord(entity, backupRecord) {
    const record = parseRecord(entity, backupRecord);
    const storedRecord = this.getRecord(entity, record);

    if (!storedRecord || isNewerVersion(record, storedRecord)) this.putRecord(entity, record);
    else if (isLive(record) && !isLive(storedRecord)) this.editRecord(entity, record);
    else return false;

    this.markDirty(entity, record);
    this.updateSyncRecord(entity, record, { isRestored: true });
    return true;
  }

  markDirty(entity, key) {
    this.updateSyncRecord(entity, key, { dirty: true, isRejected: undefined });
  }

  /** Stores a record that is already valid, leaving its version and its SyncRecord as they are. */
  putRecord(entity, record) {
    const entry = replaceRecord(this.getEntryOf(entity, record), entity, record);
    this.changedEntries[getTableName(entity)].set(entry.id, entry);
  }

  /**
   * A SyncRecord's `changeTag` is that of the last version known to be in the cloud. These keys
   * are present only while they apply: `isRejected` (the rules refused the record), `isRestored`
   * (it came from a backup), and for a purged photo `obsoleteAssetRef` and `hasObsoleteFiles` (its
   * bytes are still in the cloud, or on this device).
   */
  updateSyncRecord(entity, key, changes) {
    const entry = this.getEntryOf(entity, key);
    const syncRecord = {
      recordId: key.id,
      entity,
      changeTag: null,
      dirty: false,
      lastSyncedAt: null,
      ...findSyncRecord(entry, entity, key.id),
      ...changes,
    };
    this.changedEntries[getTableName(entity)].set(entry.id, replaceSyncRecord(entry, syncRecord));
  }

  /** Stores `keptVersion` ahead of the versions that are kept already. */
  addKeptVersion(placeId, keptVersion) {
    const keptVersions = listKeptVersions(this.getEntry('placeEntries', placeId));
    this.replaceKeptVersions(placeId, [keptVersion, ...keptVersions]);
  }

  removeKeptVersion(placeId) {
    const keptVersions = listKeptVersions(this.getEntry('placeEntries', placeId));
    this.replaceKeptVersions(placeId, keptVersions.slice(1));
  }

  replaceKeptVersions(placeId, [keptVersion = null, ...earlierKeptVersions]) {
    const entry = this.getEntry('placeEntries', placeId);
    this.changedEntries.placeEntries.set(placeId, { ...entry, keptVersion, earlierKeptVersions });
  }

  /** Metadata describes this device only: its id, its settings and its sync state. */
  updateMetadata(changes) {
    this.metadata = { ...this.metadata, ...changes };
  }

  getEntryOf(entity, key) {
    return this.getEntry(getTableName(entity), getEntryId(entity, key));
  }
}
