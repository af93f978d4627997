import { millisecondsInDay } from 'date-fns/constants';

import { LIMITS } from '../domain/limits';
import { hasContent, isRestorable } from '../domain/recordStates';
import { STUB_SCHEMAS } from '../domain/schemas';
import { getNextUpdatedAt } from '../domain/versions';
import { findSyncRecord } from '../storage/entries';
import { chunkEntriesByShard } from './chunks';
import { removeOrphanedFiles, removePhotoFiles } from './photoFiles';
import { isPhotoReferenced } from './references';

const RETENTION_MS = LIMITS.retentionDays * millisecondsInDay;

function isExpiredTombstone(record, { cutoff }) {
  return isRestorable(record) && record.updatedAt <= cutoff;
}

/** True once no restore can undo the purge of `record`, so that its children can go too. */
function isPurgeFinal(entry, entity, record, { hasSynced }) {
  return Boolean(record?.purged) && !(hasSynced && findSyncRecord(entry, entity, record.id).dirty);
}

function selectItems(entity, records, predicate) {
  const selectedRecords = records.filter((record) => hasContent(record) && predicate(record));
  return selectedRecords.map((record) => ({ entity, record }));
}

function listExpiredThemeItems(entry, criteria) {
  const isThemePurged = isPurgeFinal(entry, 'theme', entry.theme, criteria);
  const isExpired = (record) => isExpiredTombstone(record, criteria);
  return [
    // Places that outlive their theme still show its fields, under "Unsorted".
    ...selectItems(
      'theme',
      [entry.theme],
      (theme) => isExpired(theme) && !criteria.isThemeInUse(theme.id),
    ),
    ...selectItems('fieldDef', entry.fieldDefs, (field) => isThemePurged || isExpired(field)),
  ];
}

function listExpiredPlaceItems(entry, criteria) {
  const { cutoff, finalFieldIds } = criteria;
  const isPlacePurged = isPurgeFinal(entry, 'place', entry.place, criteria);
  const isOld = (timestamp) => timestamp !== null && timestamp <= cutoff;

  return [
    ...selectItems('place', [entry.place], (place) => isExpiredTombstone(place, criteria)),
    ...selectItems(
      'draft',
      [entry.draft],
      (draft) => (draft.deleted || isPlacePurged) && isOld(draft.updatedAt),
    ),
    ...selectItems(
      'fieldValue',
      entry.fieldValues,
      ({ fieldId }) => isPlacePurged || finalFieldIds.has(fieldId),
    ),
    ...selectItems(
      'photo',
      entry.photos,
      ({ id, unreferencedSince }) =>
        !isPhotoReferenced(entry, id) && (isPlacePurged || isOld(unreferencedSince)),
    ),
  ];
}

/** Lists the photos whose `unreferencedSince` no longer says whether anything refers to them. */
function listPhotosWithStaleTimestamp(entry) {
  return entry.photos.filter(
    (photo) =>
      !photo.purged && isPhotoReferenced(entry, photo.id) === (photo.unreferencedSince !== null),
  );
}

function hasObsoleteKeptVersion(entry, criteria) {
  return entry.keptVersion !== null && isPurgeFinal(entry, 'place', entry.place, criteria);
}

function replaceWithStub(transaction, { entity, record }) {
  // A tombstone's stub keeps its version, so that it never beats a restore. Any other stub gets
  // the smallest later version, which is the same on every device and loses to any real edit.
  const updatedAt = record.deleted ? record.updatedAt : getNextUpdatedAt(record, record.updatedAt);
  const stub = STUB_SCHEMAS[entity].parse({ ...record, updatedAt, deleted: true, purged: true });
  transaction.putRecord(entity, stub);
  transaction.markDirty(entity, stub);
  if (record.remoteAssetRef) {
    transaction.updateSyncRecord(entity, stub, { obsoleteAssetRef: record.remoteAssetRef });
  }
}

function purgePlaceEntry(transaction, placeId, criteria) {
  const getEntry = () => transaction.getEntry('placeEntries', placeId);
  if (hasObsoleteKeptVersion(getEntry(), criteria)) transaction.replaceKeptVersions(placeId, []);

  for (const photo of listPhotosWithStaleTimestamp(getEntry())) {
    const unreferencedSince = photo.unreferencedSince ? null : criteria.timestamp;
    transaction.putRecord('photo', { ...photo, unreferencedSince });
  }
  return listExpiredPlaceItems(getEntry(), criteria);
}

const PURGE_STEPS = [
  {
    tableName: 'themeEntries',
    hasWork: (entry, criteria) => listExpiredThemeItems(entry, criteria).length > 0,
    collectItems: (transaction, id, criteria) =>
      listExpiredThemeItems(transaction.getEntry('themeEntries', id), criteria),
  },
  {
    tableName: 'placeEntries',
    hasWork: (entry, criteria) =>
      hasObsoleteKeptVersion(entry, criteria) ||
      listPhotosWithStaleTimestamp(entry).length > 0 ||
      listExpiredPlaceItems(entry, criteria).length > 0,
    collectItems: purgePlaceEntry,
  },
];

function createCriteria(database, nowMs) {
  const snapshot = database.getSnapshot();
  const criteria = {
    timestamp: new Date(nowMs).toISOString(),
    cutoff: new Date(nowMs - RETENTION_MS).toISOString(),
    hasSynced: snapshot.metadata.syncedUid !== null,
    isThemeInUse: (themeId) =>
      [...database.getSnapshot().placeEntries.values()].some(
        ({ place }) => place?.themeId === themeId,
      ),
  };
  const finalFields = [...snapshot.themeEntries.values()].flatMap((entry) =>
    entry.fieldDefs.filter((field) => isPurgeFinal(entry, 'fieldDef', field, criteria)),
  );
  return { ...criteria, finalFieldIds: new Set(finalFields.map(({ id }) => id)) };
}

/** Resolves with whether it purged any record. */
async function runPurgePass({ services, database, scope }, nowMs) {
  const criteria = createCriteria(database, nowMs);
  const scheduler = scope.createScheduler();
  let hasPurged = false;

  for (const { tableName, hasWork, collectItems } of PURGE_STEPS) {
    const entries = [];
    await scheduler.forEach(database.getSnapshot()[tableName].values(), (entry) => {
      if (hasWork(entry, criteria)) entries.push(entry);
    });

    await scheduler.forEachAsync(chunkEntriesByShard(entries), async (chunk) => {
      const purgeChunk = (transaction) => {
        const expiredItems = chunk.flatMap(({ id }) => collectItems(transaction, id, criteria));
        expiredItems.forEach((item) => replaceWithStub(transaction, item));
        return expiredItems;
      };
      const items = await scope.guard(database.transact(purgeChunk));
      const photos = items.filter(({ entity }) => entity === 'photo');
      for (const { record } of photos) await removePhotoFiles(services.files, record.id);
      hasPurged ||= items.length > 0;
    });
  }
  return hasPurged;
}

/**
 * Replaces what was deleted `RETENTION_MS` before `nowMs` with stubs, and removes photo files that
 * nothing refers to. Resolves with whether it purged any record. On a device that has synced, the
 * children of such a record wait for a later call, after the cloud has acknowledged its stub.
 */
export async function purgeExpiredData(context, nowMs) {
  let hasPurged = false;
  while (await runPurgePass(context, nowMs)) hasPurged = true;
  await removeOrphanedFiles(context);
  return hasPurged;
}
