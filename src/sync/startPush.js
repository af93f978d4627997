import { listEntryItems } from '../storage/entries';
import { chunkEntriesByShard } from './chunks';
import { parseDocumentData, toCloudRecord } from './documents';
import { acknowledgeRecord, mergeRecord } from './mergeRecord';
import { isSameVersion, isSupersededBy } from './resolveConflict';
import { createTimeoutError } from './taskScope';
import { RESPONSE_TIMEOUT_MS } from './timing';

// The SDK keeps 10 writes in flight, so more than that are faster in batches.
const MAX_SINGLE_WRITES = 10;
const MAX_BATCH_RECORDS = 100;
// Small enough for a slow link to deliver a batch within RESPONSE_TIMEOUT_MS.
const MAX_BATCH_TEXT_LENGTH = 200000;
// A chunk is two or three batches.
const MAX_CONCURRENT_CHUNKS = 4;
const MIN_BULK_ENTRY_COUNT = 100;

const isPushable = ({ dirty, isRejected }) => dirty && !isRejected;
const isDenied = (error) => error.code === 'cloud/denied';

function splitIntoBatches(items) {
  const batches = [[]];
  let textLength = 0;
  for (const item of items) {
    if (batches.at(-1).length === MAX_BATCH_RECORDS || textLength >= MAX_BATCH_TEXT_LENGTH) {
      batches.push([]);
      textLength = 0;
    }
    batches.at(-1).push(item);
    textLength += (item.record.notesMarkdown ?? item.record.formJson ?? '').length;
  }
  return batches;
}

/**
 * Returns a function that guards a write. Writes queue behind one another, so the timeout applies
 * to the time since the last response, not to each write.
 */
function createWriteWatchdog(scope) {
  let pendingCount = 0;
  let cancelTimer = null;

  function restartTimer() {
    cancelTimer?.();
    if (pendingCount === 0) return;
    const closeScope = () => scope.close(createTimeoutError(RESPONSE_TIMEOUT_MS));
    cancelTimer = scope.startTimer(closeScope, RESPONSE_TIMEOUT_MS);
  }

  return async function guardWrite(promise) {
    pendingCount += 1;
    if (pendingCount === 1) restartTimer();
    try {
      await scope.guard(promise);
    } finally {
      pendingCount -= 1;
      restartTimer();
    }
  };
}

/** Applies the outcome of one write. `remote` is the cloud's version after a denied write. */
function storeOutcome(transaction, { entity, record, wasDenied, remote }) {
  if (!wasDenied) {
    acknowledgeRecord(transaction, entity, record);
  } else if (remote && !isSupersededBy(remote, record)) {
    mergeRecord(transaction, entity, remote);
  } else if (isSameVersion(transaction.getRecord(entity, record), record)) {
    transaction.updateSyncRecord(entity, record, { isRejected: true });
  }
}

/** Pushes the dirty records of a session, with at most one outstanding write a record. */
export function startPush({ connection, scope, workIndex, transact, request, onProgress }) {
  const guardWrite = createWriteWatchdog(scope);
  const queuedChunks = [];
  // The keys of the entries that are queued or being pushed.
  const claimedKeys = new Set();
  let runningCount = 0;

  async function pushRecord(item) {
    try {
      await guardWrite(connection.writeRecord(item));
      return item;
    } catch (error) {
      if (!isDenied(error)) throw error;
      // If this read is denied as well, the account is at fault and the session ends.
      const data = await request(connection.readRecord(item.entity, item.record.id));
      return { ...item, wasDenied: true, remote: data && parseDocumentData(item.entity, data) };
    }
  }

  async function pushBatch(items) {
    if (items.length > MAX_SINGLE_WRITES) {
      try {
        await guardWrite(connection.writeRecords(items));
        return items;
      } catch (error) {
        // One stale record fails its whole batch. Single writes tell which one it is.
        if (!isDenied(error)) throw error;
      }
    }
    return Promise.all(items.map(pushRecord));
  }

  const getSyncRecords = (entryKey) => workIndex.pendingEntries.get(entryKey)?.syncRecords ?? [];

  async function pushChunk(entryKeys) {
    // Encoding a full chunk takes long enough to need a task of its own.
    if (entryKeys.length > MAX_SINGLE_WRITES) await scope.sleep(0);

    const items = entryKeys
      .filter((key) => workIndex.pendingEntries.has(key))
      .flatMap((key) => listEntryItems(workIndex.pendingEntries.get(key), isPushable))
      .map(({ entity, record }) => ({ entity, record: toCloudRecord(entity, record) }));
    const outcomes = (await Promise.all(splitIntoBatches(items).map(pushBatch))).flat();
    await transact((transaction) => outcomes.forEach((item) => storeOutcome(transaction, item)));
  }

  async function runChunk(entryKeys) {
    runningCount += 1;
    await pushChunk(entryKeys);
    runningCount -= 1;
    entryKeys.forEach((key) => claimedKeys.delete(key));
    // These entries may have been edited again in the meantime.
    enqueueEntries(entryKeys);
    onProgress();
  }

  function enqueueEntries(entryKeys) {
    const newKeys = entryKeys.filter(
      (key) => !claimedKeys.has(key) && getSyncRecords(key).some(isPushable),
    );
    newKeys.forEach((key) => claimedKeys.add(key));
    // At the front, so that an edit does not wait for a bulk upload.
    const getEntryId = (key) => workIndex.pendingEntries.get(key).id;
    queuedChunks.unshift(...chunkEntriesByShard(newKeys, getEntryId));

    while (queuedChunks.length > 0 && runningCount < MAX_CONCURRENT_CHUNKS && !scope.isClosed()) {
      runChunk(queuedChunks.shift()).catch(scope.close);
    }
  }

  enqueueEntries([...workIndex.pendingEntries.keys()]);
  return {
    enqueueEntries,
    isIdle: () => claimedKeys.size === 0,
    hasBulkUpload: () => claimedKeys.size >= MIN_BULK_ENTRY_COUNT,
  };
}
