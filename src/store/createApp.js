import { createStore } from 'zustand/vanilla';
import { createDatabase } from '../storage/createDatabase';
import { createSyncEngine } from '../sync/createSyncEngine';
import { createCollectionStore, loadCollection } from './collectionStore';
import { createLocationStore, refreshLocation } from './locationStore';
import { createSyncStore } from './syncStore';

/** Creates the state of one running app. Store actions take the result as their first argument. */
export function createApp(services) {
  const database = createDatabase(services);
  const syncEngine = createSyncEngine(services, database);
  return {
    services,
    database,
    syncEngine,
    syncStore: createSyncStore(syncEngine),
    collectionStore: createCollectionStore(database),
    locationStore: createLocationStore(),
    networkStore: createStore(() => ({ isOnline: true })),
  };
}

/** Loads the collection, follows the device and syncs. Returns the function that stops it. */
export function startApp(app) {
  const { lifecycle, network } = app.services;
  loadCollection(app);
  refreshLocation(app);

  const stopFunctions = [
    app.syncEngine.start(),
    network.subscribe((isOnline) => app.networkStore.setState({ isOnline })),
    lifecycle.subscribe((isForeground) => isForeground && refreshLocation(app)),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
