import {
  adoptAccount,
  cancelAccountSwitch,
  deleteCloudData,
  signOut,
  turnOnSync,
} from '../../src/store/syncActions';
import { addPlace, addTheme, getCollection, getPlace } from '../support/factories';
import { createFakeIdentity } from '../support/fakes/createFakeIdentity';
import { attachPhoto } from '../support/photos';
import { UID, createSimulation } from '../support/sync/createSimulation';
import {
  editPlace,
  expectConvergence,
  getSyncState,
  listPhotoFiles,
} from '../support/sync/devices';

let simulation;

beforeEach(() => {
  simulation = createSimulation();
});

describe('turning sync on', () => {
  test('gives the provider the hash of the nonce that the function receives', async () => {
    const phone = await simulation.startSignedOutDevice();
    const { cloud, crypto, identity } = phone.services;
    const requestIdToken = jest.spyOn(identity, 'requestIdToken');
    const signIn = jest.spyOn(cloud, 'signIn');

    await turnOnSync(phone);

    const hashedNonce = await crypto.computeSha256(signIn.mock.lastCall[0].rawNonce);
    expect(requestIdToken).toHaveBeenCalledWith({ hashedNonce });
  });

  test('resolves false when the user cancels', async () => {
    const phone = await simulation.startSignedOutDevice({
      identity: { requestIdToken: async () => null },
    });

    expect(await turnOnSync(phone)).toBe(false);
    expect(getSyncState(phone).isSignedIn).toBe(false);
  });

  test('rejects without a connection and stays signed out', async () => {
    const phone = await simulation.startSignedOutDevice();
    phone.services.cloud.setReachable(false);

    await expect(turnOnSync(phone)).rejects.toMatchObject({ code: 'cloud/offline' });
    expect(getSyncState(phone).isSignedIn).toBe(false);
  });
});

describe('signing out', () => {
  test('keeps the places and stops syncing', async () => {
    const { phone, tablet, place } = await simulation.startSyncedPair();

    await signOut(phone);
    await editPlace(tablet, place.id, { rating: 5 });
    await simulation.settle();

    expect(getSyncState(phone)).toMatchObject({ status: 'unavailable', isSignedIn: false });
    expect(getPlace(phone, place.id)).toEqual(place);
  });

  test('and in again to the same account syncs without a question', async () => {
    const { phone, tablet, place } = await simulation.startSyncedPair();
    await signOut(phone);
    await editPlace(phone, place.id, { rating: 5 });

    await simulation.signIn(phone);

    expectConvergence([phone, tablet]);
  });
});

describe('when another account signs in', () => {
  const OTHER_UID = 'partner';
  let phone;
  let place;

  beforeEach(async () => {
    ({ phone, place } = await simulation.startSyncedPair());
    await attachPhoto(phone, place);
    await simulation.settle();
    await signOut(phone);
    await editPlace(phone, place.id, { rating: 5 });
    phone.services.identity = createFakeIdentity(OTHER_UID);
    await simulation.signIn(phone);
  });

  test('nothing is uploaded until the user chooses, also after a restart', async () => {
    const restartedPhone = await simulation.restartDevice(phone);

    expect(getSyncState(restartedPhone).needsAccountChoice).toBe(true);
    expect(simulation.server.listRecords(OTHER_UID, 'place')).toEqual([]);
  });

  test('adopting it uploads every record and photo', async () => {
    await adoptAccount(phone);
    await simulation.settle();

    const laptop = await simulation.startDevice({ identity: createFakeIdentity(OTHER_UID) });
    expectConvergence([phone, laptop]);
    expect(await listPhotoFiles(laptop)).toHaveLength(2);
  });

  test('cancelling signs out and uploads nothing', async () => {
    await cancelAccountSwitch(phone);
    await simulation.settle();

    expect(getSyncState(phone)).toMatchObject({ isSignedIn: false, needsAccountChoice: false });
    expect(simulation.server.listRecords(OTHER_UID, 'place')).toEqual([]);
  });
});

describe('deleting cloud data', () => {
  test('erases the account, signs out and keeps the places', async () => {
    const { phone, place } = await simulation.startSyncedPair();

    await deleteCloudData(phone);

    expect(simulation.server.getProfile(UID)).toBeNull();
    expect(getSyncState(phone).isSignedIn).toBe(false);
    expect(getPlace(phone, place.id)).toEqual(place);
  });

  async function startPairWithUndownloadedPhoto() {
    const { phone, tablet, place } = await simulation.startSyncedPair();
    const getMedia = jest
      .spyOn(phone.services.mediaStore, 'get')
      .mockRejectedValue(new Error('Failed'));
    await attachPhoto(tablet, place);
    await simulation.settle();
    return { phone, getMedia };
  }

  test('first downloads the photos that this device lacks', async () => {
    const { phone, getMedia } = await startPairWithUndownloadedPhoto();
    getMedia.mockRestore();

    await deleteCloudData(phone);

    expect(await listPhotoFiles(phone)).toHaveLength(2);
  });

  test('erases nothing if a photo cannot be downloaded', async () => {
    const { phone } = await startPairWithUndownloadedPhoto();

    await expect(deleteCloudData(phone)).rejects.toThrow('Failed');

    expect(simulation.server.getMedia(UID).size).toBe(2);
    expect(getSyncState(phone).isSignedIn).toBe(true);
  });

  test('is refused while offline', async () => {
    const phone = await simulation.startDevice();
    await simulation.setOnline(phone, false);

    await expect(deleteCloudData(phone)).rejects.toMatchObject({ code: 'cloud/offline' });
  });

  test('shows another device as signed out', async () => {
    const { phone, tablet } = await simulation.startSyncedPair();
    await deleteCloudData(phone);

    await simulation.enterForeground(tablet);

    expect(getSyncState(tablet)).toMatchObject({
      status: 'unavailable',
      isSignedIn: false,
      error: { code: 'cloud/data-deleted' },
    });
  });

  test.each([
    ['foreground', (app) => simulation.enterForeground(app)],
    [
      'reconnect',
      (app) => simulation.setOnline(app, false).then(() => simulation.setOnline(app, true)),
    ],
  ])('makes another device upload everything again on %s', async (_, triggerCheck) => {
    const phone = await simulation.startDevice();
    const place = await addPlace(phone, await addTheme(phone));
    await attachPhoto(phone, place);
    await simulation.settle();
    simulation.server.deleteAccount(UID);
    const tablet = await simulation.startDevice();

    await triggerCheck(phone);

    expect(getCollection(tablet).places).toHaveLength(1);
    expect(await listPhotoFiles(tablet)).toHaveLength(2);
  });
});
