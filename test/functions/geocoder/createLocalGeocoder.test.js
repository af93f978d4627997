import { createLocalGeocoder } from '../../../dev/functions/createLocalGeocoder';

const CAFE = {
  name: 'Café de Flore',
  address: '172 Boulevard Saint-Germain, Paris, France',
  latitude: 48.854,
  longitude: 2.333,
};

const geocoder = createLocalGeocoder(() => ({
  samplePlaces: [CAFE, { name: 'Unlocated café', address: null, latitude: null, longitude: null }],
  towns: [
    { name: 'Paris', country: 'US', population: 25000, loc: { coordinates: [-95.56, 33.66] } },
    { name: 'Paris', country: 'FR', population: 2100000, loc: { coordinates: [2.35, 48.85] } },
  ],
}));

const searchAddress = (query, near = null) => geocoder.searchAddress({ query, near, limit: 8 });

test('matches word prefixes in any order, without accents', async () => {
  expect(await searchAddress('flo cafe')).toEqual([CAFE]);
});

test('skips a sample place without a location', async () => {
  expect(await searchAddress('unlocated')).toEqual([]);
});

test('finds nothing for punctuation alone', async () => {
  expect(await searchAddress('?')).toEqual([]);
});

test('ranks the larger town first', async () => {
  expect((await searchAddress('paris'))[0].address).toBe('Paris, France');
});

test('ranks a nearby town above a larger one', async () => {
  const results = await searchAddress('paris', { latitude: 33.6, longitude: -95.5 });
  expect(results[0].address).toBe('Paris, United States');
});

test.each([
  ['the address of a sample place', CAFE, CAFE.address],
  ['the nearest town', { latitude: 48.9, longitude: 2.4 }, 'Paris, France'],
  ['null at sea', { latitude: 30, longitude: -40 }, null],
])('reverse lookup returns %s', async (_, position, expectedAddress) => {
  expect(await geocoder.reverseGeocode(position)).toBe(expectedAddress);
});
