import { AppError } from '../../../src/domain/AppError';

const LISBON = { latitude: 38.7223, longitude: -9.1393 };

/**
 * `promptResult` is the user's answer when an undetermined permission is requested.
 * A `position` of null means that the device has no fix.
 */
export function createFakeLocation({
  permission = 'undetermined',
  promptResult = 'granted',
  position = LISBON,
} = {}) {
  let currentPermission = permission;

  return {
    getPermission: jest.fn(async () => currentPermission),
    requestPermission: jest.fn(async () => {
      if (currentPermission === 'undetermined') currentPermission = promptResult;
      return currentPermission;
    }),
    getCurrentPosition: jest.fn(async () => {
      if (currentPermission === 'granted' && position) return position;
      throw new AppError('device/location-unavailable', 'No position is available');
    }),
  };
}
