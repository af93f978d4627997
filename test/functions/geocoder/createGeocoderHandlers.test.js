import { createGeocoderHandlers } from '../../../functions/geocoder/createGeocoderHandlers';
import { createPhotonClient } from '../../../functions/geocoder/createPhotonClient';
import { createFakeGeocoder, FAKE_GEOCODER_RESULTS } from '../../support/fakes/createFakeGeocoder';
import { createFakeLogger } from '../createFakeLogger';
import { setUpLoopbackServer } from '../setUpLoopbackServer';

const POSITION = { latitude: 38.71069, longitude: -9.14207 };
const REQUESTS_PER_MINUTE = 120;

function createRequest(data, { uid, forwardedFor = '192.0.2.1' } = {}) {
  const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
  return { data, auth: uid ? { uid } : undefined, rawRequest };
}

function createHandlers(geocoder = createFakeGeocoder()) {
  const logger = createFakeLogger();
  return { ...createGeocoderHandlers({ geocoder, logger }), geocoder, logger };
}

describe('input', () => {
  test('passes a trimmed query, the bias position and the language to the geocoder', async () => {
    const { searchAddress, geocoder } = createHandlers();
    await searchAddress(createRequest({ query: ' café ', near: POSITION, languageTag: 'pt-PT' }));
    expect(geocoder.searchAddress).toHaveBeenCalledWith({
      query: 'café',
      near: POSITION,
      languageTag: 'pt-PT',
      limit: 8,
    });
  });

  test.each([
    ['no data', null],
    ['a blank query', { query: '  ' }],
    ['an oversize query', { query: 'x'.repeat(501) }],
    ['a bias position without a longitude', { query: 'café', near: { latitude: 1 } }],
    ['a malformed languageTag', { query: 'café', languageTag: 'en\r\nUS' }],
  ])('searchAddress rejects %s', async (_, data) => {
    await expect(createHandlers().searchAddress(createRequest(data))).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test.each([
    ['latitude', 90.1],
    ['longitude', '9'],
  ])('reverseGeocode names an invalid %s', async (key, value) => {
    const request = createRequest({ ...POSITION, [key]: value });
    await expect(createHandlers().reverseGeocode(request)).rejects.toThrow(`data.${key}`);
  });
});

describe('rate limit', () => {
  const SUCCESS = { results: FAKE_GEOCODER_RESULTS };
  const REFUSAL = { code: 'resource-exhausted' };

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function exhaustRateLimit(caller) {
    const { searchAddress } = createHandlers();
    const searchAs = (nextCaller) => searchAddress(createRequest({ query: 'café' }, nextCaller));
    await Promise.all(Array.from({ length: REQUESTS_PER_MINUTE }, () => searchAs(caller)));
    return searchAs;
  }

  test('refuses the request after the limit', async () => {
    const searchAs = await exhaustRateLimit();
    await expect(searchAs()).rejects.toMatchObject(REFUSAL);
  });

  test('serves the caller again after a minute', async () => {
    const searchAs = await exhaustRateLimit();
    jest.advanceTimersByTime(60000);
    expect(await searchAs()).toEqual(SUCCESS);
  });

  test('counts each address separately', async () => {
    const searchAs = await exhaustRateLimit({ forwardedFor: '192.0.2.1' });
    expect(await searchAs({ forwardedFor: '192.0.2.2' })).toEqual(SUCCESS);
  });

  test('counts signed-in users behind one address separately', async () => {
    const searchAs = await exhaustRateLimit({ uid: 'first' });
    expect(await searchAs({ uid: 'second' })).toEqual(SUCCESS);
  });

  test('ignores forwarded addresses that the client supplied', async () => {
    const searchAs = await exhaustRateLimit({ forwardedFor: '192.0.2.1' });
    await expect(searchAs({ forwardedFor: '192.0.2.9, 192.0.2.1' })).rejects.toMatchObject(REFUSAL);
  });
});

describe('with a Photon server', () => {
  const server = setUpLoopbackServer();
  const createPhotonHandlers = () =>
    createHandlers(createPhotonClient({ baseUrl: server.baseUrl }));

  test('a successful search logs nothing', async () => {
    server.respondWith({ features: [] });
    const { searchAddress, logger } = createPhotonHandlers();
    await searchAddress(createRequest({ query: 'clinic' }));
    expect(logger.error).not.toHaveBeenCalled();
  });

  describe.each([
    ['searchAddress', { query: 'clinic', near: POSITION }],
    ['reverseGeocode', POSITION],
  ])('%s', (handlerName, data) => {
    test.each([
      ['an error status', 400],
      ['a malformed body', 200],
    ])('reports %s without logging the query or position', async (_, status) => {
      server.respondWith('clinic 38.71', status);
      const handlers = createPhotonHandlers();

      await expect(handlers[handlerName](createRequest(data))).rejects.toMatchObject({
        code: 'unavailable',
      });

      expect(handlers.logger.error).toHaveBeenCalledTimes(1);
      expect(handlers.logger.getOutput()).not.toMatch(/clinic|38\.71/);
    });
  });
});
