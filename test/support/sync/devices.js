import { createApp, startApp } from '../../../src/store/createApp';
import { savePlace } from '../../../src/store/placeActions';
import { TABLE_NAMES, listEntryItems } from '../../../src/storage/entries';
import { toCloudRecord } from '../../../src/sync/documents';
import { waitForState } from '../waitForState';

const stopFunctionByApp = new Map();

afterEach(stopAllApps);

export function stopApp(app) {
  stopFunctionByApp.get(app)();
  stopFunctionByApp.delete(app);
}

export function stopAllApps() {
  [...stopFunctionByApp.keys()].forEach(stopApp);
}

export function waitForStatus(app, expectedStatus) {
  return waitForState(app.syncStore, ({ status }) => status === expectedStatus);
}

/** Runs an app without its interface until the test ends. */
export async function launchApp(services) {
  const app = createApp(services);
  stopFunctionByApp.set(app, startApp(app));
  await waitForState(app.collectionStore, ({ status }) => status === 'ready');
  return app;
}

export function getSyncState(app) {
  return app.syncStore.getState();
}

/** Returns a list that receives the current status and each later one. */
export function recordStatuses(app) {
  const statuses = [getSyncState(app).status];
  app.syncStore.subscribe(({ status }) => status !== statuses.at(-1) && statuses.push(status));
  return statuses;
}

export function getPlaceEntry(app, placeId) {
  return app.database.getSnapshot().placeEntries.get(placeId);
}

export function editPlace(app, placeId, changes) {
  return savePlace(app, { id: placeId, changes });
}

export function readDocumentFile({ services: { files } }, relativePath) {
  return files.readBytes(files.getDocumentUri(relativePath));
}

export function listPhotoFiles({ services: { files } }) {
  return files.listNames(files.getDocumentUri('photos'));
}

/** Maps `entity/id` to the synced fields of each record on the device. */
export function getSyncedRecords(app) {
  const snapshot = app.database.getSnapshot();
  const entries = TABLE_NAMES.flatMap((tableName) => [...snapshot[tableName].values()]);
  return Object.fromEntries(
    entries
      .flatMap((entry) => listEntryItems(entry))
      .map(({ entity, record }) => [`${entity}/${record.id}`, toCloudRecord(entity, record)]),
  );
}

/** Asserts that every device is synced and holds the same records. */
export function expectConvergence(apps) {
  for (const app of apps) {
    expect(getSyncState(app)).toMatchObject({ status: 'synced', pendingCount: 0, error: null });
    expect(getSyncedRecords(app)).toEqual(getSyncedRecords(apps[0]));
  }
}
