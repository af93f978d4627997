import { readFileSync } from 'node:fs';
import path from 'node:path';

import { quote } from 'shell-quote';

import { REPOSITORY_ROOT, runCommand } from './repository.mjs';

const PROJECT_ID = 'demo-pinfolio';
const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const HUB_ADDRESS = '127.0.0.1:4400';

// The emulators need no credentials, so Google's libraries must not look for a metadata server.
export const EMULATOR_ENVIRONMENT = { METADATA_SERVER_DETECTION: 'none' };

export const EMULATOR_CONFIG_FILE = 'firebase.emulators.json';
export const emulatorConfig = JSON.parse(
  readFileSync(path.join(REPOSITORY_ROOT, EMULATOR_CONFIG_FILE), 'utf8'),
);

export const EMULATOR_PORTS = Object.fromEntries(
  EMULATOR_NAMES.map((name) => [name, emulatorConfig.emulators[name].port]),
);

export function getEmulatorArguments(configFile = EMULATOR_CONFIG_FILE) {
  return ['--only', EMULATOR_NAMES.join(','), '--project', PROJECT_ID, '--config', configFile];
}

async function isHubRunning() {
  try {
    return (await fetch(`http://${HUB_ADDRESS}/emulators`)).ok;
  } catch {
    return false;
  }
}

/**
 * Resolves when the emulators are available. If they are not running, it runs the current script
 * again under `firebase emulators:exec` and exits with its exit code, so call it first.
 */
export async function ensureEmulators() {
  if (process.env.FIREBASE_EMULATOR_HUB) return;
  if (!(await isHubRunning())) {
    const execArguments = [
      'emulators:exec',
      ...getEmulatorArguments(),
      '--log-verbosity',
      'QUIET',
      quote(process.argv),
    ];
    process.exit(runCommand('firebase', execArguments, { env: EMULATOR_ENVIRONMENT }));
  }
  // The variables that `emulators:exec` sets, which point the Admin SDK at the emulators.
  Object.assign(process.env, EMULATOR_ENVIRONMENT, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_EMULATOR_HUB: HUB_ADDRESS,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${EMULATOR_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${EMULATOR_PORTS.firestore}`,
  });
}
