import { createHash, randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { createTestIdentity } from '../../dev/identity/createTestIdentity';

const HOST = '127.0.0.1';
const apps = [];

// The SDK logs every denied request, and these tests provoke them.
beforeAll(() => setLogLevel('silent'));
afterEach(() => Promise.all(apps.splice(0).map(deleteApp)));

function createClient() {
  const app = initializeApp({ projectId: 'demo-pinfolio', apiKey: 'demo' }, randomUUID());
  apps.push(app);
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${HOST}:9099`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, 8080);
  connectFunctionsEmulator(functions, HOST, 5001);

  const callFunction = async (name, data) => (await httpsCallable(functions, name)(data)).data;
  return { auth, firestore, callFunction };
}

async function createSignedInClient(subject = randomUUID()) {
  const { auth, firestore, callFunction } = createClient();
  const rawNonce = randomUUID();
  const hashedNonce = createHash('sha256').update(rawNonce).digest('hex');
  const credential = await createTestIdentity(subject).requestIdToken({ hashedNonce });
  const { customToken } = await callFunction('signIn', { ...credential, rawNonce });
  const { user } = await signInWithCustomToken(auth, customToken);

  const profileRef = doc(firestore, 'users', user.uid);
  const heartbeatRef = doc(profileRef, 'heartbeats', 'phone');
  return {
    user,
    callFunction,
    readProfile: async () => (await getDoc(profileRef)).data(),
    writeHeartbeat: () => setDoc(heartbeatRef, { syncedAt: serverTimestamp() }),
    hasHeartbeat: async () => (await getDoc(heartbeatRef)).exists(),
  };
}

describe('signIn', () => {
  test('creates a profile with only a role and a creation time', async () => {
    const client = await createSignedInClient();
    expect(await client.readProfile()).toEqual({
      role: 'collector',
      createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
    });
  });

  test('keeps the profile when a second device signs in', async () => {
    const subject = randomUUID();
    const profile = await (await createSignedInClient(subject)).readProfile();
    const tablet = await createSignedInClient(subject);
    expect(await tablet.readProfile()).toEqual(profile);
  });

  test('gives two devices that sign in at once the same user', async () => {
    const subject = randomUUID();
    const [phone, tablet] = await Promise.all([
      createSignedInClient(subject),
      createSignedInClient(subject),
    ]);
    expect(tablet.user.uid).toBe(phone.user.uid);
  });

  test('verifies the nonce of a test identity too', async () => {
    const credential = await createTestIdentity('a').requestIdToken({ hashedNonce: 'other' });
    await expect(
      createClient().callFunction('signIn', { ...credential, rawNonce: 'nonce' }),
    ).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});

describe('deleteCloudData', () => {
  async function createDeletedClient(subject) {
    const client = await createSignedInClient(subject);
    const profile = await client.readProfile();
    await client.writeHeartbeat();
    await client.callFunction('deleteCloudData');
    return { ...client, deletedProfile: profile };
  }

  test('rejects a signed-out caller', async () => {
    await expect(createClient().callFunction('deleteCloudData')).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  test('erases the documents below the profile', async () => {
    const subject = randomUUID();
    await createDeletedClient(subject);
    const client = await createSignedInClient(subject);
    expect(await client.hasHeartbeat()).toBe(false);
  });

  test('deletes the Auth user', async () => {
    const { user } = await createDeletedClient();
    await expect(user.reload()).rejects.toMatchObject({ code: 'auth/user-token-expired' });
  });

  test('stops a device whose ID token is still valid from writing', async () => {
    const client = await createDeletedClient();
    await expect(client.writeHeartbeat()).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('leads to a later createdAt at the next sign-in', async () => {
    const subject = randomUUID();
    const { deletedProfile } = await createDeletedClient(subject);
    const profile = await (await createSignedInClient(subject)).readProfile();
    expect(Date.parse(profile.createdAt)).toBeGreaterThan(Date.parse(deletedProfile.createdAt));
  });

  test('can be repeated', async () => {
    const client = await createDeletedClient();
    expect(await client.callFunction('deleteCloudData')).toEqual({});
  });

  test("keeps another user's documents", async () => {
    const otherClient = await createSignedInClient();
    await otherClient.writeHeartbeat();
    await createDeletedClient();
    expect(await otherClient.hasHeartbeat()).toBe(true);
  });
});

describe('geocoder', () => {
  test('finds a town for a signed-out caller', async () => {
    const data = { query: 'lodz', near: null, languageTag: 'en-GB' };
    const { results } = await createClient().callFunction('searchAddress', data);
    expect(results[0]).toMatchObject({ name: 'Łódź', address: 'Łódź, Poland' });
  });

  test('looks up a position for a signed-out caller', async () => {
    const data = { latitude: 51.77, longitude: 19.474, languageTag: 'en-GB' };
    expect(await createClient().callFunction('reverseGeocode', data)).toEqual({
      address: 'Łódź, Poland',
    });
  });
});
