import { RECORD_SCHEMAS, STUB_SCHEMAS } from '../domain/schemas';

/** Returns the record or stub in the data of a cloud document, or null if it is invalid. */
export function parseDocumentData(entity, data) {
  const schemas = data.purged ? STUB_SCHEMAS : RECORD_SCHEMAS;
  return schemas[entity].safeParse(data).data ?? null;
}

/** Leaves out the keys that describe this device only. */
export function toCloudRecord(entity, record) {
  if (entity !== 'photo') return record;
  const { localUri, thumbnailUri, uploadState, unreferencedSince, ...cloudRecord } = record;
  return cloudRecord;
}
