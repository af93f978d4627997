import * as Location from 'expo-location';

import { createLocation } from '../../src/services/createLocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const GRANTED = { granted: true, canAskAgain: true };
const REQUESTABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const UNAVAILABLE_ERROR = { code: 'device/location-unavailable' };

afterEach(() => jest.useRealTimers());

test.each([
  ['granted', GRANTED],
  ['undetermined', REQUESTABLE],
  ['denied', BLOCKED],
])('reports %s for %j', async (expectedPermission, response) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await createLocation().getPermission()).toBe(expectedPermission);
});

test('stays denied after a refusal, although Android could ask again', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(REQUESTABLE);
  Location.getForegroundPermissionsAsync.mockResolvedValue(REQUESTABLE);
  const location = createLocation();

  expect(await location.requestPermission()).toBe('denied');
  expect(await location.getPermission()).toBe('denied');
});

test('notices a permission that is granted in the system settings after a refusal', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(BLOCKED);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  const location = createLocation();
  await location.requestPermission();

  expect(await location.getPermission()).toBe('granted');
});

test('returns only the coordinates of the position', async () => {
  const coords = { latitude: 0, longitude: -9.1, altitude: 12, accuracy: 5 };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords, timestamp: 1 });

  expect(await createLocation().getCurrentPosition()).toEqual({ latitude: 0, longitude: -9.1 });
});

test('rejects when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await expect(createLocation().getCurrentPosition()).rejects.toMatchObject(UNAVAILABLE_ERROR);
});

test('rejects when no position arrives before the timeout', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const request = createLocation().getCurrentPosition();
  jest.runAllTimers();

  await expect(request).rejects.toMatchObject(UNAVAILABLE_ERROR);
});
