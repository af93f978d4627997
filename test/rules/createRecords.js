import { randomUUID } from 'node:crypto';

export const TIMESTAMP = '2026-05-01T10:00:00.000Z';
export const EARLIER_TIMESTAMP = '2026-05-01T09:59:59.999Z';
export const LATER_TIMESTAMP = '2026-05-01T10:00:00.001Z';

/** Returns one valid record of each synced collection, keyed by collection name. */
export function createRecords() {
  const [themeId, fieldId, placeId, photoId, deviceId] = Array.from({ length: 5 }, () =>
    randomUUID(),
  );
  const version = { updatedAt: TIMESTAMP, changeTag: 'm', deleted: false };

  return {
    themes: {
      ...version,
      id: themeId,
      name: 'Cafés',
      icon: 'cafe',
      color: '#E8743A',
      sortIndex: 0,
      createdAt: TIMESTAMP,
    },
    fieldDefs: { ...version, id: fieldId, themeId, label: 'Wi-Fi', type: 'toggle', sortIndex: 0 },
    places: {
      ...version,
      id: placeId,
      themeId,
      name: 'A Brasileira',
      rating: 4,
      latitude: 38.71069,
      longitude: -9.14207,
      address: 'Rua Garrett 120, Lisbon, Portugal',
      notesMarkdown: '**great**',
      photoId,
      createdAt: TIMESTAMP,
      importedFrom: false,
      deletionCause: null,
      versionVector: { [deviceId]: Date.parse(TIMESTAMP) },
    },
    fieldValues: { ...version, id: `${placeId}_${fieldId}`, placeId, fieldId, value: true },
    photos: { ...version, id: photoId, placeId, width: 2048, height: 1536, remoteAssetRef: null },
    drafts: { ...version, id: placeId, isNewPlace: true, photoId: null, formJson: '{}' },
  };
}

const STUB_PARENT_KEYS = { fieldDefs: 'themeId', fieldValues: 'placeId', photos: 'placeId' };

export function createStub(collectionName, record) {
  const { id, updatedAt, changeTag } = record;
  const stub = { id, updatedAt, changeTag, deleted: true, purged: true };
  const parentKey = STUB_PARENT_KEYS[collectionName];
  return parentKey ? { ...stub, [parentKey]: record[parentKey] } : stub;
}
