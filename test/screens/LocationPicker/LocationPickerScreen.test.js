import { act, screen } from '@testing-library/react-native';

import { formatCoordinates } from '../../../src/domain/geo';
import { getCollection } from '../../support/factories';
import { FAKE_GEOCODER_ADDRESS } from '../../support/fakes/createFakeGeocoder';
import { createFakeLocation } from '../../support/fakes/createFakeLocation';
import { dragPin, fireMapEvent } from '../../support/mapView';
import { press } from '../../support/renderApp';
import { OFFLINE_MESSAGE, openPicker, savePinnedPlace, setOnline } from './pickerActions';

const RIVOLI = { latitude: 48.8556, longitude: 2.3601 };
const EIFFEL_TOWER = { latitude: 48.8584, longitude: 2.2945 };

let app;
let services;

describe('the pin', () => {
  beforeEach(async () => {
    ({ app, services } = await openPicker());
  });

  test('is required to confirm', () => {
    expect(screen.getByRole('button', { name: 'Confirm location' })).toBeDisabled();
  });

  test('drops on a long press and gets its address', async () => {
    await fireMapEvent('longPress', RIVOLI);

    expect(await savePinnedPlace(app)).toMatchObject({ ...RIVOLI, address: FAKE_GEOCODER_ADDRESS });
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
    expect(await savePinnedPlace(app)).toMatchObject({ ...RIVOLI, address: null });
  });

  test('gets its address once the connection returns', async () => {
    await setOnline(app, false);
    await fireMapEvent('longPress', RIVOLI);

    await setOnline(app, true);

    expect(screen.getByText(FAKE_GEOCODER_ADDRESS)).toBeOnTheScreen();
  });

  test('gets a valid longitude past the antimeridian', async () => {
    await fireMapEvent('longPress', { latitude: -16.8, longitude: 181 });

    expect(await savePinnedPlace(app)).toMatchObject({ longitude: -179 });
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
