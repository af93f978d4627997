import { act, screen } from '@testing-library/react-native';

import * as clustering from '../../../src/domain/clustering';
import { containsPosition, getRegionAround } from '../../../src/domain/regions';
import { deletePlaces } from '../../../src/store/placeActions';
import {
  addPlace,
  addTheme,
  createTestApp,
  deleteThemeElsewhere,
  getCollection,
} from '../../support/factories';
import { createFakeLocation } from '../../support/fakes/createFakeLocation';
import { createFakeViews } from '../../support/fakes/createFakeViews';
import { fireMapEvent, getLastRequestedRegion, getMarkerLabels } from '../../support/mapView';
import { renderTab } from '../../support/navigation';
import { enterText, press } from '../../support/renderApp';

const LISBON = { latitude: 38.71, longitude: -9.14 };
const PORTO = { latitude: 41.15, longitude: -8.61 };
const MADRID = { latitude: 40.42, longitude: -3.7 };

let storedApp;
let cafes;
let hikes;

beforeEach(async () => {
  storedApp = await createTestApp();
  cafes = await addTheme(storedApp, { name: 'Cafés' });
  hikes = await addTheme(storedApp, { name: 'Hikes', icon: 'leaf', color: '#8FB07A' });
});

afterEach(() => jest.restoreAllMocks());

function openMap(serviceOverrides) {
  return renderTab('Map', { ...storedApp.services, ...serviceOverrides });
}

