import { getLocales } from 'expo-localization';

import { getLocale } from '../../src/services/locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['US', 'us', { usesMiles: true, paperSize: 'Letter' }],
  ['GB', 'uk', { usesMiles: true, paperSize: 'A4' }],
  ['CA', 'metric', { usesMiles: false, paperSize: 'Letter' }],
  ['DE', 'metric', { usesMiles: false, paperSize: 'A4' }],
])('uses the units and paper of region %s', (regionCode, measurementSystem, expected) => {
  getLocales.mockReturnValue([{ languageTag: 'en', regionCode, measurementSystem }]);

  expect(getLocale()).toMatchObject(expected);
});

test('takes the first preferred language and its decimal separator', () => {
  getLocales.mockReturnValue([
    { languageTag: 'de-DE', decimalSeparator: ',' },
    { languageTag: 'en' },
  ]);

  expect(getLocale()).toMatchObject({ languageTag: 'de-DE', decimalSeparator: ',' });
});

test('uses a decimal point when the system names no separator', () => {
  getLocales.mockReturnValue([{ languageTag: 'en', decimalSeparator: null }]);

  expect(getLocale().decimalSeparator).toBe('.');
});
