import * as deployedFunctions from '../../functions/index';
import { setUpLoopbackServer } from './setUpLoopbackServer';

test('deploys the four callables and no test path', () => {
  expect(Object.keys(deployedFunctions).sort()).toEqual([
    'deleteCloudData',
    'reverseGeocode',
    'searchAddress',
    'signIn',
  ]);
});

test.each(Object.entries(deployedFunctions))('%s caps its instances', (_, callable) => {
  expect(callable.__endpoint.maxInstances).toBeLessThanOrEqual(10);
});

describe('searchAddress', () => {
  const photonServer = setUpLoopbackServer();

  afterEach(() => delete process.env.PHOTON_BASE_URL);

  test('queries the server at PHOTON_BASE_URL', async () => {
    process.env.PHOTON_BASE_URL = photonServer.baseUrl;
    photonServer.respondWith({ features: [] });

    await deployedFunctions.searchAddress.run({ data: { query: 'café' }, auth: { uid: 'a' } });

    expect(photonServer.requests).toMatchObject([{ pathname: '/api', parameters: { q: 'café' } }]);
  });
});
