import {
  Timestamp,
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  onSnapshot,
  query,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { AppError } from '../../domain/AppError';
import { throwCloudError, toCloudError } from './cloudErrors';

const PAGE_SIZE = 300;

// The collection of each entity is named by its plural: themes, fieldDefs, places and so on.
const getCollectionPath = (uid, entity) => `users/${uid}/${entity}s`;

const toDocumentData = (record) => ({ ...record, syncedAt: serverTimestamp() });

// Releases the snapshot, which is several times the size of its data.
function toDecodedDocument(snapshot) {
  const data = snapshot.data();
  return { data: () => data };
}

// A snapshot also reflects this client's unacknowledged writes, which say nothing of the server.
function selectServerDocuments(documents) {
  return documents.filter(({ metadata }) => !metadata.hasPendingWrites);
}

// A snapshot from the cache can hold documents that the server no longer has, so its changes are
// held back until the server has confirmed the result.
function createSnapshotHandler(onChange) {
  const changedDocumentById = new Map();

  return function handleSnapshot(snapshot) {
    for (const change of snapshot.docChanges({ includeMetadataChanges: true })) {
      // A pending write also leaves the query, until it is stamped. Absence is never deletion.
      if (change.type === 'removed') changedDocumentById.delete(change.doc.id);
      else changedDocumentById.set(change.doc.id, change.doc);
    }

    const isCurrent = !snapshot.metadata.fromCache;
    const documents = isCurrent ? selectServerDocuments([...changedDocumentById.values()]) : [];
    if (isCurrent) changedDocumentById.clear();
    onChange({ documents, isCurrent });
  };
}

/**
 * Opens the transport of one sync session to the documents of `uid`. Methods reject with an
 * `AppError`, but a write never settles while the server is unreachable. Pulled documents are
 * decoded on demand, by their `data()`, so that the caller can spread that work over several tasks.
 */
export async function openFirestoreConnection({ firestore, liteFirestore }, uid) {
  // Following the previous connection's disableNetwork, this skips the SDK's own backoff.
  await enableNetwork(firestore);

  let isClosed = false;

  const getRecordRef = (entity, id) => doc(firestore, getCollectionPath(uid, entity), id);

  function createChangesQuery(entity, sinceMs) {
    const recordsRef = collection(firestore, getCollectionPath(uid, entity));
    return query(recordsRef, where('syncedAt', '>', Timestamp.fromMillis(sinceMs)));
  }

  // Lite requests bypass the SDK's cache and do not queue behind its streams.
  async function readDocument(path) {
    const snapshot = await lite.getDoc(lite.doc(liteFirestore, path)).catch(throwCloudError);
    return snapshot.data() ?? null;
  }

  return {
    readProfile: () => readDocument(`users/${uid}`),
    readRecord: (entity, id) => readDocument(`${getCollectionPath(uid, entity)}/${id}`),

    /** Resolves with the server's time of the write, in milliseconds. */
    async writeHeartbeat(deviceId) {
      const path = `users/${uid}/heartbeats/${deviceId}`;
      await lite
        .setDoc(lite.doc(liteFirestore, path), { syncedAt: lite.serverTimestamp() })
        .catch(throwCloudError);
      return Math.floor((await readDocument(path)).syncedAt.toMillis());
    },

    async fetchChanges(entity, sinceMs) {
      const changesQuery = createChangesQuery(entity, sinceMs);
      const snapshot = await getDocsFromServer(changesQuery).catch(throwCloudError);
      return selectServerDocuments(snapshot.docs);
    },

    /**
     * Fetches the documents stamped after `sinceMs` and up to `untilMs`, in pages. The full SDK
     * would process a large result in one task, and keep it in memory while it is listened to.
     */
    async fetchBacklog(entity, sinceMs, untilMs) {
      const firstPageQuery = lite.query(
        lite.collection(liteFirestore, getCollectionPath(uid, entity)),
        lite.where('syncedAt', '>', lite.Timestamp.fromMillis(sinceMs)),
        lite.where('syncedAt', '<=', lite.Timestamp.fromMillis(untilMs)),
        lite.orderBy('syncedAt'),
        lite.limit(PAGE_SIZE),
      );
      const documents = [];
      let pageQuery = firstPageQuery;
      while (!isClosed) {
        const { docs } = await lite.getDocs(pageQuery).catch(throwCloudError);
        documents.push(...docs.map(toDecodedDocument));
        if (docs.length < PAGE_SIZE) return documents;
        pageQuery = lite.query(firstPageQuery, lite.startAfter(docs.at(-1)));
      }
      throw new AppError('cloud/offline', `The connection closed while fetching ${entity}`);
    },

    /** Calls `onChange({documents, isCurrent})` until the returned function is called. */
    watchChanges(entity, sinceMs, { onChange, onError }) {
      return onSnapshot(
        createChangesQuery(entity, sinceMs),
        { includeMetadataChanges: true },
        createSnapshotHandler(onChange),
        (error) => onError(toCloudError(error)),
      );
    },

    writeRecord({ entity, record }) {
      return setDoc(getRecordRef(entity, record.id), toDocumentData(record)).catch(throwCloudError);
    },

    /** Writes all of `items`, each `{entity, record}`, or none. */
    writeRecords(items) {
      const batch = writeBatch(firestore);
      for (const { entity, record } of items) {
        batch.set(getRecordRef(entity, record.id), toDocumentData(record));
      }
      return batch.commit().catch(throwCloudError);
    },

    close() {
      isClosed = true;
      return disableNetwork(firestore);
    },
  };
}
