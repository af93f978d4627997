import { randomUUID } from 'node:crypto';

import { readFieldValue } from '../../src/domain/fieldValues';
import { UNSORTED_THEME } from '../../src/store/collectionViews';
import { discardDraft, saveDraft } from '../../src/store/draftActions';
import { dismissKeptVersion, restoreKeptVersion } from '../../src/store/keptVersionActions';
import { deletePlaces, savePlace } from '../../src/store/placeActions';
import { restorePlaces } from '../../src/store/restoreActions';
import { deleteTheme, saveTheme } from '../../src/store/themeActions';
import { addPlace, getCollection, getPlace } from '../support/factories';
import { attachPhoto } from '../support/photos';
import { createSimulation } from '../support/sync/createSimulation';
import { editPlace, expectConvergence, getPlaceEntry } from '../support/sync/devices';

let simulation;
let phone;
let tablet;
let theme;
let place;

beforeEach(async () => {
  simulation = createSimulation();
  ({ phone, tablet, theme, place } = await simulation.startSyncedPair());
});

/** Runs `actEarlier` and then `actLater` while `offlineApp` hears of nothing. */
async function actConcurrently(offlineApp, actEarlier, actLater) {
  await simulation.setOnline(offlineApp, false);
  await actEarlier();
  await simulation.settle();
  await actLater();
  await simulation.settle();
  await simulation.setOnline(offlineApp, true);
  expectConvergence([phone, tablet]);
}

const createRename = (app, name) => () => editPlace(app, place.id, { name });

describe('two edits of one place', () => {
  test('the later wins, and the offline device keeps its earlier one', async () => {
    await actConcurrently(phone, createRename(phone, 'Earlier'), createRename(tablet, 'Later'));

    expect(getPlace(phone, place.id)).toMatchObject({
      name: 'Later',
      keptVersion: { name: 'Earlier' },
    });
    expect(getPlace(tablet, place.id).keptVersion).toBeNull();
  });

  test('an edit that had reached the cloud is kept when it loses', async () => {
    await actConcurrently(tablet, createRename(phone, 'Earlier'), createRename(tablet, 'Later'));

    expect(getPlace(phone, place.id).keptVersion.name).toBe('Earlier');
  });

  test('sequential edits keep no version', async () => {
    await editPlace(phone, place.id, { name: 'First' });
    await simulation.settle();
    await editPlace(tablet, place.id, { name: 'Second' });
    await simulation.settle();

    expect(getPlace(phone, place.id)).toMatchObject({ name: 'Second', keptVersion: null });
  });

  test('restoring the kept version makes it the latest on both devices', async () => {
    await actConcurrently(phone, createRename(phone, 'Earlier'), createRename(tablet, 'Later'));

    await restoreKeptVersion(phone, place.id);
    await simulation.settle();

    for (const app of [phone, tablet]) {
      expect(getPlace(app, place.id)).toMatchObject({ name: 'Earlier', keptVersion: null });
    }
  });

  test('dismissing the kept version leaves the winner', async () => {
    await actConcurrently(phone, createRename(phone, 'Earlier'), createRename(tablet, 'Later'));

    await dismissKeptVersion(phone, place.id);

    expect(getPlace(phone, place.id)).toMatchObject({ name: 'Later', keptVersion: null });
  });

  test('a second lost edit does not overwrite the first', async () => {
    await actConcurrently(phone, createRename(phone, 'Lost 1'), createRename(tablet, 'Won 1'));
    await actConcurrently(phone, createRename(phone, 'Lost 2'), createRename(tablet, 'Won 2'));

    await dismissKeptVersion(phone, place.id);

    expect(getPlace(phone, place.id).keptVersion.name).toBe('Lost 1');
  });

  test('a save applies only its own changes on top of an edit that arrived meanwhile', async () => {
    await editPlace(tablet, place.id, { name: 'Renamed' });
    await simulation.settle();

    await editPlace(phone, place.id, { rating: 5 });
    await simulation.settle();

    expect(getPlace(tablet, place.id)).toMatchObject({ name: 'Renamed', rating: 5 });
  });

  test('the old photo remains when an edit wins over its replacement', async () => {
    const oldPhoto = await attachPhoto(phone, place);
    await simulation.settle();

    await actConcurrently(phone, () => attachPhoto(phone, place), createRename(tablet, 'Later'));

    expect(getPlace(phone, place.id).photo).toMatchObject({
      id: oldPhoto.id,
      localUri: oldPhoto.localUri,
    });
  });
});

