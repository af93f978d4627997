import { act, fireEvent, screen } from '@testing-library/react-native';

import { formatCoordinates } from '../../../src/domain/geo';
import { getRegionAround } from '../../../src/domain/regions';
import { addPlace, getCollection } from '../../support/factories';
import { FAKE_GEOCODER_RESULTS } from '../../support/fakes/createFakeGeocoder';
import { createFakeLocation } from '../../support/fakes/createFakeLocation';
import { createFakeViews } from '../../support/fakes/createFakeViews';
import { fireMapEvent } from '../../support/mapView';
import { enterText, flushUpdates, press } from '../../support/renderApp';
import {
  OFFLINE_MESSAGE,
  SEARCH_LABEL,
  finishDebounce,
  openPicker,
  savePinnedPlace,
  searchAddress,
  setOnline,
} from './pickerActions';

const [FLORE, CENTRAL] = FAKE_GEOCODER_RESULTS;
const RIVOLI = { latitude: 48.8556, longitude: 2.3601 };
const EIFFEL_TOWER = { latitude: 48.8584, longitude: 2.2945 };

let app;
let services;

describe('suggestions', () => {
  beforeEach(async () => {
    ({ app, services } = await openPicker());
  });

  test('a chosen suggestion becomes the location of the place', async () => {
    await searchAddress(app, 'café');

    await press(/^Café de Flore/);

    const { latitude, longitude, address } = FLORE;
    expect(await savePinnedPlace(app)).toMatchObject({ latitude, longitude, address });
  });

  test('the map moves to a chosen suggestion', async () => {
    await searchAddress(app, 'café');

    await press(/^Café Central/);

    expect(services.views.mapHandle.animateToRegion).toHaveBeenCalledWith(getRegionAround(CENTRAL));
  });

  test('credit OpenStreetMap', async () => {
    await searchAddress(app, 'café');

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('are requested once for a burst of typing', async () => {
    await enterText(SEARCH_LABEL, 'c');
    await enterText(SEARCH_LABEL, 'ca');
    await searchAddress(app, 'caf');

    expect(services.geocoder.searchAddress.mock.calls.map(([query]) => query)).toEqual(['caf']);
  });

  test('are biased to the visible region', async () => {
    await fireMapEvent('regionChangeComplete', getRegionAround(RIVOLI, 0.2));

    await searchAddress(app, 'café');

    expect(services.geocoder.searchAddress).toHaveBeenCalledWith('café', { near: RIVOLI });
  });

  test('are not biased while the whole world is visible', async () => {
    await searchAddress(app, 'café');

    expect(services.geocoder.searchAddress).toHaveBeenCalledWith('café', { near: null });
  });

  test('are not replaced by a late reply to an earlier query', async () => {
    const earlierResponse = services.geocoder.deferNextResponse();
    await searchAddress(app, 'caf');
    await searchAddress(app, 'café');

    await act(async () => earlierResponse.resolve([]));

    expect(screen.getByText(FLORE.name)).toBeOnTheScreen();
  });

  test('say when nothing matches', async () => {
    services.geocoder.searchAddress.mockResolvedValue([]);

    await searchAddress(app, 'zzz');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('need a connection while offline', async () => {
    await setOnline(app, false);

    await enterText(SEARCH_LABEL, 'café');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('arrive once the connection returns', async () => {
    await setOnline(app, false);
    await searchAddress(app, 'café');

    await setOnline(app, true);
    await finishDebounce(app);

    expect(screen.getByText(FLORE.name)).toBeOnTheScreen();
  });

  test('can be retried after a refusal', async () => {
    services.geocoder.setAvailable(false);
    await searchAddress(app, 'café');
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    services.geocoder.setAvailable(true);
    await press('Try again');
    await finishDebounce(app);

    expect(screen.getByText(FLORE.name)).toBeOnTheScreen();
  });

  test('close on a tap on the map', async () => {
    await searchAddress(app, 'café');

    await fireMapEvent('press');

    expect(screen.queryByText(FLORE.name)).toBeNull();
  });
});

describe('pasted text', () => {
  beforeEach(async () => {
    ({ app, services } = await openPicker());
  });

  test('coordinates set the pin while offline', async () => {
    await setOnline(app, false);
    await enterText(SEARCH_LABEL, '48.8584, 2.2945');

    await press(/^Drop a pin here/);

    expect(await savePinnedPlace(app)).toMatchObject({ ...EIFFEL_TOWER, address: null });
  });

  test("the keyboard's search key sets the pin of a map link", async () => {
    await enterText(SEARCH_LABEL, 'https://maps.apple.com/?ll=48.8584,2.2945&q=Eiffel+Tower');

    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
    await flushUpdates();

    expect(screen.getByText(formatCoordinates(EIFFEL_TOWER))).toBeOnTheScreen();
  });

  test('a short link is explained and not sent to the geocoder', async () => {
    await searchAddress(app, 'https://maps.app.goo.gl/abc123');

    expect(screen.getByText('Short links don’t include the location')).toBeOnTheScreen();
    expect(services.geocoder.searchAddress).not.toHaveBeenCalled();
  });

  test('a short link offers a search for the name that was shared with it', async () => {
    await enterText(SEARCH_LABEL, 'Café de Flore https://maps.app.goo.gl/abc123');

    await press('Search for “Café de Flore”');
    await finishDebounce(app);

    expect(screen.getByText(FLORE.address)).toBeOnTheScreen();
  });

  test('a full link without a position is explained', async () => {
    await enterText(SEARCH_LABEL, 'https://maps.google.com/?cid=1234');

    expect(screen.getByText('This link doesn’t include the location')).toBeOnTheScreen();
  });
});

test('search sets a location in a build without map tiles', async () => {
  const { app } = await openPicker({ views: createFakeViews({ hasMapTiles: false }) });
  await searchAddress(app, 'café');

  await press(/^Café de Flore/);

  expect(await savePinnedPlace(app)).toMatchObject({ address: FLORE.address });
});

test('a search starts near the place that was just added to the theme', async () => {
  const { app, services } = await openPicker({
    location: createFakeLocation({ permission: 'granted' }),
  });
  await press('Close');
  await act(() => addPlace(app, getCollection(app).themes[0], RIVOLI));
  await press('Search or drop a pin');
  await searchAddress(app, 'Flore');

  expect(services.geocoder.searchAddress).toHaveBeenCalledWith('Flore', { near: RIVOLI });
});
