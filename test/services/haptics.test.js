import * as Haptics from 'expo-haptics';

import { haptics } from '../../src/services/haptics';
import { describePlatform } from '../support/describePlatform';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

test('resolves on a device that lacks the effect', async () => {
  Haptics.notificationAsync.mockRejectedValueOnce(new Error('Not supported'));
  Haptics.performAndroidHapticsAsync.mockRejectedValueOnce(new Error('Not supported'));

  await expect(haptics.playError()).resolves.toBeUndefined();
});

describePlatform('ios', () => {
  test('plays success as a notification', async () => {
    await haptics.playSuccess();

    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('success');
  });
});

describePlatform('android', () => {
  test('plays success as touch feedback, which needs no permission', async () => {
    await haptics.playSuccess();

    expect(Haptics.performAndroidHapticsAsync).toHaveBeenLastCalledWith('confirm');
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });
});
