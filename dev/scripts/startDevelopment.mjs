import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';
import { quote } from 'shell-quote';

import {
  EMULATOR_CONFIG_FILE,
  EMULATOR_ENVIRONMENT,
  EMULATOR_PORTS,
  emulatorConfig,
  getEmulatorArguments,
} from './support/emulators.mjs';
import { EXPO_ENVIRONMENT, REPOSITORY_ROOT } from './support/repository.mjs';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const LAN_CONFIG_FILE = 'firebase.lan.json';

// A lazy bundle's URL cannot name a module above its project root, and src/ is above both roots.
const METRO_ENVIRONMENT = { ...EXPO_ENVIRONMENT, EXPO_NO_METRO_LAZY: '1' };

/** The Firebase CLI takes the emulators' hosts only from a configuration file. */
function writeLanConfig() {
  const config = structuredClone(emulatorConfig);
  for (const name of Object.keys(EMULATOR_PORTS)) config.emulators[name].host = '0.0.0.0';
  writeFileSync(path.join(REPOSITORY_ROOT, LAN_CONFIG_FILE), JSON.stringify(config));
  return LAN_CONFIG_FILE;
}

function printAddresses(isLan) {
  const host = isLan ? "<this computer's address>" : 'localhost';
  const emulatorPorts = Object.entries(EMULATOR_PORTS).map(([name, port]) => `${name} ${port}`);
  console.log(`
  Browser preview    http://localhost:${PREVIEW_PORT}
  Phone (dev build)  http://${host}:${PHONE_PORT}
  Emulators          ${host}: ${emulatorPorts.join(', ')}

  Press Ctrl-C to stop.
`);
}

const { values: options } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
const configFile = options.lan ? writeLanConfig() : EMULATOR_CONFIG_FILE;

const commands = [
  {
    name: 'emulators',
    command: quote(['firebase', 'emulators:start', ...getEmulatorArguments(configFile)]),
    env: EMULATOR_ENVIRONMENT,
  },
  {
    name: 'phone',
    command: `expo start dev --dev-client --port ${PHONE_PORT} --host ${options.lan ? 'lan' : 'localhost'}`,
    env: METRO_ENVIRONMENT,
  },
  {
    name: 'preview',
    command: `expo start dev/preview --port ${PREVIEW_PORT} --host localhost`,
    env: METRO_ENVIRONMENT,
  },
];

printAddresses(options.lan);
const { result } = concurrently(commands, {
  cwd: REPOSITORY_ROOT,
  killOthersOn: ['failure', 'success'],
  prefixColors: 'auto',
  padPrefix: true,
});
// concurrently has already printed which command failed.
process.exitCode = await result.then(
  () => 0,
  () => 1,
);
