import { IMPORT_LIMITS } from '../../../src/domain/importRules';
import { LIMITS } from '../../../src/domain/limits';
import { createZip } from '../../support/createZip';
import {
  createKml,
  createPlacemark,
  getRefusalMessage,
  importFiles,
} from '../../support/importing';

const CSV = 'name\nCafé';

afterEach(() => jest.restoreAllMocks());

describe('a file that yields no places', () => {
  test.each([
    ['UTF-16 with a byte order mark', Buffer.from(`\uFEFF${CSV}`, 'utf16le'), 'UTF-16'],
    ['UTF-16 without one', Buffer.from(CSV, 'utf16le'), 'UTF-16'],
    ['Windows-1252', Buffer.from(CSV, 'latin1'), 'Windows-1252'],
    ['an old Excel workbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0, 0]), 'Save the sheet as CSV'],
    ['a PDF', '%PDF-1.7', 'isn’t a list of places'],
    ['a web page', '<!DOCTYPE html><html><p>Sign in', 'isn’t a list of places'],
    ['other JSON', '{"name": "package"}', 'isn’t a list of places'],
    ['truncated JSON', '{"features": [', 'damaged or incomplete'],
    ['truncated KML', createKml(createPlacemark('A')).slice(0, -20), 'damaged or incomplete'],
    ['a truncated zip file', 'PK\x03\x04abc', 'zip file is damaged'],
    ['empty', '\n', 'is empty'],
    ['only a header', 'name,lat,lon', 'no places in it'],
    [
      'only lines',
      createKml(
        createPlacemark('A', '<LineString><coordinates>1,1 2,2</coordinates></LineString>'),
      ),
      'Lines, tracks and areas',
    ],
  ])('is refused with its cause when it is %s', async (_, content, expectedText) => {
    expect(await getRefusalMessage({ file: content })).toContain(expectedText);
  });

  test.each([
    ['xl/workbook.xml', 'Save the sheet as CSV'],
    ['place.json', 'single place'],
    ['pinfolio-backup.json', 'Pinfolio backup'],
  ])('is recognized by its zip entry %s', async (path, expectedText) => {
    expect(await getRefusalMessage({ file: await createZip({ [path]: '{}' }) })).toContain(
      expectedText,
    );
  });

  test('is explained when it is a KMB file', async () => {
    expect(await getRefusalMessage({ 'list.kmb': Buffer.from([9, 0, 0, 0, 1, 2]) })).toContain(
      'KMZ or GPX',
    );
  });

  test('is listed as skipped beside a readable file', async () => {
    const { places, plan } = await importFiles({ 'a.csv': CSV, 'b.pdf': '%PDF-1.7' });

    expect(places).toHaveLength(1);
    expect(plan.skipped).toMatchObject([{ code: 'import/unknown-format', itemName: 'b.pdf' }]);
  });
});

describe('a limit', () => {
  test('refuses a file of more than 50 MB', async () => {
    const content = Buffer.alloc(IMPORT_LIMITS.fileBytes + 1);

    expect(await getRefusalMessage({ 'a.csv': content })).toContain('larger than 50 MB');
  });

  test('counts inflated bytes across all archives', async () => {
    jest.replaceProperty(IMPORT_LIMITS, 'inflatedBytes', 1000);
    const bytes = await createZip({ 'a.csv': CSV.padEnd(600, '\n') });

    expect(await getRefusalMessage({ 'a.zip': bytes, 'b.zip': bytes })).toContain(
      'unpacks to more than',
    );
  });

  test('refuses more places than the collection can hold', async () => {
    jest.replaceProperty(LIMITS, 'placeCount', 1);

    expect(await getRefusalMessage({ 'a.csv': 'name\nA\nB' })).toContain('up to 50,000 places');
  });

  test('refuses more themes than the collection can hold', async () => {
    jest.replaceProperty(LIMITS, 'themeCount', 1);

    expect(await getRefusalMessage({ 'a.csv': 'name,theme\nA,One\nB,Two' })).toContain(
      'up to 500 themes',
    );
  });
});
