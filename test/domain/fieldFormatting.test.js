import { formatFieldValue } from '../../src/domain/fieldFormatting';

test.each([
  ['toggle', true, 'en-GB', 'Yes'],
  ['toggle', false, 'en-GB', 'No'],
  ['text', 'Flat white', 'en-GB', 'Flat white'],
  ['number', 0, 'en-GB', '0'],
  ['number', 4.5, 'de-DE', '4,5'],
  ['number', 0.123456, 'en-GB', '0.123456'],
  ['number', 1998, 'en-GB', '1998'],
  ['number', 25000, 'en-GB', '25,000'],
  ['link', 'https://example.com/', 'en-GB', 'example.com'],
  ['link', 'HTTP://example.com/menu?day=1', 'en-GB', 'example.com/menu?day=1'],
  ['date', '2026-01-01', 'en-GB', '1 January 2026'],
  ['date', '2026-12-31', 'en-US', 'December 31, 2026'],
])('the %s value %j reads in %s as %j', (type, value, languageTag, expectedText) => {
  expect(formatFieldValue({ type, value }, languageTag)).toBe(expectedText);
});
