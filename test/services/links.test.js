import * as Linking from 'expo-linking';

import { links } from '../../src/services/links';
import { describePlatform } from '../support/describePlatform';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const PLACE = { latitude: 1e-7, longitude: -9.1393, name: 'Fish & Chips (old) #1' };

beforeEach(() => Linking.openURL.mockReset());

test('opens a web link', async () => {
  await links.openUrl('https://example.com/menu');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/menu');
});

test.each(['javascript:alert(1)', 'intent://scan', 'file:///a.jpg', 'tel:1?https://'])(
  'refuses %s',
  async (url) => {
    await expect(links.openUrl(url)).rejects.toMatchObject({ code: 'device/link-unsupported' });
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

test('rejects when no browser opens the link', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(links.openUrl('https://example.com')).rejects.toMatchObject({
    code: 'device/link-failed',
  });
});

test('rejects when no maps app is installed', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(links.openInMapsApp(PLACE)).rejects.toMatchObject({
    code: 'device/maps-app-missing',
  });
});

describePlatform('ios', () => {
  test('opens Apple Maps with the name as text', async () => {
    await links.openInMapsApp(PLACE);

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://maps.apple.com/?ll=0.000000,-9.139300&q=Fish%20%26%20Chips%20(old)%20%231',
    );
  });
});

describePlatform('android', () => {
  test('opens a geo URI with the name as text', async () => {
    await links.openInMapsApp(PLACE);

    expect(Linking.openURL).toHaveBeenCalledWith(
      'geo:0.000000,-9.139300?q=0.000000,-9.139300(Fish%20%26%20Chips%20%5Bold%5D%20%231)',
    );
  });
});
