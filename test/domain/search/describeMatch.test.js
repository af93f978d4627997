import { describeMatch } from '../../../src/domain/search/describeMatch';

const ORDER_FIELD = { id: 'order', label: 'Order', type: 'text' };
const BLANK_PLACE = { name: 'Fábrica', address: null, notesMarkdown: '', fieldValues: [] };

function describePlace(properties, query) {
  return describeMatch({ ...BLANK_PLACE, ...properties }, [ORDER_FIELD], query);
}

function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

function formatExcerpt(properties, query) {
  const { label, segments } = describePlace(properties, query).excerpt;
  return `${label}: ${formatSegments(segments)}`;
}

test.each([
  ['Zum Krähenfuß Berlin', 'krahenfuss', 'Zum [Krähenfuß] Berlin'],
  ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
  ['Cafe\u0301 Central', 'cafe', '[Cafe\u0301] Central'],
  ['🍜 一蘭ラーメン', 'ラーメン', '🍜 一蘭[ラーメン]'],
  ['광장시장', '시장', '광장[시장]'],
  ['Blue Door', 'door blue', '[Blue] [Door]'],
  ['Harbour', 'harb arbo', '[Harb][o]ur'],
])('marks the original characters of the name %s', (name, query, expectedText) => {
  expect(formatSegments(describePlace({ name }, query).nameSegments)).toBe(expectedText);
});

test('has no excerpt when the name holds every word', () => {
  expect(describePlace({ notesMarkdown: 'Fábrica roasts daily' }, 'fabrica').excerpt).toBeNull();
});

test('excerpts the notes as one line without Markdown syntax', () => {
  const notesMarkdown = '# Tips\n\nThe **best** buns';

  expect(formatExcerpt({ notesMarkdown }, 'best')).toBe('Notes: Tips The [best] buns');
});

test('starts a long text a word or two before the match', () => {
  const notesMarkdown = `${'Filler text. '.repeat(500)}Ask for the cortado today`;

  expect(formatExcerpt({ notesMarkdown }, 'cortado')).toBe('Notes: …for the [cortado] today');
});

test('labels a value with its field', () => {
  const fieldValues = [{ fieldId: ORDER_FIELD.id, value: 'Cortado' }];

  expect(formatExcerpt({ fieldValues }, 'cortado')).toBe('Order: [Cortado]');
});

test('shortens a long label, which would push the match out of view', () => {
  const field = { ...ORDER_FIELD, label: 'What to order on a first visit' };
  const place = { ...BLANK_PLACE, fieldValues: [{ fieldId: field.id, value: 'Cortado' }] };

  expect(describeMatch(place, [field], 'cortado').excerpt.label).toBe('What to orde…');
});

test('excerpts the text with the word that the name lacks', () => {
  const properties = { address: 'Rua da Fábrica', notesMarkdown: 'Quiet' };

  expect(formatExcerpt(properties, 'fabrica quiet')).toBe('Notes: [Quiet]');
});
