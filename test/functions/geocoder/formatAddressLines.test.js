import { formatAddressLines } from '../../../functions/geocoder/formatAddressLines';

const HOUSE = { housenumber: '12', street: 'Street', city: 'City', state: 'State', postcode: '99' };

test.each([
  ['DE', ['Street 12', '99 City']],
  ['FR', ['12 Street', '99 City']],
  ['GB', ['12 Street', 'City 99']],
  ['US', ['12 Street', 'City', 'State 99']],
])('orders an address in %s by local convention', (countrycode, expectedLines) => {
  expect(formatAddressLines({ ...HOUSE, countrycode })).toEqual(expectedLines);
});

test('starts with the name when there is no street', () => {
  const properties = { name: 'Rua Garrett', city: 'Lisbon', country: 'Portugal' };
  expect(formatAddressLines(properties)).toEqual(['Rua Garrett', 'Lisbon', 'Portugal']);
});

test('numbers a house by its locality when there is no street', () => {
  const properties = { housenumber: '7', locality: 'Lhota', city: 'Kladno', countrycode: 'CZ' };
  expect(formatAddressLines(properties)).toEqual(['Lhota 7', 'Kladno']);
});

test('locates a feature outside any city by its state', () => {
  const properties = { name: 'Zugspitze', state: 'Bavaria', postcode: '82475', country: 'Germany' };
  expect(formatAddressLines(properties)).toEqual(['Zugspitze', 'Bavaria', 'Germany']);
});

test('names a city state once', () => {
  const properties = { name: 'Singapore', city: 'Singapore', country: 'Singapore' };
  expect(formatAddressLines(properties)).toEqual(['Singapore']);
});
