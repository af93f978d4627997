import { AppError } from '../../../src/domain/AppError';
import { createFakeCloudServer } from './createFakeCloudServer';

const createPendingPromise = () => new Promise(() => {});
const toDocuments = (records) => records.map((record) => ({ data: () => record }));

/**
 * `{cloud, mediaStore}` of one device, on an in-memory `server`. The device starts signed out;
 * sign in with `createFakeIdentity`. Hand the same instance to a second app to simulate a restart.
 * `awaitLatency` delays each message in either direction. It uses no Jest globals, so the
 * benchmarks can use it too.
 */
export function createFakeCloudServices({
  files,
  server = createFakeCloudServer(),
  awaitLatency = async () => {},
}) {
  const watchers = new Set();
  const counts = { documentReads: 0, writeRequests: 0, connections: 0 };
  let signedInUid = null;
  let isReachable = true;
  let losesAcknowledgements = false;

  async function sendRequest(handleRequest) {
    await awaitLatency();
    if (!isReachable) throw new AppError('cloud/offline', 'The fake cloud is unreachable');
    const response = await handleRequest();
    await awaitLatency();
    return response;
  }

  function countReads(records) {
    counts.documentReads += records.length;
    return records;
  }

  // As in the Firestore SDK, a write that gets no response never settles.
  async function writeRecords(uid, items) {
    await awaitLatency();
    if (!isReachable) return createPendingPromise();
    counts.writeRequests += 1;
    server.writeRecords(uid, items);
    await awaitLatency();
    return losesAcknowledgements ? createPendingPromise() : undefined;
  }

  function watchChanges(uid, entity, sinceMs, { onChange, onError }) {
    async function deliverRecords(listRecords) {
      await awaitLatency();
      if (!watchers.has(deliverAll)) return;
      try {
        const isCurrent = isReachable && !losesAcknowledgements;
        onChange({ documents: isCurrent ? toDocuments(countReads(listRecords())) : [], isCurrent });
      } catch (error) {
        onError(error);
      }
    }
    const deliverAll = () => deliverRecords(() => server.listRecords(uid, entity, sinceMs));
    const removeWatcher = server.addWatcher({
      uid,
      entity,
      onRecords: (records) => deliverRecords(() => records),
    });

    watchers.add(deliverAll);
    deliverAll();
    return () => {
      watchers.delete(deliverAll);
      removeWatcher();
    };
  }

  function createConnection(uid) {
    const readDocument = (findData) => sendRequest(() => countReads([findData() ?? null])[0]);
    const fetchDocuments = (entity, ...rangeMs) =>
      sendRequest(() => toDocuments(countReads(server.listRecords(uid, entity, ...rangeMs))));
    counts.connections += 1;
    return {
      readProfile: () => readDocument(() => server.getProfile(uid)),
      readRecord: (entity, id) => readDocument(() => server.findRecord(uid, entity, id)),
      writeHeartbeat: () => readDocument(server.now),
      fetchBacklog: fetchDocuments,
      fetchChanges: fetchDocuments,
      watchChanges: (...parameters) => watchChanges(uid, ...parameters),
      writeRecord: (item) => writeRecords(uid, [item]),
      writeRecords: (items) => writeRecords(uid, items),
      close: async () => {},
    };
  }

  const cloud = {
    server,
    counts,
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
      watchers.forEach((deliverAll) => deliverAll());
    },
    /** While set, writes reach the server, but neither responses nor snapshots come back. */
    setAcknowledgementLoss(shouldLose) {
      losesAcknowledgements = shouldLose;
      watchers.forEach((deliverAll) => deliverAll());
    },

    isConfigured: true,
    restoreSession: async () => signedInUid,
    signIn: ({ idToken }) =>
      sendRequest(() => {
        server.createAccountIfAbsent(idToken);
        signedInUid = idToken;
        return signedInUid;
      }),
    async signOut() {
      signedInUid = null;
    },
    deleteCloudData: () => sendRequest(() => server.deleteAccount(signedInUid)),
    openConnection: async (uid) => createConnection(uid),
  };

  const mediaStore = {
    put: (id, bytes) =>
      sendRequest(() => {
        server.getMedia(signedInUid).set(id, bytes);
        return id;
      }),
    get: (ref) =>
      sendRequest(async () => {
        const bytes = server.getMedia(signedInUid).get(ref);
        if (!bytes) throw new AppError('media/not-found', `No bytes are stored for ref ${ref}`);
        const uri = files.getCacheUri(`media/${ref}`);
        await files.writeBytes(uri, bytes);
        return uri;
      }),
    remove: (ref) => sendRequest(() => server.getMedia(signedInUid).delete(ref)),
  };

  return { cloud, mediaStore };
}
