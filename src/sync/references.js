import { hasPhotoFiles } from '../domain/photos';
import { hasContent } from '../domain/recordStates';
import { listKeptVersions } from '../storage/entries';

const purgedFieldIdsByThemeEntries = new WeakMap();

/** A deleted place counts, since restoring it brings its photo back. */
export function isPhotoReferenced(entry, photoId) {
  const referrers = [entry.place, entry.draft, ...listKeptVersions(entry)];
  return referrers.some((record) => record?.photoId === photoId);
}

function getPurgedFieldIds({ themeEntries }) {
  if (!purgedFieldIdsByThemeEntries.has(themeEntries)) {
    const fieldDefs = [...themeEntries.values()].flatMap((entry) => entry.fieldDefs);
    const purgedIds = fieldDefs.filter(({ purged }) => purged).map(({ id }) => id);
    purgedFieldIdsByThemeEntries.set(themeEntries, new Set(purgedIds));
  }
  return purgedFieldIdsByThemeEntries.get(themeEntries);
}

/**
 * True if `record` belongs to something that this device still has. Another device may have purged
 * it nevertheless, when it had not heard of a restore, an offline edit or a kept version.
 */
export function isRecordInUse(snapshot, entry, entity, record) {
  switch (entity) {
    case 'fieldDef':
      return hasContent(entry.theme);
    case 'fieldValue':
      return hasContent(entry.place) && !getPurgedFieldIds(snapshot).has(record.fieldId);
    case 'photo':
      return hasPhotoFiles(record) && isPhotoReferenced(entry, record.id);
    default:
      return false;
  }
}
