import { deletePlaces } from '../../src/store/placeActions';
import { turnOnSync } from '../../src/store/syncActions';
import { createBackupBytes, populateApp, readPhotoBytes, restoreBytes } from '../support/backups';
import { getPlace } from '../support/factories';
import { createSimulation } from '../support/sync/createSimulation';
import { editPlace, expectConvergence } from '../support/sync/devices';

const SYNC_DURATION_MS = 60 * 1000;

/** A synced phone that has made a backup, and an empty tablet that is signed out. */
async function createScenario() {
  const { clock, skipDays, startSignedOutDevice } = createSimulation();
  const runSync = () => clock.advanceTime(SYNC_DURATION_MS);

  async function signIn(app) {
    await turnOnSync(app);
    await runSync();
  }

  const { app: phone, place } = await populateApp(await startSignedOutDevice());
  await signIn(phone);
  const bytes = await createBackupBytes(phone);

  async function restoreBackup(app) {
    await restoreBytes(app, bytes);
    await runSync();
  }

  return {
    skipDays,
    phone,
    tablet: await startSignedOutDevice(),
    place,
    runSync,
    signIn,
    restoreBackup,
  };
}

describe.each([
  ['sign-in before the restore', ['signIn', 'restoreBackup']],
  ['sign-in after the restore', ['restoreBackup', 'signIn']],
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
    const { skipDays, phone, place, runSync, signIn } = scenario;
    const expectedBytes = await readPhotoBytes(phone, place);
    await deletePlaces(phone, [place.id]);
    await runSync();
    skipDays(31);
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
