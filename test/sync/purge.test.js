import { millisecondsInDay } from 'date-fns/constants';

import { discardDraft, saveDraft } from '../../src/store/draftActions';
import { deletePlaces } from '../../src/store/placeActions';
import { restorePlaces, restoreTheme } from '../../src/store/restoreActions';
import { deleteTheme, saveTheme } from '../../src/store/themeActions';
import { addPlace, addTheme, getCollection, getPlace } from '../support/factories';
import { attachPhoto } from '../support/photos';
import { UID, createSimulation } from '../support/sync/createSimulation';
import {
  editPlace,
  expectConvergence,
  getPlaceEntry,
  getSyncedRecords,
  listPhotoFiles,
} from '../support/sync/devices';

let simulation;

beforeEach(() => {
  simulation = createSimulation();
});

async function purgeAfterDays(app, dayCount) {
  await simulation.settle();
  simulation.skipDays(dayCount);
  await simulation.enterForeground(app);
}

const getStoredText = (app) => [...app.services.keyValueStore.entries.values()].join();
const listUnpurgedKeys = (app) =>
  Object.entries(getSyncedRecords(app))
    .filter(([, record]) => !record.purged)
    .map(([key]) => key);

describe('on a device that has never synced', () => {
  let phone;
  let theme;
  let place;

  beforeEach(async () => {
    phone = await simulation.startSignedOutDevice();
    theme = await addTheme(phone, { fields: { Drink: 'text' } });
    place = await addPlace(phone, theme, { values: { Drink: 'Flat white' } });
    await attachPhoto(phone, place);
  });

  test('a deleted place is intact after 29 days', async () => {
    await deletePlaces(phone, [place.id]);
    await purgeAfterDays(phone, 29);

    await restorePlaces(phone, [place.id]);

    expect(getPlace(phone, place.id).fieldValues).toEqual(place.fieldValues);
    expect(await listPhotoFiles(phone)).toHaveLength(2);
  });

  test('a deleted place is erased with its values and photo after 30 days', async () => {
    await deletePlaces(phone, [place.id]);

    await purgeAfterDays(phone, 30);

    expect(getStoredText(phone)).not.toMatch(/Fábrica|Flat white/);
    expect(await listPhotoFiles(phone)).toEqual([]);
  });

  test('the purge also runs at launch', async () => {
    await deletePlaces(phone, [place.id]);
    await simulation.settle();
    simulation.skipDays(30);

    expect(getStoredText(await simulation.restartDevice(phone))).not.toContain('Fábrica');
  });

  test('the stub keeps the version of the tombstone, and is uploaded at sign-in', async () => {
    await deletePlaces(phone, [place.id]);
    const { id, updatedAt, changeTag } = getPlaceEntry(phone, place.id).place;
    await purgeAfterDays(phone, 30);

    await simulation.signIn(phone);

    expect(simulation.server.findRecord(UID, 'place', id)).toEqual({
      id,
      updatedAt,
      changeTag,
      deleted: true,
      purged: true,
    });
  });

  test('a deleted theme is erased with its fields and places', async () => {
    await deleteTheme(phone, theme.id);

    await purgeAfterDays(phone, 30);

    expect(listUnpurgedKeys(phone)).toEqual([]);
  });

  test('a deleted theme is kept while a place refers to it', async () => {
    await deleteTheme(phone, theme.id);
    await editPlace(phone, place.id, { rating: 5 });
    await purgeAfterDays(phone, 30);

    await restoreTheme(phone, theme.id);

    expect(getCollection(phone).themeById.get(theme.id).fields).toEqual(theme.fields);
  });

  test('a deleted field is erased with its values', async () => {
    await saveTheme(phone, { ...theme, fields: [] }, theme);

    await purgeAfterDays(phone, 30);

    expect(getStoredText(phone)).not.toMatch(/Drink|Flat white/);
  });

  describe('a draft', () => {
    beforeEach(() =>
      saveDraft(phone, { id: place.id, isNewPlace: false, photoId: null, formJson: '{}' }),
    );

    test('that was discarded becomes a stub', async () => {
      await discardDraft(phone, { id: place.id, formJson: '{}' });

      await purgeAfterDays(phone, 30);

      expect(getPlaceEntry(phone, place.id).draft.purged).toBe(true);
    });

    test('that is unfinished is kept', async () => {
      await purgeAfterDays(phone, 365);

      expect(getCollection(phone).draftById.has(place.id)).toBe(true);
    });
  });

  test('a removed photo is erased 30 days after the purge first finds it unused', async () => {
    await editPlace(phone, place.id, { photoId: null });
    await purgeAfterDays(phone, 0);

    await purgeAfterDays(phone, 29);
    expect(await listPhotoFiles(phone)).toHaveLength(2);

    await purgeAfterDays(phone, 1);
    expect(await listPhotoFiles(phone)).toEqual([]);
  });

  test('a removed photo that is used again is kept', async () => {
    const { photoId } = getPlace(phone, place.id);
    await editPlace(phone, place.id, { photoId: null });
    await purgeAfterDays(phone, 0);

    await editPlace(phone, place.id, { photoId });
    await purgeAfterDays(phone, 60);

    expect(await listPhotoFiles(phone)).toHaveLength(2);
  });

  test('a file without a record is removed, but not when it is first seen', async () => {
    const { files } = phone.services;
    await files.writeBytes(files.getDocumentUri('photos/orphan.jpg'), [1]);

    await purgeAfterDays(phone, 0);
    expect(await listPhotoFiles(phone)).toHaveLength(3);

    await purgeAfterDays(phone, 1);
    expect(await listPhotoFiles(phone)).toHaveLength(2);
  });
});

