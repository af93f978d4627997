import { createCloudServices } from '../src/services/cloud/createCloudServices';
import { EMULATOR_FIREBASE_CONFIG, connectEmulators } from './connectEmulators';
import { FILE_MEDIA_STORE_OPTIONS, devSettingsStore } from './devSettingsStore';
import { createTestIdentity } from './identity/createTestIdentity';
import { createFileMediaStore } from './media/createFileMediaStore';

function createSelectedIdentity(host) {
  const getIdentity = () =>
    createTestIdentity(devSettingsStore.getState().identitySubject, { host });
  return { ...getIdentity(), requestIdToken: (options) => getIdentity().requestIdToken(options) };
}

function createSelectedMediaStore({ files, clock }, firestoreMediaStore) {
  function getMediaStore() {
    const options = FILE_MEDIA_STORE_OPTIONS[devSettingsStore.getState().mediaStoreName];
    return options ? createFileMediaStore({ files, clock, ...options }) : firestoreMediaStore;
  }
  return {
    put: (id, bytes) => getMediaStore().put(id, bytes),
    get: (ref) => getMediaStore().get(ref),
    remove: (ref) => getMediaStore().remove(ref),
  };
}

/**
 * Completes `deviceServices` with the cloud services of the emulators at `host`, and with the test
 * identity and the `MediaStore` that the developer menu selects.
 */
export function createDevServices(deviceServices, { host, authPersistence }) {
  const cloudServices = createCloudServices({
    firebaseConfig: EMULATOR_FIREBASE_CONFIG,
    files: deviceServices.files,
    languageTag: deviceServices.locale.languageTag,
    authPersistence,
    configureClients: (clients) => connectEmulators(clients, host),
  });

  return {
    ...deviceServices,
    ...cloudServices,
    identity: createSelectedIdentity(host),
    mediaStore: createSelectedMediaStore(deviceServices, cloudServices.mediaStore),
  };
}
