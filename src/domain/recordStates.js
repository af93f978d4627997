// A record is live, then a tombstone (`deleted`), then a stub without content (`purged`).
// Each function accepts a missing record.

export function isLive(record) {
  return Boolean(record) && !record.deleted;
}

/** True for a tombstone. */
export function isRestorable(record) {
  return Boolean(record?.deleted) && !record.purged;
}

/** True for a live record or a tombstone. */
export function hasContent(record) {
  return Boolean(record) && !record.purged;
}