describe('with sync on', () => {
  let phone;
  let tablet;
  let place;

  beforeEach(async () => {
    ({ phone, tablet, place } = await simulation.startSyncedPair());
    await attachPhoto(phone, place);
    await simulation.settle();
  });

  test('a deleted place is erased in the cloud and on the other device', async () => {
    await deletePlaces(phone, [place.id]);

    await purgeAfterDays(phone, 30);

    expectConvergence([phone, tablet]);
    expect(getStoredText(tablet)).not.toMatch(/Fábrica|Flat white/);
    expect(simulation.server.getMedia(UID).size).toBe(0);
    expect(await listPhotoFiles(tablet)).toEqual([]);
  });

  test('a clock that jumps ahead during a session expires nothing', async () => {
    await deletePlaces(phone, [place.id]);
    await simulation.settle();
    const { server, clock } = simulation;
    const listRecords = server.listRecords;
    // The pull comes after the heartbeat and before the purge.
    jest.spyOn(server, 'listRecords').mockImplementation((...parameters) => {
      phone.services.clock.now = () => clock.now() + 365 * millisecondsInDay;
      return listRecords(...parameters);
    });

    await simulation.enterForeground(phone);

    expect(getStoredText(phone)).toContain('Fábrica');
  });

  test('a deletion made after the clock was set back still has its 30 days', async () => {
    await purgeAfterDays(phone, 60);
    phone.services.clock.now = () => simulation.clock.now() - 365 * millisecondsInDay;
    await deletePlaces(phone, [place.id]);

    await purgeAfterDays(tablet, 29);

    expect(getStoredText(tablet)).toContain('Fábrica');
  });

  test('values and photo stay until the cloud has accepted the stub', async () => {
    await deletePlaces(phone, [place.id]);
    await simulation.settle();
    simulation.server.refusedIds.add(place.id);

    await purgeAfterDays(phone, 30);

    expect(getPlaceEntry(phone, place.id)).toMatchObject({
      place: { purged: true },
      fieldValues: [{ value: 'Flat white' }],
    });
    expect(simulation.server.getMedia(UID).size).toBe(2);
  });

  test('an edit from before the deletion does not bring a purged place back', async () => {
    await simulation.setOnline(tablet, false);
    await editPlace(tablet, place.id, { name: 'Stale' });
    await simulation.settle();
    await deletePlaces(phone, [place.id]);
    await purgeAfterDays(phone, 30);

    await simulation.setOnline(tablet, true);

    expectConvergence([phone, tablet]);
    expect(getCollection(tablet).places).toEqual([]);
  });

  test('a restore made offline beats the purge, with values and photo', async () => {
    await deletePlaces(phone, [place.id]);
    await simulation.settle();
    await simulation.setOnline(tablet, false);
    await restorePlaces(tablet, [place.id]);
    await purgeAfterDays(phone, 30);

    await simulation.setOnline(tablet, true);

    expectConvergence([phone, tablet]);
    expect(getPlace(phone, place.id).fieldValues).toMatchObject([{ value: 'Flat white' }]);
    expect(await listPhotoFiles(phone)).toHaveLength(2);
  });

  async function loseEditOnTablet(edit) {
    await simulation.setOnline(tablet, false);
    await edit();
    await simulation.settle();
    await editPlace(phone, place.id, { name: 'Winner' });
    await simulation.setOnline(tablet, true);
  }

  test('the photo of a kept version survives a purge on another device', async () => {
    await loseEditOnTablet(() => attachPhoto(tablet, place));
    await purgeAfterDays(phone, 0);

    await purgeAfterDays(phone, 30);

    expectConvergence([phone, tablet]);
    expect(await listPhotoFiles(tablet)).toHaveLength(4);
    expect(simulation.server.getMedia(UID).size).toBe(4);
  });

  test('a kept version is erased with its place', async () => {
    await loseEditOnTablet(() => editPlace(tablet, place.id, { name: 'Loser' }));
    await deletePlaces(phone, [place.id]);

    await purgeAfterDays(tablet, 30);

    expect(getStoredText(tablet)).not.toContain('Loser');
  });
});