describe('with pins in two themes', () => {
  let cafe;

  beforeEach(async () => {
    cafe = await addPlace(storedApp, cafes, { name: 'Fábrica', rating: 4, ...LISBON });
    await addPlace(storedApp, cafes, { name: 'Majestic', ...PORTO });
    await addPlace(storedApp, cafes, { name: 'Unpinned' });
    await addPlace(storedApp, hikes, { name: 'Retiro', ...MADRID });
  });

  test('opens on a pin for each located place', async () => {
    await openMap();

    expect(getMarkerLabels()).toEqual(['Fábrica, Cafés', 'Majestic, Cafés', 'Retiro, Hikes']);
  });

  test("colours a pin like its place's theme", async () => {
    await openMap();

    const { markers } = screen.getByTestId('map-view').props;
    const marker = markers.find(({ latitude }) => latitude === MADRID.latitude);
    expect(marker.element.props.theme.color).toBe(hikes.color);
  });

  test('counts only pinned places on the chips', async () => {
    await openMap();

    expect(screen.getByText('All · 3')).toBeOnTheScreen();
    expect(screen.getByText('Cafés · 2')).toBeOnTheScreen();
  });

  test('shows only the pins of the chosen theme', async () => {
    await openMap();

    await press('Hikes, 1 pinned place');

    expect(getMarkerLabels()).toEqual(['Retiro, Hikes']);
  });

  test('moves to the chosen theme when none of its pins is in view', async () => {
    await openMap();
    await fireMapEvent('regionChangeComplete', getRegionAround(LISBON));

    await press('Hikes, 1 pinned place');

    expect(getLastRequestedRegion(storedApp)).toEqual(getRegionAround(MADRID));
  });

  test('stays in the browsed area when the chosen theme has a pin there', async () => {
    await openMap();
    await fireMapEvent('regionChangeComplete', getRegionAround(LISBON));

    await press('Cafés, 2 pinned places');

    expect(getLastRequestedRegion(storedApp)).toBeUndefined();
  });

  test('fits all pins on request', async () => {
    await openMap();

    await press('Fit all pins');

    const region = getLastRequestedRegion(storedApp);
    expect([LISBON, PORTO, MADRID].every((city) => containsPosition(region, city))).toBe(true);
  });

  test("opens Place detail from a pin's callout", async () => {
    await openMap();

    await press('Fábrica, Cafés');
    await press('Fábrica, 4 of 5 stars, Cafés');

    expect(await screen.findByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
  });

  test('pans a pin out from under its callout without zooming', async () => {
    await openMap();
    const region = getRegionAround({ ...LISBON, latitude: LISBON.latitude + 0.004 });
    await fireMapEvent('regionChangeComplete', region);

    await press('Fábrica, Cafés');

    const { longitudeDelta } = region;
    expect(getLastRequestedRegion(storedApp)).toMatchObject({ ...LISBON, longitudeDelta });
  });

  test('dismisses the callout on a tap on the map', async () => {
    await openMap();
    await press('Fábrica, Cafés');

    await fireMapEvent('press');

    expect(screen.queryByText('Fábrica')).toBeNull();
  });

  test('dismisses the callout of a place that is deleted', async () => {
    const { app } = await openMap();
    await press('Fábrica, Cafés');

    await act(() => deletePlaces(app, [cafe.id]));

    expect(screen.queryByText('Fábrica')).toBeNull();
  });

  test('lists the places of a theme that was deleted elsewhere under Unsorted', async () => {
    await deleteThemeElsewhere(storedApp, hikes);
    await openMap();

    await press('Unsorted, 1 pinned place');

    expect(getMarkerLabels()).toEqual(['Retiro, Unsorted']);
  });

  test('starts a new place in the chosen theme on a long press', async () => {
    const { app } = await openMap();
    await press('Hikes, 1 pinned place');

    await fireMapEvent('longPress', { latitude: 40.5, longitude: -3.8 });
    await enterText('Name', 'El Pardo');
    await press('Save place');

    expect(getCollection(app).places).toContainEqual(
      expect.objectContaining({ name: 'El Pardo', themeId: hikes.id, latitude: 40.5 }),
    );
  });

  test('does not cluster while another tab is focused', async () => {
    const { app } = await openMap();
    await press('Settings', 'tab');
    const clusterPlaces = jest.spyOn(clustering, 'clusterPlaces');

    await act(() => deletePlaces(app, [cafe.id]));

    expect(clusterPlaces).not.toHaveBeenCalled();
  });

  test('catches up with changes when it is focused again', async () => {
    const { app } = await openMap();
    await press('Settings', 'tab');
    await act(() => deletePlaces(app, [cafe.id]));

    await press('Map', 'tab');

    expect(getMarkerLabels()).toEqual(['Majestic, Cafés', 'Retiro, Hikes']);
  });
});

describe('locating the device', () => {
  test('asks for permission and moves to the position', async () => {
    await openMap({ location: createFakeLocation({ position: PORTO }) });

    await press('Show my location');

    expect(getLastRequestedRegion(storedApp)).toEqual(getRegionAround(PORTO));
  });

  test('offers the system settings when permission is denied', async () => {
    const { services } = await openMap({ location: createFakeLocation({ permission: 'denied' }) });

    await press('Show my location');
    await press('Open settings');

    expect(services.links.openSystemSettings).toHaveBeenCalled();
  });

  test('says so when there is no position', async () => {
    await openMap({ location: createFakeLocation({ position: null }) });

    await press('Show my location');

    expect(screen.getByText(/Couldn’t find your location/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('says that nothing is pinned yet', async () => {
    await openMap();

    expect(screen.getByText('No pinned places yet')).toBeOnTheScreen();
  });

  test('moves to the first pin when it arrives out of view', async () => {
    const sydney = { latitude: -33.87, longitude: 151.21 };
    const { app } = await openMap();

    await act(() => addPlace(app, cafes, sydney));

    expect(containsPosition(getLastRequestedRegion(storedApp), sydney)).toBe(true);
  });

  test('leads from a theme without pins back to all pins', async () => {
    await addPlace(storedApp, cafes, { name: 'Fábrica', ...LISBON });
    await openMap();
    await press('Hikes, 0 pinned places');
    expect(screen.getByText('No pinned places in Hikes')).toBeOnTheScreen();

    await press('Show all');

    expect(getMarkerLabels()).toEqual(['Fábrica, Cafés']);
  });

  test('warns that the map may not load while offline', async () => {
    const { services } = await openMap();

    act(() => services.network.setOnline(false));

    expect(screen.getByText('Offline. The map may not load.')).toBeOnTheScreen();
  });

  test('leads to Search in a build without map tiles', async () => {
    await openMap({ views: createFakeViews({ hasMapTiles: false }) });

    await press('Search your places');

    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
  });
});
