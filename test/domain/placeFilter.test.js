import { EMPTY_FILTER, filterPlaces } from '../../src/domain/placeFilter';

function filterValues(values, condition, fieldType = condition.type) {
  const places = values.map((value) => ({ value, fieldValues: [{ fieldId: 'field', value }] }));
  const filter = { ...EMPTY_FILTER, conditionByFieldId: { field: condition } };
  return filterPlaces(places, filter, [{ id: 'field', type: fieldType }]).map(({ value }) => value);
}

test('"No" matches a toggle that is off or was never set', () => {
  expect(filterValues([true, false, null], { type: 'toggle', isOn: false })).toEqual([false, null]);
});

test('a number range includes its bounds and leaves out blanks', () => {
  expect(filterValues([-1, 0, 2, 3, null], { type: 'number', min: 0, max: 2 })).toEqual([0, 2]);
});

test('a date range can be open at one end', () => {
  const condition = { type: 'date', min: '2026-01-01', max: null };
  expect(filterValues(['2025-12-31', '2026-01-01', null], condition)).toEqual(['2026-01-01']);
});

test('a condition is ignored once its field has changed type', () => {
  expect(filterValues(['a', 'b'], { type: 'number', min: 0, max: 2 }, 'text')).toEqual(['a', 'b']);
});

test('"has no location" leaves out a place at latitude 0', () => {
  const places = [{ latitude: 0 }, { latitude: null }];
  expect(filterPlaces(places, { ...EMPTY_FILTER, hasNoLocation: true }, [])).toEqual([places[1]]);
});
