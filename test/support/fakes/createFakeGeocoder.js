import { AppError } from '../../../src/domain/AppError';

export const FAKE_GEOCODER_RESULTS = [
  {
    name: 'Café de Flore',
    address: '172 Boulevard Saint-Germain, 75006 Paris, France',
    latitude: 48.85414,
    longitude: 2.33263,
  },
  {
    name: 'Café Central',
    address: 'Herrengasse 14, 1010 Vienna, Austria',
    latitude: 48.21042,
    longitude: 16.36544,
  },
];

export const FAKE_GEOCODER_ADDRESS = '12 Rue de Rivoli, 75004 Paris, France';

/**
 * A `geocoder` service that answers every search with `results` and every reverse lookup with
 * `address`. Both methods are Jest mocks, so a test can inspect their arguments.
 */
export function createFakeGeocoder({
  results = FAKE_GEOCODER_RESULTS,
  address = FAKE_GEOCODER_ADDRESS,
} = {}) {
  const deferredResponses = [];
  let isAvailable = true;

  async function createResponse(defaultValue) {
    if (!isAvailable) throw new AppError('geocoder/unavailable', 'The geocoder is unavailable.');
    if (deferredResponses.length === 0) return defaultValue;

    const value = await deferredResponses.shift();
    return value === undefined ? defaultValue : value;
  }

  return {
    searchAddress: jest.fn(() => createResponse(results)),
    reverseGeocode: jest.fn(() => createResponse(address)),

    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },

    /** Keeps the next call pending until the returned `resolve(value?)` is called. */
    deferNextResponse() {
      let resolve;
      deferredResponses.push(
        new Promise((resolvePromise) => {
          resolve = resolvePromise;
        }),
      );
      return { resolve };
    },
  };
}