describe('a deletion', () => {
  const deleteOnPhone = () => deletePlaces(phone, [place.id]);

  test('loses to a later edit, which brings the values back', async () => {
    await actConcurrently(tablet, deleteOnPhone, createRename(tablet, 'Later'));

    expect(getPlace(phone, place.id)).toMatchObject({
      name: 'Later',
      fieldValues: [{ value: 'Flat white' }],
    });
  });

  test('wins over an earlier edit, which is kept', async () => {
    await actConcurrently(tablet, createRename(tablet, 'Earlier'), deleteOnPhone);

    expect(getPlace(tablet, place.id)).toBeUndefined();
    expect(getPlaceEntry(tablet, place.id).keptVersion.name).toBe('Earlier');
  });

  test('is undone with values and photo on a device that never saw the place', async () => {
    const photo = await attachPhoto(phone, place);
    await deleteOnPhone();
    await simulation.settle();
    const laptop = await simulation.startDevice();

    await restorePlaces(laptop, [place.id]);

    expect(getPlace(laptop, place.id)).toMatchObject({
      fieldValues: [{ value: 'Flat white' }],
      photo: { localUri: photo.localUri },
    });
  });
});

test('a place added to a theme that another device deleted is unsorted', async () => {
  const id = randomUUID();

  await actConcurrently(
    tablet,
    () => addPlace(tablet, theme, { id }),
    () => deleteTheme(phone, theme.id),
  );

  expect(getCollection(phone).placesByThemeId.get(UNSORTED_THEME.id)).toMatchObject([{ id }]);
});

test('a value written while its field changed type is hidden', async () => {
  const field = { ...theme.fields[0], type: 'number' };

  await actConcurrently(
    tablet,
    () => saveTheme(phone, { ...theme, fields: [field] }, theme),
    () => savePlace(tablet, { id: place.id, valueByFieldId: { [field.id]: 'Tea' } }),
  );

  expect(readFieldValue(getPlace(phone, place.id).fieldValues, field)).toBeNull();
});

describe('a draft', () => {
  const draft = { id: randomUUID(), isNewPlace: true, photoId: null, formJson: '{"name":"Fá"}' };

  beforeEach(async () => {
    await saveDraft(phone, draft);
    await simulation.settle();
  });

  test('reaches the other device', () => {
    expect(getCollection(tablet).draftById.get(draft.id)).toMatchObject(draft);
  });

  test.each([
    ['saved', () => addPlace(tablet, theme, { id: draft.id })],
    ['discarded', () => discardDraft(tablet, draft)],
  ])('ends on both devices once it is %s on one', async (_, endDraft) => {
    await endDraft();
    await simulation.settle();

    expect(getCollection(phone).draftById.size).toBe(0);
  });

  test('that is saved on two devices makes one place', async () => {
    const createSave = (app) => () => addPlace(app, theme, { id: draft.id });

    await actConcurrently(tablet, createSave(phone), createSave(tablet));

    expect(getCollection(phone).places.map(({ id }) => id)).toEqual([place.id, draft.id]);
  });
});

describe('a place restored from a backup', () => {
  let backupRecord;

  beforeEach(() => {
    backupRecord = getPlaceEntry(phone, place.id).place;
  });

  const restoreBackupRecord = (app) =>
    app.database.transact((transaction) => transaction.restoreRecord('place', backupRecord));

  test('stays restored when sign-in came before', async () => {
    await deletePlaces(phone, [place.id]);
    await simulation.settle();

    await restoreBackupRecord(await simulation.startDevice());
    await simulation.settle();

    expect(getPlace(phone, place.id)).toBeDefined();
  });

  test('stays restored when sign-in comes after', async () => {
    await deletePlaces(phone, [place.id]);
    const laptop = await simulation.startSignedOutDevice();

    await restoreBackupRecord(laptop);
    await simulation.signIn(laptop);

    expect(getPlace(phone, place.id)).toBeDefined();
  });

  test('does not replace a newer edit in the cloud', async () => {
    await editPlace(phone, place.id, { name: 'Newer' });
    const laptop = await simulation.startSignedOutDevice();

    await restoreBackupRecord(laptop);
    await simulation.signIn(laptop);

    expect(getPlace(laptop, place.id)).toMatchObject({ name: 'Newer', keptVersion: null });
  });

  test('keeps an edit that was made between the backup and the deletion', async () => {
    await editPlace(phone, place.id, { name: 'Newer' });
    await deletePlaces(phone, [place.id]);
    const laptop = await simulation.startSignedOutDevice();

    await restoreBackupRecord(laptop);
    await simulation.signIn(laptop);

    expect(getPlace(laptop, place.id).name).toBe('Newer');
  });

  test('can be deleted by another device afterwards', async () => {
    const laptop = await simulation.startSignedOutDevice();
    await restoreBackupRecord(laptop);
    await simulation.signIn(laptop);

    await deletePlaces(phone, [place.id]);
    await simulation.settle();

    expect(getPlace(laptop, place.id)).toBeUndefined();
  });
});
