import {
  VALUE_SCHEMAS,
  convertFieldValue,
  isValidFieldValue,
  readFieldValue,
} from '../../src/domain/fieldValues';

test.each([
  ['toggle', false],
  ['number', 0],
  ['number', -1.5],
  ['text', 'Flat white'],
  ['link', 'http://example.com'],
  ['link', 'HTTPS://example.com/menu?day=1'],
  ['date', '2024-02-29'],
])('a %s field accepts %p', (type, value) => {
  expect(isValidFieldValue(value, type)).toBe(true);
});

test.each([
  ['toggle', 'true'],
  ['number', Infinity],
  ['number', NaN],
  ['number', '3'],
  ['text', 'x'.repeat(2001)],
  ['link', 'javascript:alert(1)'],
  ['link', 'https://'],
  ['date', '2023-02-29'],
  ['date', '01/02/2024'],
])('a %s field refuses invalid value %#', (type, value) => {
  expect(isValidFieldValue(value, type)).toBe(false);
});

test('a link without a scheme is refused with the specified message', () => {
  const { error } = VALUE_SCHEMAS.link.safeParse('example');
  expect(error.issues[0].message).toBe('Enter a link starting with http:// or https://');
});

test.each([
  [4.5, 'text', '4.5'],
  ['12', 'number', 12],
  ['3.50', 'number', 3.5],
  ['100.00', 'number', 100],
  ['https://example.com', 'text', 'https://example.com'],
  ['007', 'number', null],
  ['cheap', 'number', null],
  [true, 'number', null],
  [null, 'number', null],
])('converting %p to %s gives %p', (value, type, expected) => {
  expect(convertFieldValue(value, type)).toBe(expected);
});

test("a stored value that does not fit its field's type reads as blank", () => {
  const fieldValues = [{ fieldId: 'price', value: 'cheap', deleted: false }];
  expect(readFieldValue(fieldValues, { id: 'price', type: 'number' })).toBeNull();
});
