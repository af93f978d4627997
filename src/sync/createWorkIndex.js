import { TABLE_NAMES, listEntryItems } from '../storage/entries';
import { listPhotoTransfers } from './photoTransfers';

const isRejected = (syncRecord) => syncRecord.isRejected;

function setOrDelete(map, key, value, shouldSet) {
  if (shouldSet) map.set(key, value);
  else map.delete(key);
}

/**
 * Tracks which entries have work outstanding. It looks only at the entries that a write changed,
 * so an edit costs the same at any collection size. The maps are keyed by `tableName/entryId`.
 */
export function createWorkIndex() {
  const pendingEntries = new Map();
  const rejectedEntries = new Map();
  const transfersByEntryKey = new Map();

  function indexEntry(tableName, entry) {
    const key = `${tableName}/${entry.id}`;
    const transfers = entry.photos?.length > 0 ? listPhotoTransfers(entry) : [];
    const isPending =
      entry.syncRecords.some(({ dirty }) => dirty) ||
      transfers.some(({ type }) => type === 'upload');

    setOrDelete(pendingEntries, key, entry, isPending);
    setOrDelete(rejectedEntries, key, entry, entry.syncRecords.some(isRejected));
    setOrDelete(transfersByEntryKey, key, transfers, transfers.length > 0);
    return key;
  }

  return {
    /** Entries with a dirty record or a photo to upload. */
    pendingEntries,
    transfersByEntryKey,

    /** Takes a snapshot or a write's changed entries, and returns the keys of those entries. */
    indexEntries(entriesByTableName) {
      return TABLE_NAMES.flatMap((tableName) =>
        [...entriesByTableName[tableName].values()].map((entry) => indexEntry(tableName, entry)),
      );
    },

    listRejectedItems() {
      return [...rejectedEntries.values()].flatMap((entry) =>
        listEntryItems(entry, isRejected).map((item) => ({ ...item, entry })),
      );
    },
  };
}
