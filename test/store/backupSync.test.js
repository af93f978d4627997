import { deletePlaces } from '../../src/store/placeActions';
import { turnOnSync } from '../../src/store/syncActions';
import { createBackupBytes, populateApp, readPhotoBytes, restoreBytes } from '../support/backups';
import { createFakeServices } from '../support/createFakeServices';
import { getPlace } from '../support/factories';
import { createFakeCloudServer } from '../support/fakes/createFakeCloudServer';
import { createFakeCloudServices } from '../support/fakes/createFakeCloudServices';
import { createFakeFiles } from '../support/fakes/createFakeFiles';
import { createFakeIdentity } from '../support/fakes/createFakeIdentity';
import { createManualClock } from '../support/fakes/createManualClock';
import { editPlace, expectConvergence, launchApp } from '../support/sync/devices';

const SYNC_DURATION_MS = 60 * 1000;
const PAST_RETENTION_MS = 31 * 24 * 60 * 60 * 1000;

/** A synced phone that has made a backup, and an empty tablet that is signed out. */
async function createScenario() {
  const clock = createManualClock();
  const server = createFakeCloudServer({ now: clock.now });
  const runSync = () => clock.advanceTime(SYNC_DURATION_MS);

  function launchDevice() {
    const files = createFakeFiles();
    const identity = createFakeIdentity();
    return launchApp(
      createFakeServices({ clock, files, identity, ...createFakeCloudServices({ files, server }) }),
    );
  }

  async function signIn(app) {
    await turnOnSync(app);
    await runSync();
  }

  const { app: phone, place } = await populateApp(await launchDevice());
  await signIn(phone);
  const bytes = await createBackupBytes(phone);

  async function restore(app) {
    await restoreBytes(app, bytes);
    await runSync();
  }

  return { clock, phone, tablet: await launchDevice(), place, runSync, signIn, restore };
}

describe.each([
  ['sign-in before the restore', ['signIn', 'restore']],
  ['sign-in after the restore', ['restore', 'signIn']],
])('with %s', (_, stepNames) => {
  async function restoreOnTablet(scenario) {
    await scenario.runSync();
    for (const stepName of stepNames) await scenario[stepName](scenario.tablet);
    expectConvergence([scenario.phone, scenario.tablet]);
  }

  test('a deleted place comes back on every device', async () => {
    const scenario = await createScenario();
    const { phone, place } = scenario;
    await deletePlaces(phone, [place.id]);

    await restoreOnTablet(scenario);

    expect(getPlace(phone, place.id)).toMatchObject({
      name: 'Fábrica',
      photo: { id: place.photoId },
    });
  });

  test('a purged place comes back with its value and photo', async () => {
    const scenario = await createScenario();
    const { clock, phone, place, runSync, signIn } = scenario;
    const expectedBytes = await readPhotoBytes(phone, place);
    await deletePlaces(phone, [place.id]);
    await runSync();
    clock.setTime(clock.now() + PAST_RETENTION_MS);
    await signIn(phone);
    await expect(readPhotoBytes(phone, place)).rejects.toThrow();

    await restoreOnTablet(scenario);

    expect(getPlace(phone, place.id).fieldValues).toMatchObject([{ value: true }]);
    expect(await readPhotoBytes(phone, getPlace(phone, place.id))).toEqual(expectedBytes);
  });

  test('a newer edit in the cloud stays', async () => {
    const scenario = await createScenario();
    const { phone, tablet, place } = scenario;
    await editPlace(phone, place.id, { name: 'Newer' });

    await restoreOnTablet(scenario);

    expect(getPlace(tablet, place.id)).toMatchObject({ name: 'Newer', keptVersion: null });
  });

  test('a place that was edited and then deleted comes back with the edit', async () => {
    const scenario = await createScenario();
    const { phone, place } = scenario;
    await editPlace(phone, place.id, { name: 'Newer' });
    await deletePlaces(phone, [place.id]);

    await restoreOnTablet(scenario);

    expect(getPlace(phone, place.id).name).toBe('Newer');
  });

  test('a restored place can be deleted again from another device', async () => {
    const scenario = await createScenario();
    const { phone, tablet, place, runSync } = scenario;
    await deletePlaces(phone, [place.id]);
    await restoreOnTablet(scenario);

    await deletePlaces(phone, [place.id]);
    await runSync();

    expect(getPlace(tablet, place.id)).toBeUndefined();
  });
});
