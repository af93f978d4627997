import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';
import { errors, exportJWK, generateKeyPair, importJWK, SignJWT } from 'jose';

const ALGORITHM = 'RS256';
const ISSUER = 'pinfolio-test-identity';
const AUDIENCE = 'pinfolio-development';

let signingKeyPromise;

// The emulator runs each function in processes of its own. Each issuing process keeps a private
// key in memory and publishes the public key in Firestore, where signIn's processes find it.
function getPublicKeyRef(keyId) {
  return getFirestore().doc(`testIdentityKeys/${keyId}`);
}

async function createSigningKey() {
  const { privateKey, publicKey } = await generateKeyPair(ALGORITHM);
  const keyId = randomUUID();
  await getPublicKeyRef(keyId).set(await exportJWK(publicKey));
  return { keyId, privateKey };
}

async function resolvePublicKey({ kid }) {
  const snapshot = await getPublicKeyRef(kid).get();
  if (!snapshot.exists) throw new errors.JWKSNoMatchingKey();
  return importJWK(snapshot.data(), ALGORITHM);
}

/** Takes the role of Apple and of Google for the sign-in handler. */
export const testIdentityProvider = {
  keySet: resolvePublicKey,
  issuers: [ISSUER],
  audience: AUDIENCE,
};

export async function signTestIdToken({ subject, hashedNonce }) {
  signingKeyPromise ??= createSigningKey();
  const { keyId, privateKey } = await signingKeyPromise;

  return new SignJWT({ nonce: hashedNonce })
    .setProtectedHeader({ alg: ALGORITHM, kid: keyId })
    .setIssuer(ISSUER)
    .setAudience(AUDIENCE)
    .setSubject(subject)
    .setIssuedAt()
    .setExpirationTime('10 minutes')
    .sign(privateKey);
}
