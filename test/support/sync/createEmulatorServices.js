import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createTestIdentity } from '../../../dev/identity/createTestIdentity';
import { createCloudServices } from '../../../src/services/cloud/createCloudServices';
import { createFakeServices } from '../createFakeServices';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { stopAllApps } from './devices';
import { startLoopbackProxy } from './startLoopbackProxy';

const HOST = '127.0.0.1';
const PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

const firebaseApps = [];
const proxies = [];

// The SDK logs each denied write and each lost connection, which these tests provoke.
setLogLevel('silent');
lite.setLogLevel('silent');

// Not afterEach, which would run before Testing Library has unmounted the app.
afterAll(async () => {
  stopAllApps();
  await Promise.all(firebaseApps.map(deleteApp));
  await Promise.all(proxies.map((proxy) => proxy.close()));
});

/** Starts a proxy in front of an emulator, 'firestore' or 'functions'. Pass its port on. */
export async function startEmulatorProxy(emulatorName) {
  const proxy = await startLoopbackProxy(PORTS[emulatorName]);
  proxies.push(proxy);
  return proxy;
}

/**
 * The `services` of one device: the real cloud services on the emulators, and a fake device.
 * Devices with the same `subject` sign in to the same account.
 */
export function createEmulatorServices({ subject = randomUUID(), ports } = {}) {
  const { auth, firestore, functions } = { ...PORTS, ...ports };
  const files = createFakeFiles();

  const cloudServices = createCloudServices({
    firebaseConfig: { projectId: 'demo-pinfolio', apiKey: 'demo' },
    files,
    languageTag: 'en-GB',
    appName: randomUUID(),
    authPersistence: inMemoryPersistence,
    configureClients(clients) {
      firebaseApps.push(clients.app);
      connectAuthEmulator(clients.auth, `http://${HOST}:${auth}`, { disableWarnings: true });
      connectFirestoreEmulator(clients.firestore, HOST, firestore);
      lite.connectFirestoreEmulator(clients.liteFirestore, HOST, firestore);
      connectFunctionsEmulator(clients.functions, HOST, functions);
    },
  });
  return createFakeServices({ files, identity: createTestIdentity(subject), ...cloudServices });
}
