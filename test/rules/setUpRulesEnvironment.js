import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

import { TIMESTAMP } from './createRecords';

function createClient(context, uid) {
  const firestore = context.firestore();
  const getRef = (...segments) => doc(firestore, 'users', uid, ...segments);

  return {
    firestore,
    getRef,
    pushRecord: (collectionName, record) =>
      setDoc(getRef(collectionName, record.id), { syncedAt: serverTimestamp(), ...record }),
  };
}

/**
 * Loads firestore.rules into a project of the test file's own. The returned `owner`, `otherUser`
 * and `signedOut` clients all address the owner's documents. The other user has a profile too.
 */
export function setUpRulesEnvironment() {
  const clients = {};
  let environment;

  function createProfile(uid) {
    return environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), 'users', uid), { role: 'collector', createdAt: TIMESTAMP }),
    );
  }

  beforeAll(async () => {
    // The SDK logs every denied write, and these tests provoke them.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: '127.0.0.1',
        port: 8080,
        rules: readFileSync(require.resolve('../../firestore.rules'), 'utf8'),
      },
    });
    await createProfile('owner');
    await createProfile('otherUser');

    clients.owner = createClient(environment.authenticatedContext('owner'), 'owner');
    clients.otherUser = createClient(environment.authenticatedContext('otherUser'), 'owner');
    clients.signedOut = createClient(environment.unauthenticatedContext(), 'owner');
  });

  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });

  function createClientWithoutProfile() {
    const uid = randomUUID();
    return createClient(environment.authenticatedContext(uid), uid);
  }

  return { clients, createClientWithoutProfile };
}
