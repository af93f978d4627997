import { defineString } from 'firebase-functions/params';
import { createRemoteJWKSet } from 'jose';

import { createCallables } from './createCallables.js';
import { createPhotonClient } from './geocoder/createPhotonClient.js';

const APPLE_KEY_SET_URL = 'https://appleid.apple.com/auth/keys';
const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';

const appleBundleId = defineString('APPLE_BUNDLE_ID', {
  description: 'Bundle identifier of the iOS app',
});
const googleWebClientId = defineString('GOOGLE_WEB_CLIENT_ID', {
  description: 'OAuth web client ID that the Android app signs in with',
});
const photonBaseUrl = defineString('PHOTON_BASE_URL', {
  description: 'Base URL of the Photon server, without /api',
});

export const { searchAddress, reverseGeocode, signIn, deleteCloudData } = createCallables(() => ({
  geocoder: createPhotonClient({ baseUrl: photonBaseUrl.value() }),
  identityProviders: {
    apple: {
      keySet: createRemoteJWKSet(new URL(APPLE_KEY_SET_URL)),
      issuers: ['https://appleid.apple.com'],
      audience: appleBundleId.value(),
    },
    google: {
      keySet: createRemoteJWKSet(new URL(GOOGLE_KEY_SET_URL)),
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      audience: googleWebClientId.value(),
    },
  },
}));
