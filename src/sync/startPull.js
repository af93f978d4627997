import { ENTITIES } from '../storage/entries';
import { createShardGroups } from './chunks';
import { parseDocumentData } from './documents';
import { mergeRecord } from './mergeRecord';
import { createTaskScope, createTimeoutError } from './taskScope';
import { RESPONSE_TIMEOUT_MS } from './timing';

// A server timestamp is the time of the request, not of the commit, so a write can become visible
// after a later one. Merging a record twice is harmless.
const CURSOR_OVERLAP_MS = 5 * 60 * 1000;
const PROBE_INTERVAL_MS = 3000;

/** Validates and merges `changes`, each `{entity, documents}`. Invalid documents are skipped. */
async function storeChanges(changes, scope, transact) {
  const scheduler = scope.createScheduler();
  const shardGroups = createShardGroups();
  // A catch-up receives each document twice, from its query and from its listener.
  const seenVersions = new Set();

  for (const { entity, documents } of changes) {
    await scheduler.forEach(documents, (document) => {
      const data = document.data();
      const version = `${entity}/${data.id}/${data.updatedAt}/${data.changeTag}/${data.purged}`;
      if (seenVersions.has(version)) return;
      seenVersions.add(version);

      const record = parseDocumentData(entity, data);
      if (record) shardGroups.add({ entity, record });
    });
  }

  await scheduler.forEachAsync(shardGroups.listChunks(), (chunk) =>
    transact((transaction, { forEach }) =>
      forEach(chunk, ({ entity, record }) => mergeRecord(transaction, entity, record)),
    ),
  );
}

/**
 * Follows the documents that the server stamped after `cursorMs`. A failure ends the session.
 * The listeners start at `serverTimeMs`; the backlog up to there, which can be large, is fetched.
 */
export function startPull(session, cursorMs, serverTimeMs = cursorMs) {
  const { connection, request, transact, onProgress } = session;
  const backlogSinceMs = Math.max(0, cursorMs - CURSOR_OVERLAP_MS);
  const sinceMs = Math.max(backlogSinceMs, serverTimeMs - CURSOR_OVERLAP_MS);
  const scope = createTaskScope(session.services.clock);
  scope.onClose(session.scope.onClose(scope.close));

  const staleEntities = new Set(ENTITIES);
  const queuedChanges = [];
  // Until the catch-up has arrived, the listeners' changes only queue up.
  let hasCatchUp = false;
  let isStoring = false;
  let cancelStaleTimer = null;

  function failSession(error) {
    if (!scope.isClosed()) session.scope.close(error);
  }

  // A download reports no progress, and a stale listener no failure. A probe request
  // distinguishes a slow connection from a lost one.
  function startStaleTimer(staleDurationMs = PROBE_INTERVAL_MS) {
    async function probeConnection() {
      if (hasCatchUp && staleDurationMs > RESPONSE_TIMEOUT_MS) {
        throw createTimeoutError(RESPONSE_TIMEOUT_MS);
      }
      await request(connection.readProfile());
      if (cancelStaleTimer === cancelTimer) startStaleTimer(staleDurationMs + PROBE_INTERVAL_MS);
    }
    const cancelTimer = scope.startTimer(
      () => probeConnection().catch(failSession),
      PROBE_INTERVAL_MS,
    );
    cancelStaleTimer = cancelTimer;
  }

  function setCurrent(entity, isCurrent) {
    if (isCurrent) staleEntities.delete(entity);
    else staleEntities.add(entity);
    updateStaleTimer();
  }

  function updateStaleTimer() {
    if (hasCatchUp && staleEntities.size === 0) {
      cancelStaleTimer?.();
      cancelStaleTimer = null;
    } else if (!cancelStaleTimer) {
      startStaleTimer();
    }
  }

  async function storeQueuedChanges() {
    isStoring = true;
    while (queuedChanges.length > 0) await storeChanges(queuedChanges.splice(0), scope, transact);
    isStoring = false;
    onProgress();
  }

  function handleChange(entity, { documents, isCurrent }) {
    setCurrent(entity, isCurrent);
    if (documents.length > 0) queuedChanges.push({ entity, documents });
    if (hasCatchUp && !isStoring) storeQueuedChanges().catch(failSession);
  }

  async function fetchChanges(entity) {
    const [backlog, recentDocuments] = await Promise.all([
      sinceMs > backlogSinceMs ? connection.fetchBacklog(entity, backlogSinceMs, sinceMs) : [],
      // This query equals that of the listener, so the SDK downloads its documents once for both.
      connection.fetchChanges(entity, sinceMs),
    ]);
    return { entity, documents: backlog.concat(recentDocuments) };
  }

  async function catchUp() {
    queuedChanges.unshift(...(await scope.guard(Promise.all(ENTITIES.map(fetchChanges)))));
    hasCatchUp = true;
    updateStaleTimer();
    await storeQueuedChanges();
  }

  for (const entity of ENTITIES) {
    const onChange = (change) => handleChange(entity, change);
    scope.onClose(connection.watchChanges(entity, sinceMs, { onChange, onError: failSession }));
  }
  startStaleTimer();
  const caughtUp = catchUp();
  caughtUp.catch(failSession);

  return {
    /** Resolves once everything that the server had at the start is stored. */
    caughtUp,
    isIdle: () => hasCatchUp && !isStoring && staleEntities.size === 0,
    stop: () => scope.close(),
  };
}
