import { AppState } from 'react-native';

import { lifecycle } from '../../src/services/lifecycle';

function collectEvents(appStates) {
  const events = [];
  lifecycle.subscribe((isForeground) => events.push(isForeground));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(handleChange);
  return events;
}

test('reports leaving and returning to the foreground', () => {
  expect(collectEvents(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('reports nothing for a system dialog over the app', () => {
  expect(collectEvents(['inactive', 'active'])).toEqual([]);
});
