import { createExcerpt } from '../../../src/domain/search/createExcerpt';

const ORDER_FIELD = { id: 'order', label: 'Order', type: 'text' };
const BLANK_PLACE = { name: 'Fábrica', address: null, notesMarkdown: '', fieldValues: [] };

function getExcerpt(properties, query) {
  return createExcerpt({ ...BLANK_PLACE, ...properties }, [ORDER_FIELD], query);
}

function getHighlights({ text, ranges }) {
  return ranges.map(([start, end]) => text.slice(start, end));
}

test.each([
  ['Zum Krähenfuß Berlin', 'krahenfuss', ['Krähenfuß']],
  ['Große Straße 5', 'strasse', ['Straße']],
  ['Cafe\u0301 Central', 'cafe', ['Cafe\u0301']],
  ['🍜 一蘭ラーメン', 'ラーメン', ['ラーメン']],
  ['광장시장', '시장', ['시장']],
  ['Blue Door', 'door blue', ['Blue', 'Door']],
  ['Harbour', 'harb arbo', ['Harbo']],
])('highlights the original characters in %s', (address, query, expectedHighlights) => {
  expect(getHighlights(getExcerpt({ address }, query))).toEqual(expectedHighlights);
});

test('returns null when the name holds every word', () => {
  expect(getExcerpt({ notesMarkdown: 'Fábrica roasts daily' }, 'fabrica')).toBeNull();
});

test('excerpts the notes as one line without Markdown syntax', () => {
  expect(getExcerpt({ notesMarkdown: '# Tips\n\nThe **best** buns' }, 'best')).toEqual({
    label: 'Notes',
    text: 'Tips The best buns',
    ranges: [[9, 13]],
  });
});

test('starts a long text a word or two before the match', () => {
  const notesMarkdown = `${'Filler text. '.repeat(500)}Ask for the cortado today`;

  expect(getExcerpt({ notesMarkdown }, 'cortado').text).toBe('…for the cortado today');
});

test('labels a value with its field', () => {
  const fieldValues = [{ fieldId: ORDER_FIELD.id, value: 'Cortado' }];

  expect(getExcerpt({ fieldValues }, 'cortado').label).toBe('Order');
});

test('excerpts the text with the word that the name lacks', () => {
  const properties = { address: 'Rua da Fábrica', notesMarkdown: 'Quiet' };

  expect(getExcerpt(properties, 'fabrica quiet').text).toBe('Quiet');
});
