import { createPhotonClient } from '../../../functions/geocoder/createPhotonClient';
import { setUpLoopbackServer } from '../setUpLoopbackServer';

const server = setUpLoopbackServer();

const MUSEUM_ADDRESS = 'Bodestraße 1-3, 10178 Berlin, Germany';
const MUSEUM = {
  osm_type: 'W',
  osm_key: 'tourism',
  name: 'Pergamonmuseum',
  housenumber: '1-3',
  street: 'Bodestraße',
  district: 'Mitte',
  city: 'Berlin',
  postcode: '10178',
  country: 'Germany',
  countrycode: 'DE',
};
const POSITION = { latitude: 52.521, longitude: 13.396 };

function respondWithFeatures(...propertySets) {
  const geometry = { type: 'Point', coordinates: [POSITION.longitude, POSITION.latitude] };
  const features = propertySets.map((properties) => ({ type: 'Feature', geometry, properties }));
  server.respondWith({ type: 'FeatureCollection', features });
}

function searchAddress(parameters, options) {
  const client = createPhotonClient({ baseUrl: server.baseUrl, ...options });
  return client.searchAddress({ query: 'museum', near: null, limit: 8, ...parameters });
}

const reverseGeocode = () =>
  createPhotonClient({ baseUrl: server.baseUrl }).reverseGeocode(POSITION);

describe('searchAddress', () => {
  test('converts a feature to a result', async () => {
    respondWithFeatures(MUSEUM);
    expect(await searchAddress()).toEqual([
      { name: 'Pergamonmuseum', address: MUSEUM_ADDRESS, ...POSITION },
    ]);
  });

  test('names a house after its street and number', async () => {
    respondWithFeatures({ ...MUSEUM, name: undefined });
    expect(await searchAddress()).toMatchObject([{ name: 'Bodestraße 1-3' }]);
  });

  test('drops a repeated result', async () => {
    respondWithFeatures(MUSEUM, MUSEUM);
    expect(await searchAddress()).toHaveLength(1);
  });

  test('drops a feature without any text', async () => {
    respondWithFeatures({}, MUSEUM);
    expect(await searchAddress()).toMatchObject([{ name: 'Pergamonmuseum' }]);
  });

  test('returns no results for no match', async () => {
    respondWithFeatures();
    expect(await searchAddress()).toEqual([]);
  });

  test('sends URL syntax in the query as text', async () => {
    respondWithFeatures();
    await searchAddress({ query: 'Café & Bar #1?limit=50' });
    expect(server.requests[0].parameters).toEqual({ q: 'Café & Bar #1?limit=50', limit: '8' });
  });

  test('sends the bias position as lat and lon', async () => {
    respondWithFeatures();
    await searchAddress({ near: { latitude: 0, longitude: -9.1 } });
    expect(server.requests[0].parameters).toMatchObject({ lat: '0', lon: '-9.1' });
  });

  test('sends the language as a header, not as a parameter', async () => {
    respondWithFeatures();
    await searchAddress({ languageTag: 'pt-PT' });
    expect(server.requests[0].headers['accept-language']).toBe('pt-PT');
    expect(server.requests[0].parameters).not.toHaveProperty('lang');
  });

  test.each(['/photon', '/photon/'])('keeps the base path %s', async (basePath) => {
    respondWithFeatures();
    await searchAddress({}, { baseUrl: server.baseUrl + basePath });
    expect(server.requests[0].pathname).toBe('/photon/api');
  });

  test.each([400, 503])('rejects status %d', async (httpStatus) => {
    server.respondWith({ message: 'Failed' }, httpStatus);
    await expect(searchAddress()).rejects.toMatchObject({ httpStatus });
  });

  test.each([
    ['is not JSON', '<html>', 'SyntaxError'],
    ['is not a FeatureCollection', { status: 'Ok' }, 'ZodError'],
  ])('rejects a body that %s', async (_, body, name) => {
    server.respondWith(body);
    await expect(searchAddress()).rejects.toMatchObject({ name });
  });

  test('rejects when the connection drops', async () => {
    server.dropConnections();
    await expect(searchAddress()).rejects.toThrow('fetch failed');
  });

  test('times out when the server does not answer', async () => {
    await expect(searchAddress({}, { timeoutMs: 20 })).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});

describe('reverseGeocode', () => {
  test('requests the position from /reverse', async () => {
    respondWithFeatures();
    await reverseGeocode();
    expect(server.requests[0].pathname).toBe('/reverse');
    expect(server.requests[0].parameters).toEqual({ lat: '52.521', lon: '13.396' });
  });

  test('returns the address of the nearest feature', async () => {
    respondWithFeatures(MUSEUM, { name: 'Spree' });
    expect(await reverseGeocode()).toBe(MUSEUM_ADDRESS);
  });

  test('returns null for no match', async () => {
    respondWithFeatures();
    expect(await reverseGeocode()).toBeNull();
  });
});
