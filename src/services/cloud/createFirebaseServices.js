import { initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';

import { createFirestoreMediaStore } from './createFirestoreMediaStore';
import { openFirestoreConnection } from './openFirestoreConnection';

const GEOCODER_TIMEOUT_MS = 15 * 1000;
const SIGN_IN_TIMEOUT_MS = 30 * 1000;
const DELETION_TIMEOUT_MS = 30 * 60 * 1000;

async function loadAsyncStoragePersistence() {
  const { default: AsyncStorage } = await import('@react-native-async-storage/async-storage');
  return getReactNativePersistence(AsyncStorage);
}

async function callFunction({ functions }, name, parameters, timeout) {
  const { data } = await httpsCallable(functions, name, { timeout })(parameters);
  return data;
}

function createGeocoder(clients, languageTag) {
  const callGeocoder = (name, parameters) =>
    callFunction(clients, name, { ...parameters, languageTag }, GEOCODER_TIMEOUT_MS);

  return {
    async searchAddress(query, { near = null } = {}) {
      return (await callGeocoder('searchAddress', { query, near })).results;
    },
    async reverseGeocode({ latitude, longitude }) {
      return (await callGeocoder('reverseGeocode', { latitude, longitude })).address;
    },
  };
}

function createCloud(clients) {
  const { auth } = clients;

  return {
    /** Resolves with the uid that signed in earlier, or null. */
    async restoreSession() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },

    /** Exchanges `{provider, idToken, rawNonce}` for a session, and resolves with its uid. */
    async signIn(credential) {
      const { customToken } = await callFunction(clients, 'signIn', credential, SIGN_IN_TIMEOUT_MS);
      return (await signInWithCustomToken(auth, customToken)).user.uid;
    },

    signOut: () => signOut(auth),
    deleteCloudData: () => callFunction(clients, 'deleteCloudData', {}, DELETION_TIMEOUT_MS),
    openConnection: (uid) => openFirestoreConnection(clients, uid),
  };
}

/** Initializes the Firebase clients. `createCloudServices` describes the options. */
export async function createFirebaseServices(options) {
  const persistence = options.authPersistence ?? (await loadAsyncStoragePersistence());
  const app = initializeApp(options.firebaseConfig, options.appName);
  const clients = {
    app,
    auth: initializeAuth(app, { persistence }),
    // The local database has every record, so the SDK need not retain what no listener holds.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app),
  };
  await options.configureClients?.(clients);

  return {
    cloud: createCloud(clients),
    mediaStore: createFirestoreMediaStore(clients, options.files),
    geocoder: createGeocoder(clients, options.languageTag),
  };
}
