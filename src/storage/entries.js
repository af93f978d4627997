/**
 * An entry holds a theme or a place together with the records that belong to it, so that a save
 * is one write. Entries are immutable. Children can arrive from the cloud before their parent,
 * in which case `theme` or `place` is null.
 */
const EMPTY_ENTRIES = {
  themeEntries: { theme: null, fieldDefs: [], syncRecords: [] },
  placeEntries: {
    place: null,
    fieldValues: [],
    photos: [],
    draft: null,
    // This device's latest edit that lost to a concurrent one. Earlier ones that the user has
    // not reviewed yet wait in the optional `earlierKeptVersions`, latest first.
    keptVersion: null,
    syncRecords: [],
  },
};

export const TABLE_NAMES = Object.keys(EMPTY_ENTRIES);

// An entity with a `parentKey` is stored as a list in its parent's entry.
const ENTITY_LAYOUTS = {
  theme: { tableName: 'themeEntries', property: 'theme' },
  fieldDef: { tableName: 'themeEntries', property: 'fieldDefs', parentKey: 'themeId' },
  place: { tableName: 'placeEntries', property: 'place' },
  fieldValue: { tableName: 'placeEntries', property: 'fieldValues', parentKey: 'placeId' },
  photo: { tableName: 'placeEntries', property: 'photos', parentKey: 'placeId' },
  draft: { tableName: 'placeEntries', property: 'draft' },
};

/** Parents come before their children. */
export const ENTITIES = Object.keys(ENTITY_LAYOUTS);

export function createEmptyEntry(tableName, id) {
  return { id, ...EMPTY_ENTRIES[tableName] };
}

export function getTableName(entity) {
  return ENTITY_LAYOUTS[entity].tableName;
}

/** `key` is a record, or just its `id` with the `themeId` or `placeId` of its parent. */
export function getEntryId(entity, key) {
  return key[ENTITY_LAYOUTS[entity].parentKey ?? 'id'];
}

export function findRecord(entry, entity, recordId) {
  const { property, parentKey } = ENTITY_LAYOUTS[entity];
  if (!parentKey) return entry[property];
  return entry[property].find((record) => record.id === recordId) ?? null;
}

/** Returns `{entity, record, syncRecord}` for each SyncRecord that matches `predicate`. */
export function listEntryItems(entry, predicate = () => true) {
  return entry.syncRecords.filter(predicate).map((syncRecord) => ({
    entity: syncRecord.entity,
    record: findRecord(entry, syncRecord.entity, syncRecord.recordId),
    syncRecord,
  }));
}

export function listKeptVersions({ keptVersion, earlierKeptVersions = [] }) {
  return keptVersion ? [keptVersion, ...earlierKeptVersions] : [];
}

export function findSyncRecord(entry, entity, recordId) {
  return entry.syncRecords.find((item) => item.entity === entity && item.recordId === recordId);
}

function replaceItem(items, previousItem, item) {
  if (!previousItem) return [...items, item];
  return items.map((candidate) => (candidate === previousItem ? item : candidate));
}

export function replaceRecord(entry, entity, record) {
  const { property, parentKey } = ENTITY_LAYOUTS[entity];
  if (!parentKey) return { ...entry, [property]: record };
  const previousRecord = findRecord(entry, entity, record.id);
  return { ...entry, [property]: replaceItem(entry[property], previousRecord, record) };
}

export function replaceSyncRecord(entry, syncRecord) {
  const previousSyncRecord = findSyncRecord(entry, syncRecord.entity, syncRecord.recordId);
  return { ...entry, syncRecords: replaceItem(entry.syncRecords, previousSyncRecord, syncRecord) };
}
