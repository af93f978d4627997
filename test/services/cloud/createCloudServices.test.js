import { createCloudServices } from '../../../src/services/cloud/createCloudServices';

const mockLoadFirebase = jest.fn();

jest.mock('../../../src/services/cloud/createFirebaseServices', () => {
  mockLoadFirebase();
  return { createFirebaseServices: async () => ({ cloud: { restoreSession: async () => 'uid' } }) };
});

test('Firebase is loaded by the first call, not before', async () => {
  const { cloud } = createCloudServices({ firebaseConfig: {} });
  expect(mockLoadFirebase).not.toHaveBeenCalled();

  expect(await cloud.restoreSession()).toBe('uid');
  expect(mockLoadFirebase).toHaveBeenCalled();
});

test('without a configuration every service reports that it is unavailable', async () => {
  const { cloud, geocoder, mediaStore } = createCloudServices({ firebaseConfig: null });

  const calls = [cloud.restoreSession(), mediaStore.get('ref'), geocoder.searchAddress('Lisbon')];
  const codes = await Promise.all(calls.map((call) => call.catch((error) => error.code)));

  expect(codes).toEqual(['cloud/not-configured', 'cloud/not-configured', 'geocoder/unavailable']);
});
