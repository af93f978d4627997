import { createStore } from 'zustand/vanilla';
import { createDatabase } from '../storage/createDatabase';
import { createCollectionStore, loadCollection } from './collectionStore';
import { createLocationStore, refreshLocation } from './locationStore';

/** Creates the state of one running app. Store actions take the result as their first argument. */
export function createApp(services) {
  const database = createDatabase(services);
  return {
    services,
    database,
    collectionStore: createCollectionStore(database),
    locationStore: createLocationStore(),
    networkStore: createStore(() => ({ isOnline: true })),
  };
}

/** Loads the collection and starts following the device. Returns the function that stops it. */
export function startApp(app) {
  const { lifecycle, network } = app.services;
  loadCollection(app);
  refreshLocation(app);

  const stopFunctions = [
    network.subscribe((isOnline) => app.networkStore.setState({ isOnline })),
    lifecycle.subscribe((isForeground) => isForeground && refreshLocation(app)),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
