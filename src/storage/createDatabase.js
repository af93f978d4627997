import { AppError } from '../domain/AppError';
import { createTaskScheduler } from '../domain/taskScheduler';
import { TABLE_NAMES } from './entries';
import { METADATA_KEY, decodeValue, encodeValue, findTableName, getShardKey } from './shards';
import { Transaction } from './transaction';

const DEFAULT_METADATA = {
  deviceId: null,
  photoQuality: 'high',
  sortOrderByThemeId: {},
  // While the camera is open, the id of the draft that its photo is for.
  cameraPlaceId: null,
  // Null while sync is off.
  signedInUid: null,
  // The account that the SyncRecords and the cursor describe. Null until the first sync.
  syncedUid: null,
  profileCreatedAt: null,
  syncCursorMs: 0,
  serverClockOffsetMs: 0,
  lastSyncedAt: null,
  // When the purge first saw each photo file that has no record.
  orphanedAtByFileName: {},
};

async function readStoredState(keyValueStore) {
  const allKeys = await keyValueStore.getAllKeys();
  const keys = allKeys.filter((key) => key === METADATA_KEY || findTableName(key));
  const snapshot = { themeEntries: new Map(), placeEntries: new Map(), metadata: DEFAULT_METADATA };
  const entriesByShardKey = new Map();

  for (const [key, value] of await keyValueStore.multiGet(keys)) {
    const data = decodeValue(key, value);
    if (key === METADATA_KEY) {
      snapshot.metadata = { ...DEFAULT_METADATA, ...data };
      continue;
    }
    const table = snapshot[findTableName(key)];
    for (const entry of data) table.set(entry.id, entry);
    entriesByShardKey.set(key, data);
  }
  return { snapshot, entriesByShardKey };
}

/** Returns the new content of each shard that holds a changed entry. */
function buildChangedShards(entriesByShardKey, changedEntries) {
  const changedShards = new Map();
  for (const tableName of TABLE_NAMES) {
    const changedEntryById = changedEntries[tableName];
    for (const entry of changedEntryById.values()) {
      const key = getShardKey(tableName, entry.id);
      if (!changedShards.has(key)) {
        const storedEntries = entriesByShardKey.get(key) ?? [];
        changedShards.set(
          key,
          storedEntries.filter(({ id }) => !changedEntryById.has(id)),
        );
      }
      changedShards.get(key).push(entry);
    }
  }
  return changedShards;
}

function buildSnapshot({ snapshot, changedEntries, metadata }) {
  const nextSnapshot = { ...snapshot, metadata };
  for (const tableName of TABLE_NAMES) {
    if (changedEntries[tableName].size === 0) continue;
    const table = new Map(snapshot[tableName]);
    changedEntries[tableName].forEach((entry, id) => table.set(id, entry));
    nextSnapshot[tableName] = table;
  }
  return nextSnapshot;
}

/**
 * The local source of truth. It keeps an immutable snapshot, `{themeEntries, placeEntries,
 * metadata}`, in memory, and replaces it only after a write has reached `keyValueStore`.
 */
export function createDatabase({ keyValueStore, clock, crypto }) {
  const listeners = new Set();
  let snapshot = null;
  let entriesByShardKey;
  let lastTask = Promise.resolve();

  function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives the failure through `result`. The queue only needs to go on.
    lastTask = result.catch(() => {});
    return result;
  }

  function publishSnapshot(nextSnapshot, changedEntries) {
    snapshot = nextSnapshot;
    listeners.forEach((listener) => listener(snapshot, changedEntries));
  }

  async function writeValues(pairs) {
    try {
      await keyValueStore.multiSet(pairs);
    } catch (cause) {
      throw new AppError('storage/write-failed', `Writing ${pairs.length} values failed`, {
        cause,
      });
    }
  }

  function writeMetadata(metadata) {
    return writeValues([[METADATA_KEY, encodeValue(METADATA_KEY, metadata)]]);
  }

  async function writeShards(changedShards, scheduler) {
    const pairs = [];
    await scheduler.forEach(changedShards, ([key, entries]) => {
      pairs.push([key, encodeValue(key, entries)]);
    });
    await writeValues(pairs);
  }

  async function loadSnapshot() {
    let stored;
    try {
      stored = await readStoredState(keyValueStore);
    } catch (cause) {
      if (cause instanceof AppError) throw cause;
      throw new AppError('storage/read-failed', 'Reading the stored values failed', { cause });
    }

    const { themeEntries, placeEntries } = stored.snapshot;
    let { metadata } = stored.snapshot;
    if (!metadata.deviceId) {
      metadata = { ...metadata, deviceId: crypto.createUuid() };
      await writeMetadata(metadata);
    }
    entriesByShardKey = stored.entriesByShardKey;
    publishSnapshot({ themeEntries, placeEntries, metadata }, { themeEntries, placeEntries });
  }

  async function commitTransaction(transaction, scheduler) {
    const changedShards = buildChangedShards(entriesByShardKey, transaction.changedEntries);
    const hasNewMetadata = transaction.metadata !== snapshot.metadata;
    if (changedShards.size === 0 && !hasNewMetadata) return;

    if (changedShards.size > 0) await writeShards(changedShards, scheduler);
    // Metadata goes last, so that a sync cursor never runs ahead of its records.
    if (hasNewMetadata) await writeMetadata(transaction.metadata);

    changedShards.forEach((entries, key) => entriesByShardKey.set(key, entries));
    publishSnapshot(buildSnapshot(transaction), transaction.changedEntries);
  }

  async function runTransaction(applyChanges) {
    if (!snapshot) throw new AppError('storage/read-failed', 'The database is not open');
    const transaction = new Transaction(snapshot, {
      nowMs: clock.now(),
      changeTag: crypto.createUuid(),
    });
    const scheduler = createTaskScheduler(clock);
    const result = await applyChanges(transaction, scheduler);
    await commitTransaction(transaction, scheduler);
    return result;
  }

  return {
    /** Reads everything. After a failure nothing can be written, and `open` can be repeated. */
    open: () => enqueueTask(loadSnapshot),

    /** Returns null until the database is open. */
    getSnapshot: () => snapshot,

    /**
     * Calls `applyChanges(transaction, scheduler)` after all earlier writes, stores what it changed
     * and resolves with its result. If it throws, nothing is stored. Later writes wait for it, so
     * it awaits nothing but `scheduler`, which spreads a bulk change over several tasks. Changes to
     * one entry are atomic. Changes to several are not on iOS, so they must be safe to repeat.
     */
    transact: (applyChanges) => enqueueTask(() => runTransaction(applyChanges)),

    /** Calls `listener(snapshot, changedEntries)` after opening and after each write. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
