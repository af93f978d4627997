import { createSearchIndexer } from '../../../src/domain/search/createSearchIndexer';
import { searchPlaces } from '../../../src/domain/search/searchPlaces';
import { createTaskScheduler } from '../../../src/domain/taskScheduler';
import { saveTheme } from '../../../src/store/themeActions';
import { addPlace, addTheme, createTestApp, getCollection } from '../../support/factories';

let app;
let theme;
let buildIndex;

beforeEach(async () => {
  app = await createTestApp();
  theme = await addTheme(app, { fields: { Order: 'text', Website: 'link' } });
  buildIndex = createSearchIndexer();
});

function getIndex() {
  return buildIndex(getCollection(app), createTaskScheduler(app.services.clock));
}

async function findGroups(query) {
  return searchPlaces(await getIndex(), query);
}

async function findNames(query) {
  const groups = await findGroups(query);
  return groups.flatMap(({ places }) => places.map(({ name }) => name));
}

describe('matching', () => {
  test.each([
    ['name', { name: 'Cortado Bar' }],
    ['address', { address: '1 Cortado Street' }],
    ['notes', { notesMarkdown: 'Best **cortado** in town' }],
    ['text field value', { values: { Order: 'A cortado' } }],
  ])('finds a word in the %s', async (_, properties) => {
    await addPlace(app, theme, properties);

    expect(await findNames('cortado')).toHaveLength(1);
  });

  test.each([
    ['krahenfuss', 'Krähenfuß'],
    ['KRÄHENFUSS', 'Krähenfuß'],
    ['lodz', 'Łódź'],
    ['café', 'Cafe\u0301 Central'],
    ['istanbul', 'İstanbul'],
    ['pho', 'Phở Hòa'],
    ['οδος', 'ΟΔΌΣΤΡΩΜΑ'],
    ['москва', 'МОСКВА'],
    ['ラーメン', '一蘭ラーメン渋谷店'],
    ['ガスト', 'ｶﾞｽﾄ'],
    ['渋谷', '一蘭ラーメン渋谷店'],
    ['시장', '광장시장'],
    ['joe’s', "Joe's Pizza"],
    ['(c++', 'Bar (C++)'],
  ])('%s finds %s', async (query, name) => {
    await addPlace(app, theme, { name });

    expect(await findNames(query)).toEqual([name]);
  });

  test('finds words in any order across the texts of a place', async () => {
    await addPlace(app, theme, { name: 'Blue Door', address: 'Porto', notesMarkdown: 'Quiet' });

    expect(await findNames('quiet  porto door')).toEqual(['Blue Door']);
  });

  test('requires every word', async () => {
    await addPlace(app, theme, { name: 'Blue Door' });

    expect(await findNames('blue window')).toEqual([]);
  });

  test('finds nothing for a blank query', async () => {
    await addPlace(app, theme);

    expect(await findNames('  ')).toEqual([]);
  });

  test.each(['**', 'example.com'])('does not match the Markdown syntax %s', async (query) => {
    await addPlace(app, theme, { notesMarkdown: '**Good** [menu](https://example.com)' });

    expect(await findNames(query)).toEqual([]);
  });

  test('does not match the value of a link field', async () => {
    await addPlace(app, theme, { values: { Website: 'https://example.com' } });

    expect(await findNames('example')).toEqual([]);
  });

  test('stops matching a value once its field is deleted', async () => {
    await addPlace(app, theme, { values: { Order: 'Cortado' } });
    await findNames('cortado');

    await saveTheme(app, { ...theme, fields: [] }, theme);

    expect(await findNames('cortado')).toEqual([]);
  });

  test('finds a place by its new name after an edit', async () => {
    const { id } = await addPlace(app, theme, { name: 'Blue Door' });
    await findNames('door');

    await addPlace(app, theme, { id, name: 'Red Door' });

    expect(await findNames('red')).toEqual(['Red Door']);
  });
});

describe('order', () => {
  test('lists name matches before other matches', async () => {
    await addPlace(app, theme, { name: 'Alfama', notesMarkdown: 'A blue door' });
    await addPlace(app, theme, { name: 'Big Blue', notesMarkdown: 'Next door' });
    await addPlace(app, theme, { name: 'At the Blue Door' });
    await addPlace(app, theme, { name: 'Blue Door' });

    expect(await findNames('blue door')).toEqual([
      'Blue Door',
      'At the Blue Door',
      'Big Blue',
      'Alfama',
    ]);
  });

  test('lists equally good matches by name', async () => {
    await addPlace(app, theme, { name: 'Zinc Bar' });
    await addPlace(app, theme, { name: 'Éclair Bar' });

    expect(await findNames('bar')).toEqual(['Éclair Bar', 'Zinc Bar']);
  });

  test('lists a theme with a name match before the other themes', async () => {
    await addPlace(app, theme, { notesMarkdown: 'Near the harbour' });
    await addPlace(app, await addTheme(app, { name: 'Walks' }), { name: 'Harbour loop' });

    const groups = await findGroups('harbour');

    expect(groups.map((group) => group.theme.name)).toEqual(['Walks', 'Cafés']);
  });
});

describe('indexing', () => {
  test('yields to the interface once a time slice is used up', async () => {
    let timeMs = 0;
    const clock = { now: () => (timeMs += 100), setTimeout: jest.fn((callback) => callback()) };
    await addPlace(app, theme);

    await buildIndex(getCollection(app), createTaskScheduler(clock));

    expect(clock.setTimeout).toHaveBeenCalled();
  });

  test('reuses the folded text of the places that have not changed', async () => {
    await addPlace(app, theme, { name: 'Alfama' });
    const [{ entries: previousEntries }] = await getIndex();

    await addPlace(app, theme, { name: 'Baixa' });

    const [{ entries }] = await getIndex();
    expect(entries[0]).toBe(previousEntries[0]);
  });
});
