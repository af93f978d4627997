import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { emulators } from '../firebase.emulators.json';

export const EMULATOR_FIREBASE_CONFIG = {
  projectId: 'demo-pinfolio',
  apiKey: 'demo-key',
  appId: 'demo-app',
};

export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};

/** The `configureClients` of `createCloudServices` for the emulators at `host`. */
export function connectEmulators(clients, host, ports = EMULATOR_PORTS) {
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectLiteFirestoreEmulator(clients.liteFirestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
}
