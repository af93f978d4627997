import { AppError } from '../domain/AppError';
import { verifyProfile } from './account';
import { downloadMissingFiles } from './photoTransfers';
import { purgeExpiredData } from './purge';
import { startMediaQueue } from './startMediaQueue';
import { startPull } from './startPull';
import { startPush } from './startPush';
import { createTaskScope } from './taskScope';
import { RESPONSE_TIMEOUT_MS } from './timing';

/**
 * One connection to the cloud, from the check of the account until a failure or `close`.
 * `onProgress` is called whenever `isReachable`, `isIdle` or `getError` may have changed.
 */
export function createSession({ services, database, workIndex, onProgress }) {
  const { clock, cloud } = services;
  const scope = createTaskScope(clock);
  const context = {
    services,
    database,
    workIndex,
    scope,
    connection: null,
    onProgress: reportProgress,
    request: (promise) => scope.guardWithTimeout(promise, RESPONSE_TIMEOUT_MS),
    transact: (applyChanges) => scope.guard(database.transact(applyChanges)),
  };
  const getMetadata = () => database.getSnapshot().metadata;
  const updateMetadata = (changes) =>
    context.transact((transaction) => transaction.updateMetadata(changes));

  let isReachable = false;
  let pull = null;
  let push = null;
  let mediaQueue = null;
  let notifyPushIdle = null;
  let purgeError = null;

  function reportProgress() {
    if (scope.isClosed()) return;
    if (push) coordinateWithPush();
    onProgress();
  }

  // Listeners would echo a bulk upload batch by batch, which triples its duration.
  function coordinateWithPush() {
    if (push.hasBulkUpload()) {
      pull?.stop();
      pull = null;
    } else if (push.isIdle()) {
      pull ??= startPull(context, getMetadata().syncCursorMs);
      notifyPushIdle?.();
    }
  }

  async function openConnection() {
    const uid = await context.request(cloud.restoreSession());
    if (uid !== getMetadata().signedInUid) {
      throw new AppError('cloud/signed-out', 'Firebase Auth has no session for signedInUid');
    }
    context.connection = await scope.guard(cloud.openConnection(uid));
    scope.onClose(context.connection.close);
  }

  /** Stores the offset of the server's clock, and returns the server's time. */
  async function sendHeartbeat() {
    const sentAtMs = clock.now();
    const heartbeat = context.connection.writeHeartbeat(getMetadata().deviceId);
    const serverTimeMs = await context.request(heartbeat);
    const localTimeMs = (sentAtMs + clock.now()) / 2;
    await updateMetadata({ serverClockOffsetMs: Math.round(serverTimeMs - localTimeMs) });
    return serverTimeMs;
  }

  async function catchUp() {
    await openConnection();
    await verifyProfile(context);
    const serverTimeMs = await sendHeartbeat();

    isReachable = true;
    pull = startPull(context, getMetadata().syncCursorMs, serverTimeMs);
    reportProgress();
    await pull.caughtUp;
    await updateMetadata({ syncCursorMs: serverTimeMs });
  }

  // What belongs to a purged record is erased in a later pass, once the cloud has accepted the stub.
  async function purgeInPasses() {
    do {
      if (!push.isIdle()) await scope.guard(new Promise((resolve) => (notifyPushIdle = resolve)));
      // The cursor is the heartbeat's time, which a change of the device's clock cannot move.
    } while (await purgeExpiredData(context, getMetadata().syncCursorMs));
  }

  // Edits go on syncing, and the next session repeats the purge.
  function reportPurgeError(error) {
    purgeError = error;
    reportProgress();
  }

  async function runPhases() {
    await catchUp();
    push = startPush(context);
    mediaQueue = startMediaQueue(context);
    reportProgress();
    await purgeInPasses().catch(reportPurgeError);
  }

  return {
    /** Syncs until the session ends, and resolves with the reason. */
    run() {
      runPhases().catch(scope.close);
      return new Promise(scope.onClose);
    },

    /** Pulls every record and photo file that this device lacks, without pushing, and ends. */
    async downloadEverything() {
      try {
        await catchUp();
        await downloadMissingFiles(context);
      } finally {
        scope.close();
      }
    },

    /** Takes the work index's keys of the entries that a write has changed. */
    enqueueEntries(entryKeys) {
      push?.enqueueEntries(entryKeys);
      mediaQueue?.enqueueEntries(entryKeys);
      reportProgress();
    },

    recordCompletion() {
      context
        .transact((transaction) =>
          transaction.updateMetadata({ lastSyncedAt: transaction.timestamp }),
        )
        .catch(scope.close);
    },

    close: () => scope.close(),
    isReachable: () => isReachable,
    isIdle: () => [pull, push, mediaQueue].every((worker) => worker?.isIdle()),
    getError: () => mediaQueue?.getError() ?? purgeError,
  };
}
