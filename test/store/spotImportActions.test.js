import * as fc from 'fast-check';
import { FIELD_TYPES, readFieldValues } from '../../src/domain/fieldValues';
import { LIMITS } from '../../src/domain/limits';
import { getNameKey } from '../../src/domain/names';
import { THEME_ICONS } from '../../src/domain/themeAppearance';
import { sendPlace } from '../../src/store/shareActions';
import {
  findMatchingTheme,
  importReceivedPlace,
  readReceivedPlace,
  releaseReceivedPlace,
} from '../../src/store/spotImportActions';
import { deleteTheme } from '../../src/store/themeActions';
import { createSpotFile } from '../support/createSpotFile';
import { addPlace, addTheme, createTestApp, getCollection, getPlace } from '../support/factories';
import { createJpegBytes } from '../support/fakes/createFakeImages';
import { readSharedFile } from '../support/sharing';

const FILE_URI = 'file:///cache/incoming.spot';

async function receiveBytes(app, bytes) {
  await app.services.files.writeBytes(FILE_URI, await bytes);
  return readReceivedPlace(app, FILE_URI);
}

/** Imports into `theme`, or into the file's own. Returns the saved place. */
async function importBytes(app, bytes, theme) {
  const receivedPlace = await receiveBytes(app, bytes);
  await importReceivedPlace(app, receivedPlace, (theme ?? receivedPlace.newTheme).id);
  return getPlace(app, receivedPlace.placeId);
}

function getValues(app, place) {
  const { fields } = getCollection(app).themeById.get(place.themeId);
  return readFieldValues(place.fieldValues, fields).map(({ label, value }) => [label, value]);
}

let app;

beforeEach(async () => {
  app = await createTestApp();
});

describe('matching', () => {
  test('a theme name matches regardless of case, outer spaces and normalization', async () => {
    const theme = await addTheme(app, { name: 'Cafés' });

    const receivedPlace = await receiveBytes(
      app,
      createSpotFile({ theme: { name: ' CAFE\u0301S ' } }),
    );

    expect(findMatchingTheme(getCollection(app).themes, receivedPlace)).toBe(theme);
  });

  test('of two themes with the name, the one that takes more values matches', async () => {
    await addTheme(app);
    const betterTheme = await addTheme(app, { fields: { Website: 'link' } });

    const receivedPlace = await receiveBytes(app, createSpotFile());

    expect(findMatchingTheme(getCollection(app).themes, receivedPlace)).toBe(betterTheme);
  });
});

describe('values', () => {
  test('a value goes to the field with its label, and the rest to the notes', async () => {
    const theme = await addTheme(app, { fields: { 'TERRACE?': 'toggle' } });

    const place = await importBytes(app, createSpotFile(), theme);

    expect(getValues(app, place)).toEqual([['TERRACE?', true]]);
    expect(place.notesMarkdown).toBe(
      'The flat white is **great**.\n\nWebsite: https://example.com',
    );
  });

  test('a javascript: value never enters a link field', async () => {
    const values = [{ label: 'Website', value: 'javascript:alert(1)' }];

    const place = await importBytes(app, createSpotFile({ place: { notesMarkdown: '', values } }));

    expect(place).toMatchObject({ fieldValues: [], notesMarkdown: 'Website: javascript:alert(1)' });
  });

  test('a repeated label makes one field, and its second value goes to the notes', async () => {
    const fields = ['Tip', 'tip'].map((label) => ({ label, type: 'text' }));
    const values = [
      { label: 'Tip', value: 'Go early' },
      { label: 'tip', value: 'Bring cash' },
    ];

    const place = await importBytes(
      app,
      createSpotFile({ theme: { fields }, place: { notesMarkdown: '', values } }),
    );

    expect(getValues(app, place)).toEqual([['Tip', 'Go early']]);
    expect(place.notesMarkdown).toBe('tip: Bring cash');
  });

  test('values of fields past the limit of a theme go to the notes', async () => {
    const labels = Array.from({ length: LIMITS.fieldsPerTheme + 1 }, (_, index) => `F${index}`);
    const theme = { fields: labels.map((label) => ({ label, type: 'number' })) };
    const values = labels.map((label) => ({ label, value: 1 }));

    const place = await importBytes(
      app,
      createSpotFile({ theme, place: { notesMarkdown: '', values } }),
    );

    expect(place.notesMarkdown).toBe('F50: 1');
  });
});

describe('identity', () => {
  test('opening a file twice makes two places', async () => {
    await importBytes(app, createSpotFile());
    await importBytes(app, createSpotFile());

    expect(getCollection(app).places).toHaveLength(2);
  });

  test('importing one received place twice at once makes one place and one theme', async () => {
    const receivedPlace = await receiveBytes(app, createSpotFile());
    const importPlace = () => importReceivedPlace(app, receivedPlace, receivedPlace.newTheme.id);

    await Promise.all([importPlace(), importPlace()]);

    expect(getCollection(app)).toMatchObject({ places: { length: 1 }, themes: { length: 1 } });
  });
});

