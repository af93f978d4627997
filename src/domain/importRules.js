import { BYTES_PER_MEGABYTE } from './limits';
import { hasContent } from './recordStates';

/** `fileBytes` applies to each chosen file, `inflatedBytes` to all archives of one import. */
export const IMPORT_LIMITS = {
  fileBytes: 50 * BYTES_PER_MEGABYTE,
  inflatedBytes: 200 * BYTES_PER_MEGABYTE,
};

/** A place that the user deleted stays deleted, but an undone import can be repeated. */
export function canImportOver(storedPlace) {
  return !hasContent(storedPlace) || storedPlace.deletionCause === 'importUndo';
}

/**
 * Imported records have derived ids, so a device that has not synced yet can create a record that
 * the cloud already holds. With this `updatedAt`, every edit and deletion wins over that copy.
 */
export const IMPORTED_UPDATED_AT = '2000-01-01T00:00:00.000Z';
