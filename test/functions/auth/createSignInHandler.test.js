import { createHash } from 'node:crypto';

import { createRemoteJWKSet, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';

import { createSignInHandler } from '../../../functions/auth/createSignInHandler';
import { createFakeLogger } from '../createFakeLogger';
import { setUpLoopbackServer } from '../setUpLoopbackServer';

const RAW_NONCE = 'raw-nonce';
const SUBJECT = '001234.abcdef';

const keySetServer = setUpLoopbackServer();
let providerKeys;

beforeAll(async () => {
  providerKeys = await generateKeyPair('RS256');
});

const computeSha256 = (text) => createHash('sha256').update(text).digest('hex');
const getEpochSeconds = (offsetMinutes) => Math.floor(Date.now() / 1000) + offsetMinutes * 60;

function createClaims(overrides) {
  return {
    iss: 'apple-issuer',
    aud: 'apple-audience',
    sub: SUBJECT,
    nonce: computeSha256(RAW_NONCE),
    iat: getEpochSeconds(0),
    exp: getEpochSeconds(10),
    ...overrides,
  };
}

function signToken(overrides, { key = providerKeys.privateKey, ...header } = {}) {
  return new SignJWT(createClaims(overrides))
    .setProtectedHeader({ alg: 'RS256', kid: 'current', ...header })
    .sign(key);
}

function createHandler({ appleAudience = 'apple-audience' } = {}) {
  const keySet = createRemoteJWKSet(new URL(keySetServer.baseUrl));
  const firestore = { doc: jest.fn(), runTransaction: jest.fn() };
  const logger = createFakeLogger();
  const handleSignIn = createSignInHandler({
    identityProviders: {
      apple: { keySet, issuers: ['apple-issuer'], audience: appleAudience },
      google: { keySet, issuers: ['google-issuer'], audience: 'google-audience' },
    },
    auth: { createCustomToken: async (uid) => `token for ${uid}` },
    firestore,
    logger,
  });

  const signIn = (idToken, overrides) =>
    handleSignIn({ data: { provider: 'apple', idToken, rawNonce: RAW_NONCE, ...overrides } });
  return { signIn, firestore, logger };
}

async function expectInvalidToken(idToken, { data, ...options } = {}) {
  const { signIn, firestore } = createHandler(options);
  await expect(signIn(idToken, data)).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(firestore.runTransaction).not.toHaveBeenCalled();
}

describe('with the key set available', () => {
  beforeEach(async () => {
    const publicKey = await exportJWK(providerKeys.publicKey);
    keySetServer.respondWith({ keys: [{ ...publicKey, kid: 'current', alg: 'RS256' }] });
  });

  test.each(['apple', 'google'])('derives the uid from %s and the subject', async (provider) => {
    const idToken = await signToken({ iss: `${provider}-issuer`, aud: `${provider}-audience` });
    expect(await createHandler().signIn(idToken, { provider })).toEqual({
      customToken: `token for ${provider}_${computeSha256(SUBJECT)}`,
    });
  });

  test.each([
    ['has expired', { iat: getEpochSeconds(-5), exp: getEpochSeconds(-2) }],
    ['is unexpired but too old', { iat: getEpochSeconds(-15) }],
    ['has no expiry', { exp: undefined }],
    ['has the wrong audience', { aud: 'another-app' }],
    ['has the wrong issuer', { iss: 'another-issuer' }],
    ['has the wrong nonce', { nonce: computeSha256('another-nonce') }],
    ['has no nonce', { nonce: undefined }],
    ['has no subject', { sub: undefined }],
  ])('rejects a token that %s', async (_, claims) => {
    await expectInvalidToken(await signToken(claims));
  });

  test.each(['current', 'unknown'])('rejects a forged token with the %s key id', async (kid) => {
    const { privateKey } = await generateKeyPair('RS256');
    await expectInvalidToken(await signToken({}, { key: privateKey, kid }));
  });

  test('rejects an unsigned token', async () => {
    await expectInvalidToken(new UnsecuredJWT(createClaims()).encode());
  });

  test('rejects a token with a symmetric signature', async () => {
    await expectInvalidToken(await signToken({}, { alg: 'HS256', key: Buffer.alloc(32) }));
  });

  test('rejects text that is not a token', async () => {
    await expectInvalidToken('not a token');
  });

  test('rejects the hashed nonce in place of the raw nonce', async () => {
    await expectInvalidToken(await signToken(), { data: { rawNonce: computeSha256(RAW_NONCE) } });
  });

  test("rejects one provider's token under the other's name", async () => {
    await expectInvalidToken(await signToken(), { data: { provider: 'google' } });
  });

  test('rejects every token while the audience is not configured', async () => {
    await expectInvalidToken(await signToken(), { appleAudience: '' });
  });
});

test.each([{ provider: 'test' }, { idToken: '' }, { rawNonce: undefined }])(
  'rejects the input %p',
  async (data) => {
    await expect(createHandler().signIn('token', data)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  },
);

test('reports a failing key set as unavailable, not as an invalid token', async () => {
  keySetServer.respondWith('', 503);
  const { signIn, logger } = createHandler();

  await expect(signIn(await signToken())).rejects.toMatchObject({ code: 'unavailable' });

  expect(logger.getOutput()).toContain('Key set request failed');
});
