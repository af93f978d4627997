import { setImmediate } from 'node:timers/promises';

import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only the native half is mocked, because the reachability request is made in JavaScript.
Object.assign(NativeModules.RNCNetInfo, {
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
});

async function subscribeToNetwork() {
  // NetInfo reads its native module on import, which has to follow the mock.
  const { createNetwork } = await import('../../src/services/createNetwork');
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  await setImmediate();
  return listener;
}

let fetchSpy;

beforeEach(() => {
  fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
});

test('reports the current state after subscribing', async () => {
  expect(await subscribeToNetwork()).toHaveBeenLastCalledWith(true);
});

test.each([
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', async (isConnected, expectedIsOnline) => {
  const listener = await subscribeToNetwork();
  listener.mockClear();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('makes no request of its own', async () => {
  await subscribeToNetwork();

  expect(fetchSpy).not.toHaveBeenCalled();
});
