import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';

import { isNewerVersion } from '../../src/domain/versions';
import { listKeptVersions } from '../../src/storage/entries';
import { movePlaces } from '../../src/store/moveActions';
import { deletePlaces, savePlace } from '../../src/store/placeActions';
import { restorePlaces } from '../../src/store/restoreActions';
import { turnOnSync } from '../../src/store/syncActions';
import { saveTheme } from '../../src/store/themeActions';
import { getCollection, getPlace } from '../support/factories';
import { UID, createSimulation } from '../support/sync/createSimulation';
import {
  expectConvergence,
  getPlaceEntry,
  launchApp,
  stopAllApps,
  stopApp,
} from '../support/sync/devices';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS_PER_SCHEDULE = 3000;
const YEAR_MS = 365 * millisecondsInDay;

const formatId = (prefix, index) => `${prefix}-0000-4000-8000-${String(index).padStart(12, '0')}`;
const PLACE_IDS = [0, 1, 2].map((index) => formatId(`a${index}000000`, index));
const THEMES = [0, 1].map((index) => ({
  id: formatId('b0000000', index),
  name: `Theme ${index}`,
  icon: 'cafe',
  color: '#E8743A',
  fields: [{ id: formatId('c0000000', index), label: 'Order', type: 'text' }],
}));

// Each step receives the device, a place id, and a text that no other step uses.
const STEPS = {
  edit: ({ app }, id, text) =>
    savePlace(app, {
      id,
      changes: { themeId: getPlace(app, id)?.themeId ?? THEMES[0].id, name: text },
    }),
  async editValue({ app }, id, text) {
    if (!getPlace(app, id)) return;
    await savePlace(app, { id, valueByFieldId: { [THEMES[0].fields[0].id]: text } });
  },
  async move({ app }, id) {
    const theme = getCollection(app).themes.find((item) => item.id !== getPlace(app, id)?.themeId);
    if (theme) await movePlaces(app, [id], theme.id);
  },
  delete: ({ app }, id) => deletePlaces(app, [id]),
  restore: ({ app }, id) => restorePlaces(app, [id]),
  goOffline: ({ app }) => app.services.network.setOnline(false),
  loseConnection: ({ app }) => app.services.cloud.setReachable(false),
  loseAcknowledgements: ({ app }) => app.services.cloud.setAcknowledgementLoss(true),
  recover({ app: { services } }) {
    services.cloud.setAcknowledgementLoss(false);
    services.cloud.setReachable(true);
    services.network.setOnline(true);
  },
  enterForeground: ({ app }) => app.services.lifecycle.setForeground(true),
  async restart(device) {
    stopApp(device.app);
    // A process that has ended writes nothing more.
    await device.app.database.transact(() => {});
    device.app = await launchApp(device.app.services);
  },
  changeClock(device) {
    device.clockOffsetMs = device.clockOffsetMs > 0 ? -YEAR_MS : device.clockOffsetMs + YEAR_MS;
  },
};

const scheduleArbitrary = fc.record({
  deviceSettings: fc.array(
    fc.record({
      clockOffsetMs: fc.constantFrom(0, YEAR_MS, -YEAR_MS),
      latencyMs: fc.constantFrom(1, 20, 300),
    }),
    { minLength: 3, maxLength: 3 },
  ),
  steps: fc.array(
    fc.record({
      name: fc.constantFrom('edit', 'edit', 'edit', 'recover', ...Object.keys(STEPS)),
      deviceIndex: fc.nat(2),
      placeId: fc.constantFrom(...PLACE_IDS),
      delayMs: fc.constantFrom(0, 0, 1, 25, 400, 3000, 20000),
    }),
    { minLength: 10, maxLength: 50, size: 'max' },
  ),
});

