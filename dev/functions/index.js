import { onCall } from 'firebase-functions/v2/https';

import { createCallables } from '../../functions/createCallables.js';
import { createLocalGeocoder } from './createLocalGeocoder.js';
import { loadGazetteer } from './loadGazetteer.js';
import { signTestIdToken, testIdentityProvider } from './testIdentityProvider.js';

export const { searchAddress, reverseGeocode, signIn, deleteCloudData } = createCallables(() => ({
  geocoder: createLocalGeocoder(loadGazetteer),
  identityProviders: { apple: testIdentityProvider, google: testIdentityProvider },
}));

export const issueTestIdToken = onCall(async ({ data }) => ({
  idToken: await signTestIdToken(data),
}));
