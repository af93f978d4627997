import { randomUUID } from 'node:crypto';

import { createFileMediaStore } from '../../dev/media/createFileMediaStore';
import { saveDraft } from '../../src/store/draftActions';
import { addPlace, addTheme, getPlace } from '../support/factories';
import { createFakeFiles } from '../support/fakes/createFakeFiles';
import { addTestPhoto, attachPhoto } from '../support/photos';
import { UID, createSimulation } from '../support/sync/createSimulation';
import { getSyncState, listPhotoFiles, readDocumentFile } from '../support/sync/devices';

let simulation;

beforeEach(() => {
  simulation = createSimulation();
});

test('a photo and its thumbnail reach the other device', async () => {
  const { phone, tablet, place } = await simulation.startSyncedPair();

  const { localUri, thumbnailUri } = await attachPhoto(phone, place);
  await simulation.settle();

  expect(getPlace(tablet, place.id).photo).toMatchObject({ localUri, thumbnailUri });
  for (const path of [localUri, thumbnailUri]) {
    expect(await readDocumentFile(tablet, path)).toEqual(await readDocumentFile(phone, path));
  }
});

test('the state of a photo on this device stays out of the cloud', async () => {
  const { phone, place } = await simulation.startSyncedPair();

  const photo = await attachPhoto(phone, place);
  await simulation.settle();

  expect(Object.keys(simulation.server.findRecord(UID, 'photo', photo.id)).sort()).toEqual([
    'changeTag',
    'deleted',
    'height',
    'id',
    'placeId',
    'remoteAssetRef',
    'updatedAt',
    'width',
  ]);
});

test('the bytes of a photo that nothing refers to are not uploaded', async () => {
  const { phone, place } = await simulation.startSyncedPair();

  await addTestPhoto(phone, place.id);
  await simulation.settle();

  expect(simulation.server.getMedia(UID).size).toBe(0);
  expect(getSyncState(phone).status).toBe('synced');
});

test('the photo of a draft reaches the other device', async () => {
  const { phone, tablet } = await simulation.startSyncedPair();
  const id = randomUUID();
  const photo = await addTestPhoto(phone, id);

  await saveDraft(phone, { id, isNewPlace: true, photoId: photo.id, formJson: '{}' });
  await simulation.settle();

  expect(await listPhotoFiles(tablet)).toHaveLength(2);
});

test('every thumbnail is downloaded before the full images', async () => {
  const { phone, theme } = await simulation.startSyncedPair();
  for (let index = 0; index < 5; index += 1) await attachPhoto(phone, await addPlace(phone, theme));
  await simulation.settle();
  const laptop = await simulation.startSignedOutDevice();
  const getMedia = jest.spyOn(laptop.services.mediaStore, 'get');

  await simulation.signIn(laptop);

  const isThumbnail = getMedia.mock.calls.map(([ref]) => ref.includes('thumbnail'));
  expect(isThumbnail).toEqual([...Array(5).fill(true), ...Array(5).fill(false)]);
});

test('a failed download is retried', async () => {
  const { phone, tablet, place } = await simulation.startSyncedPair();
  jest.spyOn(tablet.services.mediaStore, 'get').mockRejectedValueOnce(new Error('Failed'));
  await attachPhoto(phone, place);
  await simulation.settle();
  expect(getSyncState(tablet).status).toBe('syncing');

  await simulation.clock.advanceTime(1000);

  expect(await listPhotoFiles(tablet)).toHaveLength(2);
});

test('a photo whose bytes are not in the cloud does not keep a device syncing', async () => {
  const { phone, place } = await simulation.startSyncedPair();
  await attachPhoto(phone, place);
  await simulation.settle();
  simulation.server.getMedia(UID).clear();

  const laptop = await simulation.startDevice();

  expect(getSyncState(laptop).status).toBe('synced');
});

describe('with the file-system MediaStore', () => {
  async function attachPhotoWith(settings) {
    const files = createFakeFiles();
    const mediaStore = createFileMediaStore({ files, clock: simulation.clock, ...settings });
    const phone = await simulation.startDevice({ files, mediaStore });
    const { id } = await addPlace(phone, await addTheme(phone));
    await attachPhoto(phone, { id });
    await simulation.settle();
    return { phone, mediaStore, getPhoto: (app = phone) => getPlace(app, id).photo };
  }

  test('a slow upload is pending, and publishes its ref only when it has finished', async () => {
    const { phone, getPhoto } = await attachPhotoWith({ delayMs: 20000 });
    expect(getPhoto()).toMatchObject({ uploadState: 'pending', remoteAssetRef: null });
    expect(getSyncState(phone)).toMatchObject({ status: 'syncing', pendingCount: 1 });

    await simulation.clock.advanceTime(40000);

    expect(getPhoto()).toMatchObject({
      uploadState: 'uploaded',
      remoteAssetRef: expect.any(String),
    });
  });

  test('a failed upload is reported, and the photo stays local', async () => {
    const { phone, getPhoto } = await attachPhotoWith({ shouldFail: true });

    expect(getPhoto().uploadState).toBe('failed');
    expect(getSyncState(phone).error.code).toBe('cloud/offline');
    expect(await listPhotoFiles(phone)).toHaveLength(2);
  });

  test('a failed upload is retried later', async () => {
    const { phone, mediaStore, getPhoto } = await attachPhotoWith({ shouldFail: true });

    mediaStore.configure({ shouldFail: false });
    await simulation.clock.advanceTime(1000);

    expect(getPhoto().uploadState).toBe('uploaded');
    expect(getSyncState(phone)).toMatchObject({ status: 'synced', error: null });
  });

  test('a failed upload is retried after a restart', async () => {
    const { phone, mediaStore, getPhoto } = await attachPhotoWith({ shouldFail: true });

    mediaStore.configure({ shouldFail: false });
    const restartedPhone = await simulation.restartDevice(phone);

    expect(getPhoto(restartedPhone).uploadState).toBe('uploaded');
  });
});
