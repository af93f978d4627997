import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onInit } from 'firebase-functions/v2/core';
import { onCall } from 'firebase-functions/v2/https';

import { createDeleteCloudDataHandler } from './auth/createDeleteCloudDataHandler.js';
import { createSignInHandler } from './auth/createSignInHandler.js';
import { createGeocoderHandlers } from './geocoder/createGeocoderHandlers.js';

const GEOCODER_OPTIONS = { maxInstances: 3, timeoutSeconds: 15 };
const SIGN_IN_OPTIONS = { maxInstances: 10, timeoutSeconds: 30 };
// A collection of 50,000 places is several hundred thousand documents.
const DELETION_OPTIONS = { maxInstances: 10, timeoutSeconds: 1800, memory: '512MiB' };

/**
 * Defines the four callable functions.
 *
 * @param createAdapters Returns `{ geocoder, identityProviders }`. It runs before an instance's
 *   first request, because parameter values are not available while the CLI loads the module.
 */
export function createCallables(createAdapters) {
  let handlers;

  onInit(() => {
    const { geocoder, identityProviders } = createAdapters();
    const app = initializeApp();
    const auth = getAuth(app);
    const firestore = getFirestore(app);

    handlers = {
      ...createGeocoderHandlers({ geocoder, logger }),
      signIn: createSignInHandler({ identityProviders, auth, firestore, logger }),
      deleteCloudData: createDeleteCloudDataHandler({ auth, firestore }),
    };
  });

  return {
    searchAddress: onCall(GEOCODER_OPTIONS, (request) => handlers.searchAddress(request)),
    reverseGeocode: onCall(GEOCODER_OPTIONS, (request) => handlers.reverseGeocode(request)),
    signIn: onCall(SIGN_IN_OPTIONS, (request) => handlers.signIn(request)),
    deleteCloudData: onCall(DELETION_OPTIONS, (request) => handlers.deleteCloudData(request)),
  };
}
