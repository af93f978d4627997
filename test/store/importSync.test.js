import { deletePlaces } from '../../src/store/placeActions';
import { deleteTheme } from '../../src/store/themeActions';
import { getCollection, getPlace } from '../support/factories';
import { importFiles, listPlaces } from '../support/importing';
import { createSimulation } from '../support/sync/createSimulation';
import { editPlace, expectConvergence } from '../support/sync/devices';

const FILES = { 'Bars.csv': 'name,lat,lon,Wifi\nAnchor,48.5,2.5,yes' };
const IMPORTED_PLACE = { name: 'Anchor', themeName: 'Bars', values: { Wifi: true } };

/** Imports on the phone and runs `changeOnPhone`, then imports on a tablet that missed both. */
async function importOnBothDevices(changeOnPhone) {
  const simulation = createSimulation();
  const { phone, tablet } = await simulation.startSyncedPair();
  await simulation.setOnline(tablet, false);
  const { place, undo } = await importFiles(FILES, phone);
  await changeOnPhone(phone, place.id, { undo, simulation });
  await simulation.settle();

  await importFiles(FILES, tablet);
  await simulation.setOnline(tablet, true);
  await simulation.settle();
  expectConvergence([phone, tablet]);
  return { tablet, placeId: place.id };
}

describe('the same file imported on two devices', () => {
  test('makes one theme with one field and one place', async () => {
    const { tablet } = await importOnBothDevices(async () => {});
    const { themes, places } = getCollection(tablet);

    expect(themes.filter(({ name }) => name === 'Bars')).toMatchObject([
      { fields: [{ label: 'Wifi' }] },
    ]);
    expect(places.filter(({ name }) => name === 'Anchor')).toHaveLength(1);
  });

  test('keeps an edit, and raises no conflict', async () => {
    const { tablet, placeId } = await importOnBothDevices((app, id) =>
      editPlace(app, id, { rating: 5 }),
    );

    expect(getPlace(tablet, placeId)).toMatchObject({ rating: 5, keptVersion: null });
  });

  test('keeps a deletion', async () => {
    const { tablet, placeId } = await importOnBothDevices((app, id) => deletePlaces(app, [id]));

    expect(getPlace(tablet, placeId)).toBeUndefined();
  });

  test('keeps the second import when the first was undone', async () => {
    const { tablet } = await importOnBothDevices((app, id, { undo }) => undo());

    expect(listPlaces(tablet)[0]).toMatchObject(IMPORTED_PLACE);
  });

  test('keeps the second import when the first has been purged', async () => {
    const { tablet } = await importOnBothDevices(async (app, id, { simulation }) => {
      await deleteTheme(app, getPlace(app, id).themeId);
      await simulation.settle();
      for (const dayCount of [31, 1]) {
        simulation.skipDays(dayCount);
        await simulation.enterForeground(app);
      }
    });

    expect(listPlaces(tablet)[0]).toMatchObject(IMPORTED_PLACE);
  });
});

describe('an import that has synced', () => {
  let simulation;
  let phone;
  let tablet;
  let result;

  beforeEach(async () => {
    simulation = createSimulation();
    ({ phone, tablet } = await simulation.startSyncedPair());
    result = await importFiles(FILES, phone);
    await simulation.settle();
  });

  test('is removed from the other device when it is undone', async () => {
    await result.undo();
    await simulation.settle();

    expect(getPlace(tablet, result.place.id)).toBeUndefined();
  });

  test('is not purged for its old updatedAt', async () => {
    simulation.skipDays(31);
    await simulation.enterForeground(phone);

    expect(listPlaces(tablet)[0]).toMatchObject(IMPORTED_PLACE);
  });
});
