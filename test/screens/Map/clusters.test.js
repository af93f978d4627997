import { screen } from '@testing-library/react-native';

import { getRegionAround } from '../../../src/domain/regions';
import { addManyPlaces } from '../../support/addManyPlaces';
import { addPlace, addTheme, createTestApp } from '../../support/factories';
import { fireMapEvent, getLastRequestedRegion, getMarkerLabels } from '../../support/mapView';
import { renderTab } from '../../support/navigation';
import { press } from '../../support/renderApp';

const LISBON = { latitude: 38.71, longitude: -9.14 };
const PORTO = { latitude: 41.15, longitude: -8.61 };
const MADRID = { latitude: 40.42, longitude: -3.7 };

let storedApp;
let cafes;
let hikes;

beforeEach(async () => {
  storedApp = await createTestApp();
  cafes = await addTheme(storedApp, { name: 'Cafés' });
  hikes = await addTheme(storedApp, { name: 'Hikes', color: '#8FB07A' });
  await addPlace(storedApp, cafes, { name: 'Fábrica', ...LISBON });
  await addPlace(storedApp, hikes, { name: 'Retiro', ...MADRID });
});

test('a tap zooms in until the places are apart', async () => {
  await addPlace(storedApp, cafes, { name: 'Nicola', ...LISBON, latitude: 38.714 });
  await renderTab('Map', storedApp.services);

  await press('Group of 2 places');
  await fireMapEvent('regionChangeComplete', getLastRequestedRegion(storedApp));

  expect(getMarkerLabels()).toEqual(['Fábrica, Cafés', 'Nicola, Cafés']);
});

test('a ring shows the share of each theme', async () => {
  await addPlace(storedApp, hikes, { name: 'Castle steps', ...LISBON });
  await addPlace(storedApp, hikes, { name: 'River walk', ...LISBON });
  await renderTab('Map', storedApp.services);

  const { markers } = screen.getByTestId('map-view').props;
  const cluster = markers.find(({ id }) => id.startsWith('cluster'));
  expect(cluster.element.props.segments).toEqual([
    { color: hikes.color, count: 2 },
    { color: cafes.color, count: 1 },
  ]);
});

test('a tap lists the places that share one position', async () => {
  await addPlace(storedApp, cafes, { name: 'Upstairs', ...LISBON });
  await renderTab('Map', storedApp.services);

  await press('Group of 2 places');

  expect(screen.getByText('2 places here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Upstairs/ })).toBeOnTheScreen();
});

test('a list of 500 places at one position mounts at most 40 rows', async () => {
  await addManyPlaces(storedApp, cafes, 500, () => ({ name: 'Stall', ...PORTO }));
  await renderTab('Map', storedApp.services);

  await press('Group of 500 places');

  expect(screen.getAllByText('Stall').length).toBeLessThanOrEqual(40);
});

test('10,000 places mount at most 150 markers at any zoom', async () => {
  await addManyPlaces(storedApp, cafes, 10000, (index) => ({
    latitude: LISBON.latitude + (Math.floor(index / 100) - 50) / 200,
    longitude: LISBON.longitude + ((index % 100) - 50) / 200,
  }));
  await renderTab('Map', storedApp.services);

  for (const span of [120, 10, 0.3, 0.1, 0.04, 0.01]) {
    await fireMapEvent('regionChangeComplete', getRegionAround(LISBON, span));

    expect(screen.getAllByTestId(/^map-marker-/).length).toBeLessThanOrEqual(150);
  }
});
