import { getErrorMessage } from '../../../src/domain/errorMessages';
import {
  createEmulatorServices,
  startEmulatorProxy,
} from '../../support/sync/createEmulatorServices';

const LISBON = { latitude: 38.72, longitude: -9.14 };

test('a signed-out device can search for an address', async () => {
  const { geocoder } = createEmulatorServices();

  const [result] = await geocoder.searchAddress('Lisbon', { near: LISBON });

  expect(result).toMatchObject({ name: 'Lisbon', latitude: expect.closeTo(LISBON.latitude, 1) });
});

test('a position resolves to an address', async () => {
  const { geocoder } = createEmulatorServices();

  expect(await geocoder.reverseGeocode(LISBON)).toContain('Portugal');
});

test('an unreachable function reads "Search needs a connection"', async () => {
  const proxy = await startEmulatorProxy('functions');
  const { geocoder } = createEmulatorServices({ ports: { functions: proxy.port } });
  proxy.setMode('reset');

  const message = await geocoder.searchAddress('Lisbon', { near: null }).catch(getErrorMessage);

  expect(message).toBe('Search needs a connection');
});
