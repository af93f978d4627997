import { deletePlaces } from '../../src/store/placeActions';
import { getCollection, getPlace } from '../support/factories';
import { importFiles } from '../support/importing';
import { createSimulation } from '../support/sync/createSimulation';
import { editPlace, expectConvergence } from '../support/sync/devices';

const FILES = { 'Bars.csv': 'name,lat,lon,Wifi\nAnchor,48.5,2.5,yes' };

/** Imports on the phone and runs `changeOnPhone`, then imports on a tablet that missed both. */
async function importOnBothDevices(changeOnPhone) {
  const simulation = createSimulation();
  const { phone, tablet } = await simulation.startSyncedPair();
  await simulation.setOnline(tablet, false);
  const { place } = await importFiles(FILES, phone);
  await changeOnPhone(phone, place.id);
  await simulation.settle();

  await importFiles(FILES, tablet);
  await simulation.setOnline(tablet, true);
  await simulation.settle();
  expectConvergence([phone, tablet]);
  return { tablet, placeId: place.id };
}

describe('the same file imported on two devices', () => {
  it('makes one theme with one field and one place', async () => {
    const { tablet } = await importOnBothDevices(async () => {});
    const { themes, places } = getCollection(tablet);

    expect(themes.filter(({ name }) => name === 'Bars')).toMatchObject([
      { fields: [{ label: 'Wifi' }] },
    ]);
    expect(places.filter(({ name }) => name === 'Anchor')).toHaveLength(1);
  });

  it('keeps an edit, and raises no conflict', async () => {
    const { tablet, placeId } = await importOnBothDevices((app, id) =>
      editPlace(app, id, { rating: 5 }),
    );

    expect(getPlace(tablet, placeId)).toMatchObject({ rating: 5, keptVersion: null });
  });

  it('keeps a deletion', async () => {
    const { tablet, placeId } = await importOnBothDevices((app, id) => deletePlaces(app, [id]));

    expect(getPlace(tablet, placeId)).toBeUndefined();
  });
});
