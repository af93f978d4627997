import { needsAccountChoice } from './account';

const SIGN_IN_ERROR_CODES = ['cloud/signed-out', 'cloud/data-deleted'];

export const SIGNED_OUT_SYNC_STATE = {
  /** 'synced', 'syncing', 'offline' or 'unavailable'. */
  status: 'unavailable',
  isSignedIn: false,
  needsAccountChoice: false,
  lastSyncedAt: null,
  /** How many places and themes have a change or a photo that is not in the cloud yet. */
  pendingCount: 0,
  /** `{entity, id, name}` of each record that the rules refused. */
  rejectedRecords: [],
  /** Why the last connection, purge or photo transfer failed, or null. */
  error: null,
};

function getStatus({ metadata, isOnline, failure, isIdle, pendingCount }) {
  if (metadata.signedInUid === null || needsAccountChoice(metadata)) return 'unavailable';
  if (!isOnline || failure?.code === 'cloud/offline') return 'offline';
  if (failure) return 'unavailable';
  return isIdle && pendingCount === 0 ? 'synced' : 'syncing';
}

function describeRejectedItem({ entity, record, entry }) {
  const name = (entry.place ?? entry.theme)?.name ?? 'Unnamed';
  return { entity, id: record.id, name };
}

/** Derives what the screens show. `failure` ended the last session, and is null once one works. */
export function describeSyncState({ metadata, workIndex, session, isOnline, failure }) {
  const pendingCount = workIndex.pendingEntries.size;
  const rejectedItems = workIndex.listRejectedItems();

  return {
    status: getStatus({ metadata, isOnline, failure, isIdle: session?.isIdle(), pendingCount }),
    isSignedIn: metadata.signedInUid !== null && !SIGN_IN_ERROR_CODES.includes(failure?.code),
    needsAccountChoice: needsAccountChoice(metadata),
    lastSyncedAt: metadata.lastSyncedAt,
    pendingCount,
    rejectedRecords:
      rejectedItems.length > 0
        ? rejectedItems.map(describeRejectedItem)
        : SIGNED_OUT_SYNC_STATE.rejectedRecords,
    error: failure ?? session?.getError() ?? null,
  };
}
