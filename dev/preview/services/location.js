import { AppError } from '../../../src/domain/AppError';

// While the map watches the position, Chromium delivers no new one until the position changes.
const POSITION_OPTIONS = { timeout: 10000, maximumAge: Infinity };

function readPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS);
  });
}

async function getPermission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

export const location = {
  getPermission,
  async requestPermission() {
    // A browser prompts only when a position is read.
    try {
      await readPosition();
      return 'granted';
    } catch (error) {
      return error.code === error.PERMISSION_DENIED ? 'denied' : getPermission();
    }
  },
  async getCurrentPosition() {
    try {
      const { coords } = await readPosition();
      return { latitude: coords.latitude, longitude: coords.longitude };
    } catch (cause) {
      throw new AppError('device/location-unavailable', cause.message, { cause });
    }
  },
};
