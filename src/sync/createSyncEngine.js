import { AppError } from '../domain/AppError';
import { pickChanges } from '../domain/versions';
import { needsAccountChoice } from './account';
import { createSession } from './createSession';
import { createWorkIndex } from './createWorkIndex';
import { purgeExpiredData } from './purge';
import { SIGNED_OUT_SYNC_STATE, describeSyncState } from './syncState';
import { createTaskScope } from './taskScope';
import { getRetryDelayMs } from './timing';

// Short, so that an edit reaches the other devices within 30 s of the end of an outage.
const MAX_OFFLINE_RETRY_DELAY_MS = 10 * 1000;
const MAX_UNAVAILABLE_RETRY_DELAY_MS = 5 * 60 * 1000;

/**
 * Keeps one session running while sync is on and the device is online. It starts a new one at
 * launch, on foreground, on reconnect and, with backoff, after a failure.
 */
export function createSyncEngine(services, database) {
  const { clock, lifecycle, network } = services;
  const listeners = new Set();
  let state = SIGNED_OUT_SYNC_STATE;
  let engineScope = null;
  // Null until the first screen has its data, and again after the engine stops.
  let workIndex = null;
  // Owns the current session and its retry timer or, while sync is off, the purge.
  let attemptScope = null;
  let session = null;
  let failure = null;
  let failureCount = 0;
  let isOnline = true;
  let disconnectionCount = 0;

  const getMetadata = () => database.getSnapshot().metadata;

  function publishState() {
    if (!workIndex) return;
    if (session?.isReachable()) failure = null;

    const metadata = getMetadata();
    const nextState = describeSyncState({ metadata, workIndex, session, isOnline, failure });
    const changes = pickChanges(state, nextState, Object.keys(nextState));
    if (Object.keys(changes).length === 0) return;

    state = nextState;
    if (changes.status === 'synced') {
      failureCount = 0;
      session.recordCompletion();
    }
    listeners.forEach((listener) => listener(changes));
  }

  function reportFailure(scope, error) {
    if (scope.isClosed()) return;
    session = null;
    failure = error;
    failureCount += 1;
    const maxDelayMs =
      error.code === 'cloud/offline' ? MAX_OFFLINE_RETRY_DELAY_MS : MAX_UNAVAILABLE_RETRY_DELAY_MS;
    scope.startTimer(startAttempt, getRetryDelayMs(failureCount, maxDelayMs));
    publishState();
  }

  function stopAttempt() {
    attemptScope?.close();
    session = null;
  }

  function startAttempt() {
    stopAttempt();
    if (!workIndex || disconnectionCount > 0) return;

    const scope = createTaskScope(clock);
    const handleFailure = (error) => reportFailure(scope, error);
    attemptScope = scope;

    if (getMetadata().signedInUid === null) {
      // With sync on, the session purges instead, once it has the server's clock and changes.
      failure = null;
      const nowMs = clock.now() + getMetadata().serverClockOffsetMs;
      purgeExpiredData({ services, database, scope }, nowMs).catch(handleFailure);
    } else if (isOnline && !needsAccountChoice(getMetadata())) {
      session = createSession({ services, database, workIndex, onProgress: publishState });
      scope.onClose(session.close);
      session.run().then(handleFailure);
    }
    publishState();
  }

  function activateEngine() {
    if (workIndex) return;
    workIndex = createWorkIndex();
    workIndex.indexEntries(database.getSnapshot());
    startAttempt();
  }

  function handleDatabaseChange(changedEntries) {
    const entryKeys = workIndex.indexEntries(changedEntries);
    session?.enqueueEntries(entryKeys);
    publishState();
  }

  function handleNetworkChange(nextIsOnline) {
    if (nextIsOnline === isOnline) return;
    isOnline = nextIsOnline;
    failureCount = 0;
    startAttempt();
  }

  return {
    /** Call it before the database opens. Returns the function that stops the engine. */
    start() {
      const scope = createTaskScope(clock);
      engineScope = scope;
      const stopFunctions = [
        database.subscribe((snapshot, changedEntries) => {
          if (workIndex) handleDatabaseChange(changedEntries);
          // The timer lets the first screen render before the index is built or Firebase loads.
          else scope.startTimer(activateEngine, 0);
        }),
        network.subscribe(handleNetworkChange),
        lifecycle.subscribe((isForeground) => isForeground && startAttempt()),
        () => {
          stopAttempt();
          workIndex = null;
        },
      ];
      stopFunctions.forEach(scope.onClose);
      return () => scope.close();
    },

    /** Calls `listener` with the properties of the sync state that have changed. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Runs `changeAccount` with no session, then starts over from the stored metadata. */
    async runWhileDisconnected(changeAccount) {
      disconnectionCount += 1;
      stopAttempt();
      try {
        await changeAccount();
        failure = null;
        failureCount = 0;
      } finally {
        disconnectionCount -= 1;
        if (workIndex) startAttempt();
        else if (database.getSnapshot() && engineScope?.isClosed() === false) activateEngine();
      }
    },

    /** Stores every record and photo that only the cloud has. Call it while disconnected. */
    async downloadEverything() {
      if (!isOnline) throw new AppError('cloud/offline', 'The device is offline');
      if (needsAccountChoice(getMetadata())) {
        throw new AppError('cloud/signed-out', 'signedInUid differs from syncedUid');
      }
      const download = createSession({ services, database, workIndex, onProgress: publishState });
      const unregisterCleanup = engineScope.onClose(download.close);
      await download.downloadEverything().finally(unregisterCleanup);
    },

    listRejectedItems: () => workIndex?.listRejectedItems() ?? [],
  };
}