describe('photo', () => {
  test('is resized and gets a thumbnail', async () => {
    const photoBytes = await createJpegBytes({ width: 4096, height: 2048 });

    const { photo } = await importBytes(app, createSpotFile({}, photoBytes));

    const { files } = app.services;
    expect(photo).toMatchObject({ width: 2048, height: 1024, uploadState: 'pending' });
    expect(await files.exists(files.getDocumentUri(photo.thumbnailUri))).toBe(true);
  });

  test('leaves no temporary file once released', async () => {
    const receivedPlace = await receiveBytes(app, createSpotFile({}, await createJpegBytes()));

    await releaseReceivedPlace(app, receivedPlace);

    expect([...app.services.files.contents.keys()]).toEqual([FILE_URI]);
  });
});

describe('refusals', () => {
  test('a file over 25 MB is refused without being read', async () => {
    const readBytes = jest.spyOn(app.services.files, 'readBytes');

    const reading = receiveBytes(app, new Uint8Array(25 * 1024 * 1024 + 1));

    await expect(reading).rejects.toMatchObject({ code: 'spot/too-large' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('values that would overflow the notes change nothing', async () => {
    const theme = await addTheme(app);
    const notesMarkdown = 'x'.repeat(LIMITS.notesLength);
    const bytes = createSpotFile({ place: { notesMarkdown } }, await createJpegBytes());
    const snapshot = app.database.getSnapshot();

    await expect(importBytes(app, bytes, theme)).rejects.toMatchObject({
      code: 'spot/notes-overflow',
    });
    expect(app.database.getSnapshot()).toBe(snapshot);
  });

  test('a theme that was deleted in the meantime is refused', async () => {
    const theme = await addTheme(app);
    await deleteTheme(app, theme.id);

    await expect(importBytes(app, createSpotFile(), theme)).rejects.toMatchObject({
      code: 'collection/theme-missing',
    });
  });
});

describe('round trip', () => {
  const createText = (maxLength) => fc.string({ unit: 'binary', minLength: 1, maxLength });
  const createName = (maxLength) => createText(maxLength).filter((text) => text.trim() !== '');
  // JSON has no negative zero.
  const createNumber = (limit) =>
    fc.double({ min: -limit, max: limit, noNaN: true }).map((number) => number + 0);

  const VALUES_BY_TYPE = {
    toggle: fc.boolean(),
    text: createText(200),
    number: createNumber(Number.MAX_VALUE),
    link: fc.webUrl({ withQueryParameters: true }),
    date: fc
      .date({ min: new Date('1000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
  };

  const fieldArbitrary = fc.constantFrom(...FIELD_TYPES).chain((type) =>
    fc.record({
      label: createName(20),
      type: fc.constant(type),
      value: fc.option(VALUES_BY_TYPE[type]),
    }),
  );

  const sourceArbitrary = fc.record({
    appearance: fc.record({
      name: createName(30),
      icon: fc.constantFrom(...THEME_ICONS.map(({ name }) => name)),
      color: fc.stringMatching(/^#[0-9a-fA-F]{6}$/),
    }),
    fields: fc.uniqueArray(fieldArbitrary, { selector: ({ label }) => getNameKey(label) }),
    properties: fc.record({
      name: createName(60),
      rating: fc.integer({ min: 0, max: 5 }),
      address: fc.option(createText(100)),
      notesMarkdown: fc.string({ unit: 'binary', maxLength: 500 }),
    }),
    position: fc.option(fc.record({ latitude: createNumber(90), longitude: createNumber(180) })),
  });

  function describePlace(ownerApp, place) {
    const { name, icon, color, fields } = getCollection(ownerApp).themeById.get(place.themeId);
    const { rating, latitude, longitude, address, notesMarkdown } = place;
    return {
      theme: { name, icon, color, types: fields.map(({ type }) => type) },
      place: { name: place.name, rating, latitude, longitude, address, notesMarkdown },
      values: getValues(ownerApp, place),
    };
  }

  test('sending and importing keeps every field', async () => {
    const property = fc.asyncProperty(
      sourceArbitrary,
      async ({ appearance, fields, properties, position }) => {
        const [sender, recipient] = [await createTestApp(), await createTestApp()];
        const types = Object.fromEntries(fields.map(({ label, type }) => [label, type]));
        const values = Object.fromEntries(fields.map(({ label, value }) => [label.trim(), value]));
        const theme = await addTheme(sender, { ...appearance, fields: types });
        const place = await addPlace(sender, theme, { ...properties, ...position, values });

        await sendPlace(sender, place.id);
        const importedPlace = await importBytes(recipient, readSharedFile(sender.services));

        expect(describePlace(recipient, importedPlace)).toEqual(describePlace(sender, place));
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
