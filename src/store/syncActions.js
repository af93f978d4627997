import { AppError } from '../domain/AppError';

function setSignedInUid(database, signedInUid) {
  return database.transact((transaction) => transaction.updateMetadata({ signedInUid }));
}

/** Signs in with the system's identity and starts syncing. Resolves false if the user cancels. */
export async function turnOnSync({ services, database, syncEngine }) {
  const { cloud, crypto, identity } = services;
  if (!cloud.isConfigured) throw new AppError('cloud/not-configured', 'firebaseConfig is null');

  const rawNonce = crypto.createUuid();
  const token = await identity.requestIdToken({
    hashedNonce: await crypto.computeSha256(rawNonce),
  });
  if (!token) return false;

  await syncEngine.runWhileDisconnected(async () =>
    setSignedInUid(database, await cloud.signIn({ ...token, rawNonce })),
  );
  return true;
}

/** Stops syncing. Places and waiting changes stay on the device. */
export function signOut({ services, database, syncEngine }) {
  return syncEngine.runWhileDisconnected(async () => {
    await setSignedInUid(database, null);
    await services.cloud.signOut();
  });
}

/** Downloads what this device lacks, erases the account's cloud data and signs out. */
export function deleteCloudData({ services, database, syncEngine }) {
  return syncEngine.runWhileDisconnected(async () => {
    await syncEngine.downloadEverything();
    await services.cloud.deleteCloudData();
    await setSignedInUid(database, null);
    await services.cloud.signOut();
  });
}

/** Answers `needsAccountChoice`: adds this device's places to the account that just signed in. */
export function adoptAccount({ database, syncEngine }) {
  return syncEngine.runWhileDisconnected(() =>
    database.transact((transaction) =>
      // No profile has this createdAt, so the next session uploads everything.
      transaction.updateMetadata({
        syncedUid: transaction.metadata.signedInUid,
        profileCreatedAt: null,
      }),
    ),
  );
}

/** Answers `needsAccountChoice`: leaves the account that just signed in untouched. */
export function cancelAccountSwitch(app) {
  return signOut(app);
}

export function retryRejectedRecords({ database, syncEngine }) {
  return database.transact((transaction) => {
    for (const { entity, record } of syncEngine.listRejectedItems()) {
      transaction.updateSyncRecord(entity, record, { isRejected: undefined });
    }
  });
}
