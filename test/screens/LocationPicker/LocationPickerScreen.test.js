import { act, fireEvent, screen } from '@testing-library/react-native';

import { formatCoordinates } from '../../../src/domain/geo';
import { getRegionAround } from '../../../src/domain/regions';
import { addPlace, addTheme, createTestApp, getCollection } from '../../support/factories';
import {
  FAKE_GEOCODER_ADDRESS,
  FAKE_GEOCODER_RESULTS,
} from '../../support/fakes/createFakeGeocoder';
import { createFakeLocation } from '../../support/fakes/createFakeLocation';
import { createFakeViews } from '../../support/fakes/createFakeViews';
import { createManualClock } from '../../support/fakes/createManualClock';
import { enterText, flushUpdates, press, renderApp } from '../../support/renderApp';

const SEARCH_LABEL = 'Search an address or name';
const OFFLINE_MESSAGE = 'Search needs a connection';
const [FLORE, CENTRAL] = FAKE_GEOCODER_RESULTS;
const RIVOLI = { latitude: 48.8556, longitude: 2.3601 };
const EIFFEL_TOWER = { latitude: 48.8584, longitude: 2.2945 };

let app;
let services;

async function openPicker(serviceOverrides) {
  const storedApp = await createTestApp({ clock: createManualClock(), ...serviceOverrides });
  await addTheme(storedApp, { name: 'Cafés' });
  ({ app, services } = await renderApp(storedApp.services));
  await press('Cafés, 0 places');
  await press('Add place');
  await enterText('Name', 'Favourite');
  await press('Search or drop a pin');
}

function finishDebounce() {
  return act(() => services.clock.advanceTime(300));
}

async function searchFor(text) {
  await enterText(SEARCH_LABEL, text);
  await finishDebounce();
}

function fireMapEvent(name, value) {
  fireEvent(screen.getByTestId('map-view'), name, value);
  return flushUpdates();
}

function dragPin(position) {
  fireEvent(screen.getByTestId('map-marker-pin'), 'dragEnd', position);
  return flushUpdates();
}

async function setOnline(isOnline) {
  await act(async () => services.network.setOnline(isOnline));
}

async function confirmAndSave() {
  await press('Confirm location');
  await press('Save place');
  return getCollection(app).places[0];
}

