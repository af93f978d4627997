import { AppError } from '../../../src/domain/AppError';

const serializeRecord = (record) => JSON.stringify(Object.entries(record).sort());

// Mirrors canReplace in firestore.rules, and on purpose shares no code with the client.
function canReplace(record, stored) {
  if (record.updatedAt !== stored.updatedAt) return record.updatedAt > stored.updatedAt;
  if (record.changeTag !== stored.changeTag) return record.changeTag > stored.changeTag;
  return (
    serializeRecord(record) === serializeRecord(stored) || Boolean(record.purged && stored.deleted)
  );
}

/**
 * The accounts of a cloud in memory, with the version rule of firestore.rules. Devices that share
 * a server sync with each other. Writes of the records in `refusedIds` are denied.
 */
export function createFakeCloudServer({ now = Date.now } = {}) {
  const accountByUid = new Map();
  const watchers = new Set();
  const refusedIds = new Set();
  let createdAccountCount = 0;

  function getAccount(uid) {
    if (!accountByUid.has(uid)) throw new AppError('cloud/denied', `${uid} has no profile`);
    return accountByUid.get(uid);
  }

  function listDocuments(uid, entity) {
    return [...getAccount(uid).documents.values()].filter((item) => item.entity === entity);
  }

  const findRecord = (uid, entity, id) => getAccount(uid).documents.get(`${entity}/${id}`)?.record;

  /** Stores `items`, each `{entity, record}`, without checking them. */
  function putRecords(uid, items) {
    for (const { entity, record } of items) {
      const document = { entity, record: JSON.parse(JSON.stringify(record)), syncedAtMs: now() };
      getAccount(uid).documents.set(`${entity}/${record.id}`, document);
    }
    for (const watcher of watchers) {
      const watchedItems = items.filter(({ entity }) => entity === watcher.entity);
      if (watcher.uid !== uid || watchedItems.length === 0) continue;
      watcher.onRecords(
        watchedItems.map(({ entity, record }) => findRecord(uid, entity, record.id)),
      );
    }
  }

  return {
    now,
    refusedIds,
    findRecord,
    putRecords,
    getProfile: (uid) => accountByUid.get(uid)?.profile ?? null,
    /** Maps each media id of the account to its bytes. */
    getMedia: (uid) => getAccount(uid).media,
    deleteAccount: (uid) => accountByUid.delete(uid),

    createAccountIfAbsent(uid) {
      if (accountByUid.has(uid)) return;
      createdAccountCount += 1;
      const createdAt = new Date(now() + createdAccountCount).toISOString();
      const profile = { role: 'collector', createdAt };
      accountByUid.set(uid, { profile, documents: new Map(), media: new Map() });
    },

    listRecords(uid, entity, sinceMs = 0, untilMs = Infinity) {
      const documents = listDocuments(uid, entity);
      return documents
        .filter(({ syncedAtMs }) => syncedAtMs > sinceMs && syncedAtMs <= untilMs)
        .map(({ record }) => record);
    },

    writeRecords(uid, items) {
      for (const { entity, record } of items) {
        const stored = findRecord(uid, entity, record.id);
        if (refusedIds.has(record.id) || (stored && !canReplace(record, stored))) {
          throw new AppError('cloud/denied', `The write of ${entity} ${record.id} is denied`);
        }
      }
      putRecords(uid, items);
    },

    /** `watcher` is `{uid, entity, onRecords}`. Returns the function that removes it. */
    addWatcher(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
  };
}
