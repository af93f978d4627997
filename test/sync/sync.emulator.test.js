import { randomUUID } from 'node:crypto';

import { saveDraft } from '../../src/store/draftActions';
import { deletePlaces } from '../../src/store/placeActions';
import { deleteCloudData, turnOnSync } from '../../src/store/syncActions';
import { addManyPlaces } from '../support/addManyPlaces';
import { addPlace, addTheme, getCollection, getPlace } from '../support/factories';
import { attachPhoto } from '../support/photos';
import { createEmulatorServices, startEmulatorProxy } from '../support/sync/createEmulatorServices';
import {
  editPlace,
  expectConvergence,
  getPlaceEntry,
  getSyncState,
  launchApp,
  readDocumentFile,
  stopApp,
  waitForStatus,
} from '../support/sync/devices';
import { waitForState } from '../support/waitForState';

let subject;

beforeEach(() => {
  subject = randomUUID();
});

async function signIn(app) {
  await turnOnSync(app);
  await waitForStatus(app, 'synced');
  return app;
}

const startSignedOutDevice = (ports) => launchApp(createEmulatorServices({ subject, ports }));
const startDevice = async (ports) => signIn(await startSignedOutDevice(ports));

function waitForPlace(app, placeId, predicate = Boolean) {
  return waitForState(app.collectionStore, ({ placeById }) => predicate(placeById.get(placeId)));
}

async function waitUntilSynced(apps) {
  for (const app of apps) await waitForStatus(app, 'synced');
}

test('every kind of record passes the rules and reaches a device that signs in later', async () => {
  const phone = await startSignedOutDevice();
  const theme = await addTheme(phone, { fields: { 'Terrace?': 'toggle', Price: 'number' } });
  const place = await addPlace(phone, theme, { values: { 'Terrace?': true, Price: 2.5 } });
  await attachPhoto(phone, place);
  await saveDraft(phone, { id: place.id, isNewPlace: false, photoId: null, formJson: '{}' });
  await addManyPlaces(phone, theme, 250);
  await signIn(phone);

  const tablet = await startDevice();

  expect(getCollection(tablet).places).toHaveLength(251);
  expectConvergence([phone, tablet]);
});

test('a photo reaches the other device byte for byte', async () => {
  const [phone, tablet] = [await startDevice(), await startDevice()];
  const place = await addPlace(phone, await addTheme(phone));

  const { localUri } = await attachPhoto(phone, place);
  await waitForPlace(tablet, place.id, (view) => view?.photo?.localUri);

  expect(await readDocumentFile(tablet, localUri)).toEqual(await readDocumentFile(phone, localUri));
});

test('the later of two concurrent edits wins, and the earlier one is kept', async () => {
  const [phone, tablet] = [await startDevice(), await startDevice()];
  const place = await addPlace(phone, await addTheme(phone));
  await waitForPlace(tablet, place.id);

  tablet.services.network.setOnline(false);
  await editPlace(tablet, place.id, { name: 'Earlier' });
  await editPlace(phone, place.id, { rating: 1 });
  await waitForStatus(phone, 'synced');
  await editPlace(phone, place.id, { name: 'Later' });
  await waitForStatus(phone, 'synced');
  tablet.services.network.setOnline(true);
  await waitForStatus(tablet, 'synced');

  expect(getPlace(tablet, place.id)).toMatchObject({
    name: 'Later',
    keptVersion: { name: 'Earlier' },
  });
});

test('a record that the rules refuse is set aside while the rest of its batch uploads', async () => {
  const phone = await startSignedOutDevice();
  await addManyPlaces(phone, await addTheme(phone), 30);
  const { id: invalidId, name } = getCollection(phone).places[0];
  await phone.database.transact((transaction) =>
    transaction.putRecord('place', { ...getPlaceEntry(phone, invalidId).place, rating: 9 }),
  );

  await turnOnSync(phone);
  await waitForState(phone.syncStore, ({ pendingCount }) => pendingCount === 1);

  expect(getSyncState(phone).rejectedRecords).toEqual([{ entity: 'place', id: invalidId, name }]);
});

test('the rules accept the stubs of a purged place and of its value', async () => {
  const phone = await startDevice();
  const theme = await addTheme(phone, { fields: { Order: 'text' } });
  const { id } = await addPlace(phone, theme, { values: { Order: 'Flat white' } });
  const expiredPlace = { ...getPlaceEntry(phone, id).place, id: randomUUID() };
  await phone.database.transact((transaction) => {
    const tombstone = { ...expiredPlace, deleted: true, updatedAt: '2020-01-01T00:00:00.000Z' };
    transaction.putRecord('place', tombstone);
    transaction.markDirty('place', tombstone);
    const [fieldId, placeId] = [theme.fields[0].id, tombstone.id];
    transaction.editRecord('fieldValue', {
      id: `${placeId}_${fieldId}`,
      placeId,
      fieldId,
      value: 'Tea',
    });
  });
  await waitForStatus(phone, 'synced');

  phone.services.lifecycle.setForeground(true);
  const isValuePurged = () => getPlaceEntry(phone, expiredPlace.id).fieldValues[0].purged;
  await waitForState(phone.collectionStore, isValuePurged);
  await waitForStatus(phone, 'synced');

  const tablet = await startDevice();
  expect(getPlaceEntry(tablet, expiredPlace.id)).toMatchObject({
    place: { purged: true },
    fieldValues: [{ purged: true }],
  });
});

test('a deletion reaches the other device', async () => {
  const [phone, tablet] = [await startDevice(), await startDevice()];
  const place = await addPlace(phone, await addTheme(phone));
  await waitForPlace(tablet, place.id);

  await deletePlaces(phone, [place.id]);
  await waitForPlace(tablet, place.id, (view) => !view);

  await waitUntilSynced([phone, tablet]);
  expectConvergence([phone, tablet]);
});

test('after cloud data is deleted, signing in again uploads places and photos anew', async () => {
  const phone = await startDevice();
  const place = await addPlace(phone, await addTheme(phone));
  const { localUri } = await attachPhoto(phone, place);
  await waitForStatus(phone, 'synced');

  await deleteCloudData(phone);
  await signIn(phone);
  const tablet = await startDevice();

  expect(await readDocumentFile(tablet, localUri)).toEqual(await readDocumentFile(phone, localUri));
  expectConvergence([phone, tablet]);
});

test('a link that drops data silently reads as offline, and the edit arrives afterwards', async () => {
  const proxy = await startEmulatorProxy('firestore');
  const [phone, tablet] = [await startDevice({ firestore: proxy.port }), await startDevice()];
  const theme = await addTheme(phone);
  await waitForStatus(phone, 'synced');

  proxy.setMode('drop');
  const place = await addPlace(phone, theme);
  await waitForStatus(phone, 'offline');
  proxy.setMode('forward');
  await waitForPlace(tablet, place.id);

  await waitUntilSynced([phone, tablet]);
  expectConvergence([phone, tablet]);
});

test('a backlog of several pages is fetched whole, although a batch shares one stamp', async () => {
  const phone = await startSignedOutDevice();
  await addManyPlaces(phone, await addTheme(phone), 650);
  await signIn(phone);
  // A device has one connection at a time.
  stopApp(phone);
  const { cloud } = phone.services;
  const connection = await cloud.openConnection(await cloud.restoreSession());

  const documents = await connection.fetchBacklog('place', 0, Date.now());

  expect(documents.map((document) => document.data().id).sort()).toEqual(
    [...getCollection(phone).placeById.keys()].sort(),
  );
});
