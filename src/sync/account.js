import { AppError } from '../domain/AppError';
import { TABLE_NAMES, listEntryItems } from '../storage/entries';
import { chunkEntriesByShard } from './chunks';

/** True if the signed-in account is not the one that this device's places were synced with. */
export function needsAccountChoice({ signedInUid, syncedUid }) {
  return signedInUid !== null && syncedUid !== null && signedInUid !== syncedUid;
}

function markEntryUnsynced(transaction, entry) {
  for (const { entity, record } of listEntryItems(entry)) {
    transaction.markDirty(entity, record);
    if (entity === 'photo' && !record.purged) {
      transaction.putRecord('photo', { ...record, uploadState: 'pending' });
    }
  }
}

async function markEverythingUnsynced({ database, scope, transact }) {
  const scheduler = scope.createScheduler();
  for (const tableName of TABLE_NAMES) {
    const entries = [...database.getSnapshot()[tableName].values()];
    await scheduler.forEachAsync(chunkEntriesByShard(entries), (chunk) =>
      transact((transaction) => {
        for (const { id } of chunk) {
          markEntryUnsynced(transaction, transaction.getEntry(tableName, id));
        }
      }),
    );
  }
}

/**
 * Checks that the cloud still holds what this device has synced. A profile with another
 * `createdAt` belongs to another account or follows a deletion, and then nothing is assumed.
 */
export async function verifyProfile(session) {
  const { connection, database, request, transact } = session;
  const { signedInUid, syncedUid, profileCreatedAt } = database.getSnapshot().metadata;

  const profile = await request(connection.readProfile());
  if (!profile) throw new AppError('cloud/data-deleted', `users/${signedInUid} does not exist`);
  if (profile.createdAt === profileCreatedAt) return;

  // Before the first sync, every record is dirty already.
  if (syncedUid !== null) await markEverythingUnsynced(session);
  await transact((transaction) =>
    transaction.updateMetadata({
      syncedUid: signedInUid,
      profileCreatedAt: profile.createdAt,
      syncCursorMs: 0,
    }),
  );
}
