import { LIMITS } from '../domain/limits';
import { getNameKey } from '../domain/names';
import { isLive, isRestorable } from '../domain/recordStates';
import { isNewerVersion } from '../domain/versions';
import { findRecord } from '../storage/entries';
import { getLiveFields } from './collectionViews';

/**
 * Returns the record to restore for a live `backupRecord`, or null if `storedRecord` stays. A later
 * tombstone still has the edits made after the backup, so its content is what comes back.
 */
function chooseRecord(backupRecord, storedRecord) {
  if (!storedRecord || isNewerVersion(backupRecord, storedRecord)) return backupRecord;
  if (isLive(storedRecord)) return null;
  if (!isRestorable(storedRecord)) return backupRecord;
  return { ...storedRecord, deleted: false, deletionCause: null };
}

function chooseRecords(entry, entity, backupRecords) {
  return backupRecords
    .map((record) => chooseRecord(record, findRecord(entry, entity, record.id)))
    .filter(Boolean);
}

/** Leaves out each missing field whose label or slot has gone to a field added since. */
function selectFittingFields(entry, backupFields, chosenFields) {
  const liveFields = getLiveFields(entry);
  const laterFields = liveFields.filter(({ id }) => !backupFields.some((field) => field.id === id));
  if (laterFields.length === 0) return chosenFields;

  const usedLabelKeys = new Set(liveFields.map(({ label }) => getNameKey(label)));
  const isPresent = (field) => liveFields.some(({ id }) => id === field.id);
  const addedFields = chosenFields
    .filter((field) => !isPresent(field) && !usedLabelKeys.has(getNameKey(field.label)))
    .slice(0, Math.max(0, LIMITS.fieldsPerTheme - liveFields.length));
  return [...chosenFields.filter(isPresent), ...addedFields];
}

function describeMerge(entity, storedRecord, record, childEntity, children) {
  const records = children.map((child) => ({ entity: childEntity, record: child }));
  if (record) records.unshift({ entity, record });
  return { records, isAdded: isLive(record) && !isLive(storedRecord) };
}

/**
 * Compares a backup's theme with its stored `entry`.
 *
 * @returns `records`, the `{entity, record}` list to restore; `isAdded`; and `skippedFields`.
 */
export function mergeThemeItem(entry, { theme, fieldDefs }) {
  // A restore deletes nothing: a tombstone only supplies the fields of unsorted places.
  const record = theme.deleted && entry.theme ? null : chooseRecord(theme, entry.theme);
  const chosenFields = chooseRecords(entry, 'fieldDef', fieldDefs);
  const fields = selectFittingFields(entry, fieldDefs, chosenFields);
  return {
    ...describeMerge('theme', entry.theme, record, 'fieldDef', fields),
    skippedFields: chosenFields.filter((field) => !fields.includes(field)),
  };
}

/**
 * Compares a backup's place with its stored `entry`.
 *
 * @returns `records` and `isAdded` as for a theme, and `photo`: the backup's, if the place will
 *   show it, or null.
 */
export function mergePlaceItem(entry, { place, fieldValues, photo }) {
  const record = chooseRecord(place, entry.place);
  const values = chooseRecords(entry, 'fieldValue', fieldValues);
  return {
    ...describeMerge('place', entry.place, record, 'fieldValue', values),
    photo: (record ?? entry.place).photoId === photo?.id ? photo : null,
  };
}
