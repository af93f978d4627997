import * as fc from 'fast-check';
import Papa from 'papaparse';

import { writeExportFile } from '../../src/store/exportActions';
import { deletePlaces, savePlace } from '../../src/store/placeActions';
import { addPlace, addTheme, createTestApp } from '../support/factories';
import { importFiles, listPlaces } from '../support/importing';

const POSITION = { latitude: 38.7107, longitude: -9.1422 };

async function createAppWithPlace(changes, fields) {
  const app = await createTestApp();
  const theme = await addTheme(app, { fields });
  const place = await addPlace(app, theme, { ...POSITION, ...changes });
  return { app, theme, place };
}

async function exportText(app, formatName, themeId = null) {
  const { uri } = await writeExportFile(app, { themeId, formatName });
  return Buffer.from(await app.services.files.readBytes(uri)).toString();
}

async function importExport(app, formatName, targetApp) {
  return importFiles({ export: await exportText(app, formatName) }, targetApp);
}

function pickContent({
  name,
  latitude,
  longitude,
  address,
  notesMarkdown,
  rating,
  themeName,
  createdAt,
  values,
}) {
  return {
    name,
    latitude,
    longitude,
    address,
    notesMarkdown,
    rating,
    themeName,
    createdAt,
    values,
  };
}

describe.each(['csv', 'geojson', 'gpx', 'kml'])('an export as %s', (formatName) => {
  test('imports back with its theme, rating, date and values', async () => {
    const values = {
      Terrace: false,
      Price: -2.5,
      Site: 'https://a.example/?a=1&b=2',
      Visited: '2024-02-01',
    };
    const { app } = await createAppWithPlace(
      { address: 'Rua Garrett 120, Lisboa', notesMarkdown: '**Great**\n- bica', rating: 4, values },
      { Terrace: 'toggle', Price: 'number', Site: 'link', Visited: 'date' },
    );
    const { places } = await importExport(app, formatName);

    expect(places.map(pickContent)).toEqual(listPlaces(app).map(pickContent));
  });

  test('imports back with the same name, position and notes, whatever they hold', async () => {
    const fragments = [
      ...`a é😀,;"'=+-@<>&\\\t\u2028`,
      '<br>',
      '<b>',
      '&amp;',
      ']]>',
      '```',
      '="x"',
      ', "',
    ];
    const createText = (...extraFragments) =>
      fc.string({ unit: fc.constantFrom(...fragments, ...extraFragments), maxLength: 12 });
    const createDegrees = (max) =>
      fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((value) => value / 1e7);
    const content = fc.record({
      name: createText().map((text) => `${text}x`.replaceAll('\t', '').trim()),
      notesMarkdown: createText('\n'),
      latitude: createDegrees(90).filter(Boolean),
      longitude: createDegrees(180),
    });

    await fc.assert(
      fc.asyncProperty(content, async (changes) => {
        const { app } = await createAppWithPlace(changes);
        expect((await importExport(app, formatName)).place).toMatchObject(changes);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test('keeps the types of two themes’ fields that share a label', async () => {
    const { app } = await createAppWithPlace({ values: { Price: 3 } }, { Price: 'number' });
    const hotels = await addTheme(app, { name: 'Hotels', fields: { Price: 'text' } });
    await addPlace(app, hotels, { name: 'Ritz', ...POSITION, values: { Price: 'High' } });
    const { places } = await importExport(app, formatName);

    expect(places.map(({ values }) => values)).toEqual([{ Price: 3 }, { Price: 'High' }]);
  });

  test('keeps numbers that a spreadsheet would leave open to doubt', async () => {
    const values = { Length: 1.234, Year: 1905 };
    const { app } = await createAppWithPlace({ values }, { Length: 'number', Year: 'number' });

    expect((await importExport(app, formatName)).place.values).toEqual(values);
  });

  test('keeps a pin at latitude 0 and longitude 0', async () => {
    const { app } = await createAppWithPlace({ latitude: 0, longitude: 0 });

    expect((await importExport(app, formatName)).place).toMatchObject({
      latitude: 0,
      longitude: 0,
    });
  });

  test('keeps fields that are labelled like its own columns apart', async () => {
    const values = { Comment: 'Quiet', Location: 'Upstairs', Notes: 'Old', GPS: '1.5, 2.5' };
    const fields = { Comment: 'text', Location: 'text', Notes: 'text', GPS: 'text' };
    const { app } = await createAppWithPlace({ values }, fields);
    const { place } = await importExport(app, formatName);

    expect(place).toMatchObject({ ...POSITION, notesMarkdown: '', address: null, values });
  });

  test('adds nothing to the collection that it came from, even after an edit', async () => {
    const { app, place } = await createAppWithPlace();
    const text = await exportText(app, formatName);
    await savePlace(app, { id: place.id, changes: { name: 'Renamed' } });

    expect((await importFiles({ export: text }, app)).addedCount).toBe(0);
  });

  test('adds nothing to the collection that it came from after a pin was moved', async () => {
    const { app, place } = await createAppWithPlace();
    const text = await exportText(app, formatName);
    await savePlace(app, { id: place.id, changes: { latitude: 38.8 } });

    expect((await importFiles({ export: text }, app)).addedCount).toBe(0);
  });

  test('keeps the id of a place, so that a later sync or restore does not double it', async () => {
    const { app, place } = await createAppWithPlace();

    expect((await importExport(app, formatName)).place.id).toBe(place.id);
  });

  test('adds a place again that was deleted after the export', async () => {
    const { app, place } = await createAppWithPlace();
    const text = await exportText(app, formatName);
    await deletePlaces(app, [place.id]);

    expect((await importFiles({ export: text }, app)).addedCount).toBe(1);
  });

  test('keeps two places with one name and position apart', async () => {
    const { app, theme } = await createAppWithPlace();
    await addPlace(app, theme, POSITION);

    expect((await importExport(app, formatName)).places).toHaveLength(2);
  });
});

describe('a place without a location', () => {
  const NO_POSITION = { latitude: null, longitude: null };

  test.each(['csv', 'geojson', 'kml'])('imports back from %s', async (formatName) => {
    const { app } = await createAppWithPlace(NO_POSITION);

    expect((await importExport(app, formatName)).places).toMatchObject([NO_POSITION]);
  });

  test('is not added again by an export of its own collection', async () => {
    const { app } = await createAppWithPlace(NO_POSITION);

    expect((await importExport(app, 'csv', app)).addedCount).toBe(0);
  });

  test('gets the coordinates that were filled into its exported row', async () => {
    const { app } = await createAppWithPlace(NO_POSITION);
    const text = (await exportText(app, 'csv')).replace('Fábrica,,', 'Fábrica,1.5,2.5');

    expect((await importFiles({ export: text }, app)).places).toMatchObject([{ latitude: 1.5 }]);
  });

  test('is left out of GPX', async () => {
    const { app, theme } = await createAppWithPlace();
    await addPlace(app, theme, { name: 'Nowhere' });

    expect(await exportText(app, 'gpx')).not.toContain('Nowhere');
  });
});

describe('writeExportFile', () => {
  test('exports only the chosen theme', async () => {
    const { app, theme } = await createAppWithPlace();
    await addPlace(app, await addTheme(app, { name: 'Hikes' }), { name: 'Summit' });

    expect(await exportText(app, 'csv', theme.id)).not.toContain('Summit');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\nsecond line'])(
    'keeps the CSV cell %j as text',
    async (text) => {
      const { app } = await createAppWithPlace({ notesMarkdown: text });
      const [row] = Papa.parse(await exportText(app, 'csv'), { header: true }).data;

      expect(row).toMatchObject({ Notes: `'${text}`, Longitude: '-9.1422' });
    },
  );

  test('escapes markup in a KML description for apps that render it as HTML', async () => {
    const { app } = await createAppWithPlace({ notesMarkdown: '<img>' });

    expect(await exportText(app, 'kml')).toContain(
      '<description>&amp;lt;img&amp;gt;</description>',
    );
  });

  test('leaves out characters that XML cannot hold', async () => {
    const { app } = await createAppWithPlace({ notesMarkdown: 'a\u0001b' });

    expect(await exportText(app, 'gpx')).toContain('<desc>ab</desc>');
  });

  test('refuses an empty collection', async () => {
    await expect(exportText(await createTestApp(), 'csv')).rejects.toMatchObject({
      code: 'export/no-places',
    });
  });
});

test('an exported row that was copied to describe another branch adds that branch', async () => {
  const { app } = await createAppWithPlace();
  const [header, row] = (await exportText(app, 'csv')).split('\r\n');
  const text = [header, row.replace('38.7107', '41.1'), row].join('\n');

  expect((await importFiles({ export: text }, app)).addedCount).toBe(1);
});
