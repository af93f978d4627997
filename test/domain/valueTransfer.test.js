import { transferValues } from '../../src/domain/valueTransfer';

const FIELDS = [
  { id: 'terrace', label: 'Café terrace', type: 'toggle' },
  { id: 'price', label: 'Price', type: 'number' },
];

test('labels match regardless of case, outer spaces and normalization', () => {
  const result = transferValues([{ label: ' CAFE\u0301 TERRACE ', value: true }], FIELDS, '');
  expect(result.valueByFieldId).toEqual({ terrace: true });
});

test('false and 0 are carried over as values', () => {
  const labelledValues = [
    { label: 'Café terrace', value: false },
    { label: 'Price', value: 0 },
  ];
  expect(transferValues(labelledValues, FIELDS, '').valueByFieldId).toEqual({
    terrace: false,
    price: 0,
  });
});

test('a value without a field is appended to the notes', () => {
  const result = transferValues([{ label: 'Wi-Fi', value: false }], FIELDS, 'Quiet.');
  expect(result.notesMarkdown).toBe('Quiet.\n\nWi-Fi: No');
});

test('a value that is invalid for its field is appended to the notes', () => {
  const result = transferValues([{ label: 'Price', value: 'cheap' }], FIELDS, '');
  expect(result.notesMarkdown).toBe('Price: cheap');
});

test('the second of two values with one label is appended to the notes', () => {
  const labelledValues = [
    { label: 'Price', value: 3 },
    { label: 'price', value: 4 },
  ];
  expect(transferValues(labelledValues, FIELDS, '')).toMatchObject({
    valueByFieldId: { price: 3 },
    notesMarkdown: 'price: 4',
  });
});

test('a blank value adds nothing to the notes', () => {
  expect(transferValues([{ label: 'Wi-Fi', value: null }], FIELDS, 'Quiet.').notesMarkdown).toBe(
    'Quiet.',
  );
});

test('notes that would pass their limit are reported', () => {
  const result = transferValues([{ label: 'Wi-Fi', value: true }], FIELDS, 'x'.repeat(19995));
  expect(result.exceedsNotesLimit).toBe(true);
});

test('a value that an earlier move has appended is not appended again', () => {
  const notes = 'Quiet.\n\nWi-Fi: No';
  expect(transferValues([{ label: 'Wi-Fi', value: false }], FIELDS, notes).notesMarkdown).toBe(
    notes,
  );
});

test('the limit of the notes counts an emoji as one character', () => {
  expect(transferValues([], FIELDS, '😀'.repeat(15000)).exceedsNotesLimit).toBe(false);
});
