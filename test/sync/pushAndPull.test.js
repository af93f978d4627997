import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { addManyPlaces } from '../support/addManyPlaces';
import { addPlace, addTheme, getCollection, getPlace } from '../support/factories';
import { UID, createSimulation } from '../support/sync/createSimulation';
import {
  editPlace,
  expectConvergence,
  getPlaceEntry,
  getSyncState,
  stopApp,
} from '../support/sync/devices';

let simulation;

beforeEach(() => {
  simulation = createSimulation();
});

test('the first sign-in uploads what the device already has', async () => {
  const phone = await simulation.startSignedOutDevice();
  const place = await addPlace(phone, await addTheme(phone));
  await simulation.signIn(phone);

  const tablet = await simulation.startDevice();

  expect(getPlace(tablet, place.id)).toEqual(place);
});

test('an edit sends only the record that changed', async () => {
  const { phone, place } = await simulation.startSyncedPair();
  const writeRecords = jest.spyOn(simulation.server, 'writeRecords');

  await editPlace(phone, place.id, { rating: 5 });
  await simulation.settle();

  expect(writeRecords.mock.calls).toEqual([
    [UID, [{ entity: 'place', record: getPlaceEntry(phone, place.id).place }]],
  ]);
});

test('an edit made while the previous one is in flight is sent too', async () => {
  let responsePromise = null;
  const phone = await simulation.startDevice({ awaitLatency: () => responsePromise });
  responsePromise = new Promise((resolve) => simulation.clock.setTimeout(resolve, 50));
  const place = await addPlace(phone, await addTheme(phone), { name: 'First' });

  await editPlace(phone, place.id, { name: 'Second' });
  await simulation.settle();

  expect(simulation.server.findRecord(UID, 'place', place.id).name).toBe('Second');
});

test('an edit whose acknowledgement is lost ends up synced, with no kept version', async () => {
  const { phone, tablet, place } = await simulation.startSyncedPair();
  phone.services.cloud.setAcknowledgementLoss(true);
  await editPlace(phone, place.id, { rating: 5 });
  await simulation.settle();

  phone.services.cloud.setAcknowledgementLoss(false);
  await simulation.clock.advanceTime(20000);

  expectConvergence([phone, tablet]);
  expect(getPlace(phone, place.id)).toMatchObject({ rating: 5, keptVersion: null });
});

test('an offline edit is sent after a restart', async () => {
  const { phone, tablet, place } = await simulation.startSyncedPair();
  await simulation.setOnline(phone, false);
  await editPlace(phone, place.id, { rating: 5 });

  await simulation.setOnline(await simulation.restartDevice(phone), true);

  expect(getPlace(tablet, place.id).rating).toBe(5);
});

test('a bulk upload goes in batches of at most 100', async () => {
  const phone = await simulation.startSignedOutDevice();
  await addManyPlaces(phone, await addTheme(phone), 1000);
  const writeRecords = jest.spyOn(simulation.server, 'writeRecords');

  await simulation.signIn(phone);

  expect(simulation.server.listRecords(UID, 'place')).toHaveLength(1000);
  expect(writeRecords.mock.calls.length).toBeLessThan(40);
  expect(Math.max(...writeRecords.mock.calls.map(([, items]) => items.length))).toBeLessThanOrEqual(
    100,
  );
});

test('edits from another device arrive again after a bulk upload', async () => {
  const { phone, tablet, theme, place } = await simulation.startSyncedPair();
  await addManyPlaces(phone, theme, 300);
  await editPlace(tablet, place.id, { rating: 5 });

  await simulation.settle();

  expectConvergence([phone, tablet]);
  expect(getPlace(phone, place.id).rating).toBe(5);
});

test('a first download writes each storage shard once', async () => {
  const phone = await simulation.startDevice();
  await addManyPlaces(phone, await addTheme(phone), 1000);
  await simulation.settle();

  const tablet = await simulation.startDevice();

  const keys = tablet.services.keyValueStore.writes.flat().map(([key]) => key);
  const shardKeys = keys.filter((key) => key.includes('placeEntries'));
  expect(getCollection(tablet).places).toHaveLength(1000);
  expect(shardKeys).toHaveLength(new Set(shardKeys).size);
});

test('a relaunch with 10 remote changes reads at most 30 documents', async () => {
  const phone = await simulation.startDevice();
  await addManyPlaces(phone, await addTheme(phone), 1000);
  await simulation.settle();
  simulation.skipDays(1);
  const tablet = await simulation.startDevice();
  const { counts } = tablet.services.cloud;
  stopApp(tablet);
  for (const { id } of getCollection(phone).places.slice(0, 10))
    await editPlace(phone, id, { rating: 4 });
  await simulation.settle();
  counts.documentReads = 0;

  const relaunchedTablet = await simulation.launchDevice(tablet.services);

  expectConvergence([phone, relaunchedTablet]);
  expect(counts.documentReads).toBeLessThanOrEqual(30);
});

test('a new device reads an old collection once, not again through its listeners', async () => {
  const phone = await simulation.startDevice();
  await addManyPlaces(phone, await addTheme(phone), 100);
  await simulation.settle();
  simulation.skipDays(1);

  const tablet = await simulation.startDevice();

  expectConvergence([phone, tablet]);
  expect(tablet.services.cloud.counts.documentReads).toBeLessThan(110);
});

test('a write that becomes visible with a stamp before the cursor is still pulled', async () => {
  const { phone, place } = await simulation.startSyncedPair();
  simulation.skipDays(1);
  await simulation.enterForeground(phone);
  await simulation.setOnline(phone, false);

  simulation.clock.setTime(simulation.clock.now() - 60000);
  const record = { ...getPlaceEntry(phone, place.id).place, id: randomUUID() };
  simulation.server.putRecords(UID, [{ entity: 'place', record }]);
  await simulation.setOnline(phone, true);

  expect(getPlace(phone, record.id)).toBeDefined();
});

test('an invalid document does not stop the others', async () => {
  const { phone, place } = await simulation.startSyncedPair();
  const template = getPlaceEntry(phone, place.id).place;
  const records = [
    { ...template, id: randomUUID(), rating: 9 },
    { ...template, id: randomUUID() },
  ];

  simulation.server.putRecords(
    UID,
    records.map((record) => ({ entity: 'place', record })),
  );
  await simulation.settle();

  expect(records.map(({ id }) => Boolean(getPlace(phone, id)))).toEqual([false, true]);
});

test('changes that could not be stored are pulled again', async () => {
  const { phone, tablet, place } = await simulation.startSyncedPair();
  tablet.services.keyValueStore.setWriteFailure(true);
  await editPlace(phone, place.id, { rating: 5 });
  await simulation.settle();
  expect(getSyncState(tablet).error.code).toBe('storage/write-failed');

  tablet.services.keyValueStore.setWriteFailure(false);
  await simulation.clock.advanceTime(1000);

  expectConvergence([phone, tablet]);
});

test.each([365, -365])(
  'a clock that is off by %i days stamps edits with the time of the server',
  async (dayCount) => {
    const phone = await simulation.startDevice({ clockOffsetMs: dayCount * millisecondsInDay });

    const theme = await addTheme(phone);

    expect(theme.updatedAt).toBe(new Date(simulation.clock.now()).toISOString());
  },
);
