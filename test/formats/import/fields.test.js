import { LIMITS } from '../../../src/domain/limits';
import { addTheme, createTestApp, getCollection } from '../../support/factories';
import { importCsv, importFiles } from '../../support/importing';

async function importColumn(label, texts) {
  const rows = texts.map((text, index) => `Place ${index};Theme ${index};${text}`);
  const { places } = await importCsv(`name;theme;${label}`, ...rows);
  return places.map(({ values }) => values[label]);
}

describe('an extra column', () => {
  test.each([
    ['toggles', ['Yes', 'no', 'TRUE'], [true, false, true]],
    ['numbers', ['12', '-3.5'], [12, -3.5]],
    ['decimal commas', ['4,50', '1,250'], [4.5, 1.25]],
    ['grouped numbers', ['1.250,75', '1 250,5', '(3)'], [1250.75, 1250.5, -3]],
    ['links', ['http://a.example', 'www.b.example'], ['http://a.example', 'https://www.b.example']],
    ['ISO dates', ['2024-02-01', '2024-02-02 00:00:00'], ['2024-02-01', '2024-02-02']],
    ['day-first dates', ['01/02/2024', '25/03/24'], ['2024-02-01', '2024-03-25']],
    ['month-first dates', ['1/2/2024', '3/25/2024'], ['2024-01-02', '2024-03-25']],
    ['dotted and named dates', ['01.02.2024', 'Mar 3, 2024'], ['2024-02-01', '2024-03-03']],
  ])('becomes a field of %s', async (_, texts, expectedValues) => {
    expect(await importColumn('Extra', texts)).toEqual(expectedValues);
  });

  test.each([
    ['a thousand or a fraction', ['1,250', '3']],
    ['leading zeros', ['01067', '10115']],
    ['mixed values', ['12', 'free']],
    ['dates of either order', ['01/02/2024', '03/04/2024']],
    ['a day that does not exist', ['2024-02-30']],
    ['a time of day', ['2024-02-01 18:30']],
  ])('stays text when it holds %s', async (_, texts) => {
    expect(await importColumn('Extra', texts)).toEqual(texts);
  });

  test('stays text when its label names a code', async () => {
    expect(await importColumn('Postcode', ['75003'])).toEqual(['75003']);
  });

  test('is reported when its dates are ambiguous', async () => {
    const { plan } = await importCsv('name,created', 'A,01/02/2024');

    expect(plan.notices).toEqual([{ code: 'import/ambiguous-dates', itemName: 'created' }]);
  });

  test('goes to the notes past the field limit', async () => {
    const labels = Array.from({ length: LIMITS.fieldsPerTheme + 1 }, (_, index) => `F${index}`);
    const { place, noticeCodes } = await importCsv(`name,${labels}`, `A,${labels.map(() => 'v')}`);

    expect(Object.keys(place.values)).toHaveLength(LIMITS.fieldsPerTheme);
    expect(place.notesMarkdown).toBe('F50: v');
    expect(noticeCodes).toEqual(['import/field-limit']);
  });

  test('goes to the notes when its label is too long', async () => {
    const label = 'L'.repeat(LIMITS.fieldLabelLength + 1);

    expect((await importCsv(`name,${label}`, 'A,v')).place.notesMarkdown).toBe(`${label}: v`);
  });

  test('goes to the notes when its label is repeated', async () => {
    const { place } = await importCsv('name,Tip,tip', 'A,first,second');

    expect(place).toMatchObject({ values: { Tip: 'first' }, notesMarkdown: 'tip: second' });
  });
});

describe('a theme that exists', () => {
  async function importIntoCafes(text) {
    const app = await createTestApp();
    await addTheme(app, { name: 'Cafés', fields: { Seats: 'number' } });
    return importFiles({ 'CAFÉS.csv': text }, app);
  }

  test('is matched by name, whatever the case', async () => {
    const { app } = await importIntoCafes('name\nA');

    expect(getCollection(app).themes).toMatchObject([{ name: 'Cafés' }]);
  });

  test('fills its own field and gains the others', async () => {
    const { app, place } = await importIntoCafes('name,Wifi,seats\nA,yes,12');

    expect(place.values).toEqual({ Seats: 12, Wifi: true });
    expect(getCollection(app).themes[0].fields).toMatchObject([
      { label: 'Seats' },
      { label: 'Wifi' },
    ]);
  });

  test('gets a value that does not fit its field in the notes', async () => {
    const { place } = await importIntoCafes('name,seats\nA,plenty');

    expect(place.notesMarkdown).toBe('seats: plenty');
  });
});

describe('overlong text', () => {
  test.each([
    ['name', 'Name', LIMITS.placeNameLength],
    ['address', 'Address', LIMITS.addressLength],
    ['themeName', 'List', LIMITS.themeNameLength],
  ])('in %s is shortened, and kept whole in the notes', async (property, label, maxLength) => {
    const text = '😀'.repeat(maxLength + 1);
    const { name, address, themeName } = {
      name: 'A',
      address: 'B',
      themeName: 'C',
      [property]: text,
    };
    const { place } = await importCsv('name,address,theme', `${name},${address},${themeName}`);

    expect(place[property]).toBe(`${'😀'.repeat(maxLength - 1)}…`);
    expect(place.notesMarkdown).toBe(`${label}: ${text}`);
  });

  test('in a value goes to the notes', async () => {
    const text = 'v'.repeat(LIMITS.valueLength + 1);

    expect((await importCsv('name,Tip', `A,${text}`)).place.notesMarkdown).toBe(`Tip: ${text}`);
  });

  test('in the notes is reported', async () => {
    const { plan } = await importCsv('name,notes', `A,${'n'.repeat(LIMITS.notesLength + 1)}`);

    expect(plan.notices).toEqual([{ code: 'import/long-notes', itemName: 'A' }]);
  });
});
