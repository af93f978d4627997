import { retryRejectedRecords } from '../../src/store/syncActions';
import { addPlace, addTheme, getPlace } from '../support/factories';
import { UID, createSimulation } from '../support/sync/createSimulation';
import {
  editPlace,
  expectConvergence,
  getSyncState,
  launchApp,
  recordStatuses,
  stopApp,
} from '../support/sync/devices';

let simulation;

beforeEach(() => {
  simulation = createSimulation();
});

describe('with sync off', () => {
  test('the status is unavailable and changes wait', async () => {
    const phone = await simulation.startSignedOutDevice();

    await addPlace(phone, await addTheme(phone));

    expect(getSyncState(phone)).toMatchObject({
      status: 'unavailable',
      isSignedIn: false,
      pendingCount: 2,
    });
  });

  test('launch and foreground do not call the cloud service', async () => {
    const services = simulation.createServices();
    const restoreSession = jest.spyOn(services.cloud, 'restoreSession');

    await simulation.enterForeground(await launchApp(services));

    expect(restoreSession).not.toHaveBeenCalled();
  });
});

test('with sync on, the collection is ready before the cloud service is called', async () => {
  const phone = await simulation.startDevice();
  stopApp(phone);
  const restoreSession = jest.spyOn(phone.services.cloud, 'restoreSession');

  await launchApp(phone.services);
  expect(restoreSession).not.toHaveBeenCalled();

  await simulation.settle();
  expect(restoreSession).toHaveBeenCalled();
});

test('an edit passes through syncing to synced', async () => {
  const { phone, place } = await simulation.startSyncedPair();
  const statuses = recordStatuses(phone);

  await editPlace(phone, place.id, { rating: 5 });
  await simulation.settle();

  expect(statuses).toEqual(['synced', 'syncing', 'synced']);
});

test('the time of the last sync survives a restart', async () => {
  const phone = await simulation.startDevice();
  const { lastSyncedAt } = getSyncState(phone);
  await simulation.setOnline(phone, false);

  const restartedPhone = await simulation.restartDevice(phone);

  expect(lastSyncedAt).toMatch(/^2026-06-01T12:00/);
  expect(getSyncState(restartedPhone)).toMatchObject({ status: 'offline', lastSyncedAt });
});

test('a write without a response reads as syncing for 15 s, then as offline', async () => {
  const { phone, place } = await simulation.startSyncedPair();
  phone.services.cloud.setAcknowledgementLoss(true);
  await editPlace(phone, place.id, { rating: 5 });

  await simulation.clock.advanceTime(14000);
  expect(getSyncState(phone).status).toBe('syncing');

  await simulation.clock.advanceTime(1000);
  expect(getSyncState(phone).status).toBe('offline');
});

test('an idle device notices a lost connection', async () => {
  const phone = await simulation.startDevice();

  phone.services.cloud.setReachable(false);
  await simulation.clock.advanceTime(3000);

  expect(getSyncState(phone).status).toBe('offline');
});

test('a download that takes a minute is not mistaken for an outage', async () => {
  const services = simulation.createServices();
  const connection = await services.cloud.openConnection(UID);
  const fetchChanges = () =>
    new Promise((resolve) => simulation.clock.setTimeout(() => resolve([]), 60000));
  services.cloud.openConnection = async () => ({ ...connection, fetchChanges });
  const phone = await launchApp(services);
  await simulation.signIn(phone);
  const statuses = recordStatuses(phone);

  await simulation.clock.advanceTime(60000);

  expect(statuses).toEqual(['syncing', 'synced']);
});

test('retries back off from 1 s to 10 s', async () => {
  const phone = await simulation.startDevice();
  const { cloud, lifecycle } = phone.services;
  const startTimeMs = simulation.clock.now();
  const attemptTimes = [];
  cloud.restoreSession = async () => {
    attemptTimes.push((simulation.clock.now() - startTimeMs) / 1000);
    return UID;
  };

  cloud.setReachable(false);
  lifecycle.setForeground(true);
  await simulation.clock.advanceTime(40000);

  expect(attemptTimes).toEqual([0, 1, 3, 7, 15, 25, 35]);
});

test('an edit made in a long outage arrives within 10 s of its end', async () => {
  const { phone, tablet, place } = await simulation.startSyncedPair();
  phone.services.cloud.setReachable(false);
  await editPlace(phone, place.id, { rating: 5 });
  await simulation.clock.advanceTime(600000);

  phone.services.cloud.setReachable(true);
  await simulation.clock.advanceTime(10000);

  expect(getPlace(tablet, place.id).rating).toBe(5);
});

test('a denied write followed by a denied read reads as unavailable', async () => {
  const { phone, place } = await simulation.startSyncedPair();
  simulation.server.deleteAccount(UID);

  await editPlace(phone, place.id, { rating: 5 });
  await simulation.settle();

  expect(getSyncState(phone)).toMatchObject({
    status: 'unavailable',
    pendingCount: 1,
    rejectedRecords: [],
  });
});

test('an expired sign-in reads as signed out', async () => {
  const phone = await simulation.startDevice();
  await phone.services.cloud.signOut();

  await simulation.enterForeground(phone);

  expect(getSyncState(phone)).toMatchObject({ status: 'unavailable', isSignedIn: false });
});

describe('a record that the rules refuse', () => {
  async function refuseEdit() {
    const pair = await simulation.startSyncedPair();
    simulation.server.refusedIds.add(pair.place.id);
    await editPlace(pair.phone, pair.place.id, { name: 'Refused' });
    await simulation.settle();
    return pair;
  }

  test('is listed by name and stays pending', async () => {
    const { phone, place } = await refuseEdit();

    expect(getSyncState(phone)).toMatchObject({
      pendingCount: 1,
      rejectedRecords: [{ entity: 'place', id: place.id, name: 'Refused' }],
    });
  });

  test('does not hold up other records', async () => {
    const { phone, tablet, theme } = await refuseEdit();

    const otherPlace = await addPlace(phone, theme);
    await simulation.settle();

    expect(getPlace(tablet, otherPlace.id)).toBeDefined();
  });

  test('is not sent again by itself', async () => {
    const { phone } = await refuseEdit();
    const { writeRequests } = phone.services.cloud.counts;

    await simulation.enterForeground(phone);

    expect(phone.services.cloud.counts.writeRequests).toBe(writeRequests);
  });

  test.each([
    ['a retry', (app) => retryRejectedRecords(app)],
    ['another edit', (app, place) => editPlace(app, place.id, { name: 'Accepted' })],
  ])('is sent again after %s', async (_, triggerPush) => {
    const { phone, tablet, place } = await refuseEdit();
    simulation.server.refusedIds.clear();

    await triggerPush(phone, place);
    await simulation.settle();

    expectConvergence([phone, tablet]);
  });
});

test('a stopped app leaves no timer behind', async () => {
  const timers = new Set();
  const { clock } = simulation;
  const phone = await simulation.startDevice({
    clock: {
      now: clock.now,
      setTimeout(callback, delayMs) {
        const timer = clock.setTimeout(() => timers.delete(timer) && callback(), delayMs);
        timers.add(timer);
        return timer;
      },
      clearTimeout: (timer) => timers.delete(timer),
    },
  });
  phone.services.cloud.setAcknowledgementLoss(true);
  await addTheme(phone);
  await simulation.settle();
  expect(timers.size).toBeGreaterThan(0);

  stopApp(phone);
  await simulation.settle();

  expect(timers.size).toBe(0);
});
