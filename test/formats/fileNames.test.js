import { createFileName } from '../../src/formats/fileNames';

test.each([
  ['keeps accents and emoji', 'Café Lumière ☕', 'Café Lumière ☕.pdf'],
  ['replaces reserved characters', 'Fish/Chips: "best"?', 'Fish Chips best.pdf'],
  ['cannot leave its directory', '../../secrets', 'secrets.pdf'],
  ['is never a hidden file', '.profile', 'profile.pdf'],
  ['drops trailing dots', 'Bar & Co.', 'Bar & Co.pdf'],
  ['drops line breaks and direction overrides', 'one\ntwo\u202Egpj', 'one two gpj.pdf'],
  ['drops an unpaired surrogate', 'Caf\uD83D', 'Caf.pdf'],
  ['avoids a Windows device name', 'Aux', 'Aux_.pdf'],
  ['uses the fallback when nothing remains', '???', 'Place.pdf'],
])('a file name %s', (_, text, expectedName) => {
  expect(createFileName(text, 'pdf', 'Place')).toBe(expectedName);
});

test('a long file name fits in 255 bytes without splitting a character', () => {
  const fileName = createFileName('🍕'.repeat(120), 'geojson');

  expect(fileName).toMatch(/^(🍕)+\.geojson$/u);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
