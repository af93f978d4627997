import { ENTITIES } from '../storage/entries';
import { RECORDS_PER_TASK, chunkItemsByShard, splitIntoChunks } from './chunks';
import { parseDocumentData } from './documents';
import { mergeRecord } from './mergeRecord';

// A server timestamp is the time of the request, not of the commit, so a write can become visible
// after a later one. Merging a record twice is harmless.
const CURSOR_OVERLAP_MS = 5 * 60 * 1000;
const PROBE_INTERVAL_MS = 3000;

/** Validates and merges `changes`, each `{entity, documents}`. Invalid documents are skipped. */
async function storeChanges({ scope, transact }, changes) {
  const pulledDocuments = changes.flatMap(({ entity, documents }) =>
    documents.map((document) => ({ entity, document })),
  );

  const items = [];
  await scope.forEachChunk(splitIntoChunks(pulledDocuments, RECORDS_PER_TASK), (chunk) => {
    for (const { entity, document } of chunk) {
      const record = parseDocumentData(entity, document.data());
      if (record) items.push({ entity, record });
    }
  });

  await scope.forEachChunk(chunkItemsByShard(items), (chunk) =>
    transact((transaction) => {
      for (const { entity, record } of chunk) mergeRecord(transaction, entity, record);
    }),
  );
}

/** Follows the documents that the server stamped after `cursorMs`. */
export function startPull(session, cursorMs) {
  const { connection, scope, request, onProgress } = session;
  const sinceMs = Math.max(0, cursorMs - CURSOR_OVERLAP_MS);
  const staleEntities = new Set(ENTITIES);
  const queuedChanges = [];
  // Until the catch-up is stored, the listeners' changes only queue up.
  let isStoring = true;
  let isProbing = false;

  // A download reports no progress, and a stale listener no failure. A probe tells slow from gone.
  async function probeWhileStale() {
    if (isProbing) return;
    isProbing = true;
    await scope.sleep(PROBE_INTERVAL_MS);
    while (staleEntities.size > 0) {
      await request(connection.readProfile());
      await scope.sleep(PROBE_INTERVAL_MS);
    }
    isProbing = false;
  }

  async function storeQueuedChanges() {
    isStoring = true;
    while (queuedChanges.length > 0) await storeChanges(session, queuedChanges.splice(0));
    isStoring = false;
    onProgress();
  }

  function handleChange(entity, { documents, isCurrent }) {
    if (isCurrent) {
      staleEntities.delete(entity);
    } else {
      staleEntities.add(entity);
      probeWhileStale().catch(scope.close);
    }
    if (documents.length > 0) queuedChanges.push({ entity, documents });
    if (!isStoring) storeQueuedChanges().catch(scope.close);
    onProgress();
  }

  async function catchUp() {
    // Each query equals that of a listener, so the SDK downloads its documents once for both.
    const changes = await scope.guard(
      Promise.all(
        ENTITIES.map(async (entity) => ({
          entity,
          documents: await connection.fetchChanges(entity, sinceMs),
        })),
      ),
    );
    await storeChanges(session, changes);
    await storeQueuedChanges();
  }

  for (const entity of ENTITIES) {
    const onChange = (change) => handleChange(entity, change);
    scope.onClose(connection.watchChanges(entity, sinceMs, { onChange, onError: scope.close }));
  }
  probeWhileStale().catch(scope.close);

  return {
    /** Resolves once everything that the server had at the start is stored. */
    caughtUp: catchUp(),
    isIdle: () => staleEntities.size === 0 && !isStoring,
  };
}