async function startDevice(simulation, { clockOffsetMs, latencyMs }, deviceIndex) {
  const { clock } = simulation;
  const device = { clockOffsetMs, latencyMs: null };
  const services = simulation.createServices({
    clock: { ...clock, now: () => clock.now() + device.clockOffsetMs },
    awaitLatency: () =>
      device.latencyMs && new Promise((resolve) => clock.setTimeout(resolve, device.latencyMs)),
  });
  // Deterministic ids make a failing schedule repeatable.
  let idCount = 0;
  services.crypto.createUuid = () => formatId(`d000000${deviceIndex}`, (idCount += 1));

  device.app = await launchApp(services);
  for (const theme of THEMES) await saveTheme(device.app, theme);
  await turnOnSync(device.app);
  device.latencyMs = latencyMs;
  return device;
}

/** Runs a schedule. Resolves with the apps, and with each place version that a step wrote. */
async function runSchedule(simulation, { deviceSettings, steps }) {
  const devices = [];
  for (const [index, settings] of deviceSettings.entries()) {
    devices.push(await startDevice(simulation, settings, index));
  }

  const writes = [];
  for (const [index, { name, deviceIndex, placeId, delayMs }] of steps.entries()) {
    const device = devices[deviceIndex];
    const getRecord = () => getPlaceEntry(device.app, placeId)?.place;
    const parent = getRecord();
    await STEPS[name](device, placeId, `Step ${index}`);
    const record = getRecord();
    if (record && record.changeTag !== parent?.changeTag)
      writes.push({ name, deviceIndex, parent, record });
    await simulation.clock.advanceTime(delayMs);
  }

  devices.forEach(STEPS.recover);
  await simulation.clock.advanceTime(60000);
  return { apps: devices.map(({ app }) => app), writes };
}

/** True if `version` is `ancestor`, or was written on top of it in any number of steps. */
function descendsFrom(writes, version, ancestor) {
  if (!version) return false;
  if (version.changeTag === ancestor.changeTag) return true;
  const { parent } = writes.find(({ record }) => record.changeTag === version.changeTag);
  return descendsFrom(writes, parent, ancestor);
}

function expectLatestWriteToWin(finalRecord, writes) {
  const latestRecord = writes
    .map(({ record }) => record)
    .reduce((latest, record) => (isNewerVersion(record, latest) ? record : latest));
  const { updatedAt, changeTag, deleted } = latestRecord;
  expect(finalRecord).toMatchObject(
    finalRecord.purged ? { updatedAt, changeTag, deleted } : latestRecord,
  );
}

function expectLostEditsToBeKept(apps, finalRecord, writes) {
  // A slow clock that has never synced writes expired tombstones, and a purge erases kept versions.
  const deletions = writes.map(({ record }) => record).filter(({ deleted }) => deleted);
  const isExpired = ({ updatedAt }) => updatedAt < '2026';
  if (deletions.some(isExpired)) return;

  for (const { deviceIndex, record } of writes.filter(({ name }) => name === 'edit')) {
    const keptVersions = listKeptVersions(getPlaceEntry(apps[deviceIndex], record.id));
    const survivors = [finalRecord, ...keptVersions, ...deletions];
    const isAccountedFor = survivors.some((version) => descendsFrom(writes, version, record));
    expect({ name: record.name, isAccountedFor }).toEqual({
      name: record.name,
      isAccountedFor: true,
    });
  }
}

async function checkSchedule(schedule) {
  const simulation = createSimulation();
  const { apps, writes } = await runSchedule(simulation, schedule);
  expectConvergence(apps);

  const finalRecords = simulation.server.listRecords(UID, 'place');
  const writtenIds = new Set(writes.map(({ record }) => record.id));
  expect(finalRecords.map(({ id }) => id).sort()).toEqual([...writtenIds].sort());

  for (const finalRecord of finalRecords) {
    const placeWrites = writes.filter(({ record }) => record.id === finalRecord.id);
    expect(getPlaceEntry(apps[0], finalRecord.id).place).toEqual(finalRecord);
    expectLatestWriteToWin(finalRecord, placeWrites);
    expectLostEditsToBeKept(apps, finalRecord, placeWrites);
  }
}

test(
  'three devices converge on the latest write of each place, and keep every edit that loses',
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, checkSchedule).afterEach(stopAllApps), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
    }),
  SCHEDULE_COUNT * TIMEOUT_MS_PER_SCHEDULE,
);