describe('suggestions', () => {
  beforeEach(() => openPicker());

  test('a chosen suggestion becomes the location of the place', async () => {
    await searchFor('café');

    await press(/^Café de Flore/);

    const { latitude, longitude, address } = FLORE;
    expect(await confirmAndSave()).toMatchObject({ latitude, longitude, address });
  });

  test('the map moves to a chosen suggestion', async () => {
    await searchFor('café');

    await press(/^Café Central/);

    expect(services.views.mapHandle.animateToRegion).toHaveBeenCalledWith(getRegionAround(CENTRAL));
  });

  test('credit OpenStreetMap', async () => {
    await searchFor('café');

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('are requested once for a burst of typing', async () => {
    await enterText(SEARCH_LABEL, 'c');
    await enterText(SEARCH_LABEL, 'ca');
    await searchFor('caf');

    expect(services.geocoder.searchAddress.mock.calls.map(([query]) => query)).toEqual(['caf']);
  });

  test('are biased to the visible region', async () => {
    await fireMapEvent('regionChangeComplete', getRegionAround(RIVOLI, 0.2));

    await searchFor('café');

    expect(services.geocoder.searchAddress).toHaveBeenCalledWith('café', { near: RIVOLI });
  });

  test('are not biased while the whole world is visible', async () => {
    await searchFor('café');

    expect(services.geocoder.searchAddress).toHaveBeenCalledWith('café', { near: null });
  });

  test('are not replaced by a late reply to an earlier query', async () => {
    const earlierResponse = services.geocoder.deferNextResponse();
    await searchFor('caf');
    await searchFor('café');

    await act(async () => earlierResponse.resolve([]));

    expect(screen.getByText(FLORE.name)).toBeOnTheScreen();
  });

  test('say when nothing matches', async () => {
    services.geocoder.searchAddress.mockResolvedValue([]);

    await searchFor('zzz');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('need a connection while offline', async () => {
    await setOnline(false);

    await enterText(SEARCH_LABEL, 'café');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('arrive once the connection returns', async () => {
    await setOnline(false);
    await searchFor('café');

    await setOnline(true);
    await finishDebounce();

    expect(screen.getByText(FLORE.name)).toBeOnTheScreen();
  });

  test('can be retried after a refusal', async () => {
    services.geocoder.setAvailable(false);
    await searchFor('café');
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    services.geocoder.setAvailable(true);
    await press('Try again');
    await finishDebounce();

    expect(screen.getByText(FLORE.name)).toBeOnTheScreen();
  });

  test('close on a tap on the map', async () => {
    await searchFor('café');

    await fireMapEvent('press');

    expect(screen.queryByText(FLORE.name)).toBeNull();
  });
});

describe('pasted text', () => {
  beforeEach(() => openPicker());

  test('coordinates place the pin while offline', async () => {
    await setOnline(false);
    await enterText(SEARCH_LABEL, '48.8584, 2.2945');

    await press(/^Drop a pin here/);

    expect(await confirmAndSave()).toMatchObject({ ...EIFFEL_TOWER, address: null });
  });

  test("the keyboard's search key places the pin of a map link", async () => {
    await enterText(SEARCH_LABEL, 'https://maps.apple.com/?ll=48.8584,2.2945&q=Eiffel+Tower');

    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
    await flushUpdates();

    expect(screen.getByText(formatCoordinates(EIFFEL_TOWER))).toBeOnTheScreen();
  });

  test('a short link is explained and not sent to the geocoder', async () => {
    await searchFor('https://maps.app.goo.gl/abc123');

    expect(screen.getByText('Short links don’t include the location')).toBeOnTheScreen();
    expect(services.geocoder.searchAddress).not.toHaveBeenCalled();
  });

  test('a short link offers a search for the name that was shared with it', async () => {
    await enterText(SEARCH_LABEL, 'Café de Flore https://maps.app.goo.gl/abc123');

    await press('Search for “Café de Flore”');
    await finishDebounce();

    expect(screen.getByText(FLORE.address)).toBeOnTheScreen();
  });

  test('a full link without a position is explained', async () => {
    await enterText(SEARCH_LABEL, 'https://maps.google.com/?cid=1234');

    expect(screen.getByText('This link doesn’t include the location')).toBeOnTheScreen();
  });
});

describe('the pin', () => {
  beforeEach(() => openPicker());

  test('is required to confirm', () => {
    expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
  });

  test('drops on a long press and gets its address', async () => {
    await fireMapEvent('longPress', RIVOLI);

    expect(await confirmAndSave()).toMatchObject({ ...RIVOLI, address: FAKE_GEOCODER_ADDRESS });
  });

  test('loses its address as soon as it is dragged', async () => {
    await fireMapEvent('longPress', RIVOLI);
    services.geocoder.deferNextResponse();

    await dragPin(EIFFEL_TOWER);

    expect(screen.queryByText(FAKE_GEOCODER_ADDRESS)).toBeNull();
  });

  test('ignores a late address for its previous position', async () => {
    const earlierResponse = services.geocoder.deferNextResponse();
    await fireMapEvent('longPress', EIFFEL_TOWER);
    await dragPin(RIVOLI);

    await act(async () => earlierResponse.resolve('Champ de Mars, Paris'));

    expect(screen.getByText(FAKE_GEOCODER_ADDRESS)).toBeOnTheScreen();
  });

  test('says when there is no address at its position', async () => {
    services.geocoder.reverseGeocode.mockResolvedValue(null);

    await fireMapEvent('longPress', RIVOLI);

    expect(screen.getByText('No address found')).toBeOnTheScreen();
  });

  test('can be confirmed without an address when the lookup is refused', async () => {
    services.geocoder.setAvailable(false);

    await fireMapEvent('longPress', RIVOLI);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(await confirmAndSave()).toMatchObject({ ...RIVOLI, address: null });
  });

  test('gets its address once the connection returns', async () => {
    await setOnline(false);
    await fireMapEvent('longPress', RIVOLI);

    await setOnline(true);

    expect(screen.getByText(FAKE_GEOCODER_ADDRESS)).toBeOnTheScreen();
  });

  test('gets a valid longitude past the antimeridian', async () => {
    await fireMapEvent('longPress', { latitude: -16.8, longitude: 181 });

    expect(await confirmAndSave()).toMatchObject({ longitude: -179 });
  });

  test('is where it was confirmed when the picker opens again', async () => {
    await fireMapEvent('longPress', RIVOLI);
    await press('Confirm location');

    await press('Search or drop a pin');

    expect(screen.getByTestId('map-view').props.markers).toMatchObject([RIVOLI]);
  });

  test('is discarded when the picker is closed', async () => {
    await fireMapEvent('longPress', RIVOLI);

    await press('Close');
    await press('Save place');

    expect(getCollection(app).places[0].latitude).toBeNull();
  });
});

test('"Pin my location" drops the pin at the position of the device', async () => {
  await openPicker({ location: createFakeLocation({ position: RIVOLI }) });

  await press('Pin my location');

  expect(screen.getByText(formatCoordinates(RIVOLI))).toBeOnTheScreen();
});

test('"Pin my location" is disabled and explained when permission is denied', async () => {
  await openPicker({ location: createFakeLocation({ permission: 'denied' }) });

  expect(screen.getByRole('button', { name: 'Pin my location' })).toBeDisabled();
  expect(screen.getByText(/^Location access is off/)).toBeOnTheScreen();
});

test('search sets a location in a build without map tiles', async () => {
  await openPicker({ views: createFakeViews({ hasMapTiles: false }) });
  await searchFor('café');

  await press(/^Café de Flore/);

  expect(await confirmAndSave()).toMatchObject({ address: FLORE.address });
});

test('a search starts near the place that was just added to the theme', async () => {
  await openPicker({ location: createFakeLocation({ permission: 'granted' }) });
  await press('Close');
  await act(() => addPlace(app, getCollection(app).themes[0], RIVOLI));
  await press('Search or drop a pin');
  await searchFor('Flore');

  expect(services.geocoder.searchAddress).toHaveBeenCalledWith('Flore', { near: RIVOLI });
});
