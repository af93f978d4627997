import {
  describeLastSync,
  describeSyncStatus,
} from '../../../src/screens/Settings/describeSyncStatus';
import { SIGNED_OUT_SYNC_STATE } from '../../../src/sync/syncState';

test('adds the day to a sync that was not today', () => {
  const lastSyncedAt = new Date(2026, 4, 31, 18, 5).toISOString();

  expect(describeLastSync(lastSyncedAt, new Date(2026, 5, 1, 9).getTime(), 'en-GB')).toBe(
    'Last synced yesterday, 18:05',
  );
});

test('explains why the cloud is unavailable', () => {
  const { caption } = describeSyncStatus({
    ...SIGNED_OUT_SYNC_STATE,
    error: { code: 'cloud/data-deleted' },
  });

  expect(caption).toMatch(/^Your cloud data was deleted/);
});

test('mentions a transfer that keeps failing', () => {
  const { caption } = describeSyncStatus({
    ...SIGNED_OUT_SYNC_STATE,
    status: 'syncing',
    error: new Error('put failed'),
  });

  expect(caption).toMatch(/keeps trying/);
});

test('sync that was never turned on is not coloured as a failure', () => {
  const sync = { status: 'unavailable', isSignedIn: false, error: null };

  expect(describeSyncStatus(sync).color).toBe('textSecondary');
});
