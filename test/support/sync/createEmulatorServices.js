import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import {
  EMULATOR_FIREBASE_CONFIG,
  EMULATOR_PORTS,
  connectEmulators,
} from '../../../dev/connectEmulators';
import { createTestIdentity } from '../../../dev/identity/createTestIdentity';
import { createCloudServices } from '../../../src/services/cloud/createCloudServices';
import { createFakeServices } from '../createFakeServices';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { stopAllApps } from './devices';
import { startLoopbackProxy } from './startLoopbackProxy';

const HOST = '127.0.0.1';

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
  const proxy = await startLoopbackProxy(EMULATOR_PORTS[emulatorName]);
  proxies.push(proxy);
  return proxy;
}

/**
 * The `services` of one device: the real cloud services on the emulators, and a fake device.
 * Devices with the same `subject` sign in to the same account.
 */
export function createEmulatorServices({ subject = randomUUID(), ports } = {}) {
  const files = createFakeFiles();

  const cloudServices = createCloudServices({
    firebaseConfig: EMULATOR_FIREBASE_CONFIG,
    files,
    languageTag: 'en-GB',
    appName: randomUUID(),
    authPersistence: inMemoryPersistence,
    configureClients(clients) {
      firebaseApps.push(clients.app);
      connectEmulators(clients, HOST, { ...EMULATOR_PORTS, ...ports });
    },
  });
  return createFakeServices({ files, identity: createTestIdentity(subject), ...cloudServices });
}
