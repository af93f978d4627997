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
  const state = { permission, position };

  return {
    setPermission(nextPermission) {
      state.permission = nextPermission;
    },
    setPosition(nextPosition) {
      state.position = nextPosition;
    },

    getPermission: jest.fn(async () => state.permission),
    requestPermission: jest.fn(async () => {
      if (state.permission === 'undetermined') state.permission = promptResult;
      return state.permission;
    }),
    getCurrentPosition: jest.fn(async () => {
      if (state.permission === 'granted' && state.position) return state.position;
      throw new AppError('device/location-unavailable', 'No position is available');
    }),
  };
}
