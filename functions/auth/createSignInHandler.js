import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { parseRequestData } from '../parseRequestData.js';
import { isInvalidTokenError, verifyIdentityToken } from './verifyIdentityToken.js';

const credentialSchema = z.object({
  provider: z.enum(['apple', 'google']),
  idToken: z.string().min(1).max(8192),
  rawNonce: z.string().min(1).max(256),
});

/**
 * Exchanges an Apple or Google ID token for a Firebase custom token.
 *
 * @param options.identityProviders `{ keySet, issuers, audience }` for `apple` and for `google`.
 */
export function createSignInHandler({ identityProviders, auth, firestore, logger }) {
  async function resolveUid(credential) {
    const { provider } = credential;
    try {
      return `${provider}_${await verifyIdentityToken(credential, identityProviders[provider])}`;
    } catch (error) {
      if (isInvalidTokenError(error)) {
        throw new HttpsError('unauthenticated', `idToken is invalid: ${error.message}`);
      }
      // The error object stays out of the log, since jose attaches the token's claims to it.
      logger.error('Key set request failed', { provider, reason: error.message });
      throw new HttpsError('unavailable', `The key set of provider "${provider}" is unavailable.`);
    }
  }

  // Devices upload everything again when createdAt changes, so an existing profile is kept.
  function createProfileIfAbsent(uid) {
    const profileRef = firestore.doc(`users/${uid}`);
    return firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(profileRef)).exists) return;
      transaction.create(profileRef, { role: 'collector', createdAt: new Date().toISOString() });
    });
  }

  return async function handleSignIn(request) {
    const uid = await resolveUid(parseRequestData(credentialSchema, request));
    await createProfileIfAbsent(uid);
    return { customToken: await auth.createCustomToken(uid) };
  };
}
