import { LIMITS } from './limits';

/** The later `updatedAt` wins, and a tie goes to the greater `changeTag`, as in the rules. */
export function isNewerVersion(record, otherRecord) {
  if (record.updatedAt !== otherRecord.updatedAt) return record.updatedAt > otherRecord.updatedAt;
  return record.changeTag > otherRecord.changeTag;
}

/** An edit is always later than the version that it replaces, even if the clock says otherwise. */
export function getNextUpdatedAt(previousRecord, timestamp) {
  if (!previousRecord || timestamp > previousRecord.updatedAt) return timestamp;
  return new Date(Date.parse(previousRecord.updatedAt) + 1).toISOString();
}

/** Records this device's edit, dropping the devices that have been idle longest past the limit. */
export function advanceVersionVector(versionVector, deviceId, updatedAt) {
  const advancedVector = { ...versionVector, [deviceId]: Date.parse(updatedAt) };
  const entries = Object.entries(advancedVector);
  if (entries.length <= LIMITS.versionVectorSize) return advancedVector;

  entries.sort(([, firstMs], [, secondMs]) => secondMs - firstMs);
  return Object.fromEntries(entries.slice(0, LIMITS.versionVectorSize));
}

/** Returns the properties named by `keys` whose value in `edited` differs from `original`. */
export function pickChanges(original, edited, keys) {
  const changedKeys = keys.filter((key) => edited[key] !== original?.[key]);
  return Object.fromEntries(changedKeys.map((key) => [key, edited[key]]));
}
