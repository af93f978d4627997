import { formatCount } from '../../domain/counts';
import { formatRelativeDay, formatTimeOfDay } from '../../domain/dateFormatting';
import { getErrorMessage } from '../../domain/errorMessages';

const APPEARANCE_BY_STATUS = {
  synced: { title: 'Synced', icon: 'cloud-done-outline', color: 'success', fill: 'successSubtle' },
  syncing: { title: 'Syncing', icon: 'sync-outline', color: 'accentText', fill: 'accentSubtle' },
  offline: {
    title: 'Offline',
    icon: 'cloud-offline-outline',
    color: 'warning',
    fill: 'warningSubtle',
  },
  unavailable: {
    title: 'Cloud unavailable',
    icon: 'alert-circle-outline',
    color: 'danger',
    fill: 'dangerSubtle',
  },
};

// Sync that the user has not turned on is no failure.
const SIGNED_OUT_APPEARANCE = {
  icon: 'cloud-offline-outline',
  color: 'textSecondary',
  fill: 'divider',
};

function describeUpload({ pendingCount, rejectedRecords, error }) {
  if (error) return 'Some photos or changes didn’t get through. Pinfolio keeps trying.';
  if (rejectedRecords.length > 0) return 'Not everything is in the cloud yet.';
  if (pendingCount === 0) return 'Checking for changes.';
  return `${formatCount(pendingCount, 'change')} to upload.`;
}

function getCaption(sync) {
  const { status, pendingCount, error } = sync;
  switch (status) {
    case 'synced':
      return 'Everything is up to date.';
    case 'syncing':
      return describeUpload(sync);
    case 'offline':
      return `${pendingCount > 0 ? formatCount(pendingCount, 'change') : 'Changes'} will sync when you reconnect.`;
    default:
      return error ? getErrorMessage(error) : 'Your places are saved on this device.';
  }
}

/** Returns the `title`, `caption`, `icon`, `color` and `fill` for a state of `useSync`. */
export function describeSyncStatus(sync) {
  const isSyncOff = sync.status === 'unavailable' && !sync.isSignedIn && !sync.error;
  return {
    ...APPEARANCE_BY_STATUS[sync.status],
    ...(isSyncOff && SIGNED_OUT_APPEARANCE),
    caption: getCaption(sync),
  };
}

export function describeLastSync(lastSyncedAt, nowMs, languageTag) {
  if (!lastSyncedAt) return 'Not synced yet';
  const day = formatRelativeDay(lastSyncedAt, nowMs, languageTag);
  const time = formatTimeOfDay(new Date(lastSyncedAt), languageTag);
  return `Last synced ${day === 'today' ? time : `${day}, ${time}`}`;
}
