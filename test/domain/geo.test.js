import {
  computeDistanceKm,
  createDistanceFormatter,
  formatCoordinates,
  hasLocation,
} from '../../src/domain/geo';

test('a quarter of the equator is a quarter of a 6,371 km circle', () => {
  const distanceKm = computeDistanceKm(
    { latitude: 0, longitude: 0 },
    { latitude: 0, longitude: 90 },
  );
  expect(distanceKm).toBeCloseTo((Math.PI / 2) * 6371, 6);
});

test('distance takes the short way across the antimeridian', () => {
  const distanceKm = computeDistanceKm(
    { latitude: 0, longitude: 179.9 },
    { latitude: 0, longitude: -179.9 },
  );
  expect(distanceKm).toBeCloseTo(22.24, 2);
});

test('latitude and longitude 0 are a location', () => {
  expect(hasLocation({ latitude: 0, longitude: 0 })).toBe(true);
});

test.each([
  ['en-GB', false, 1.24, '1.2 km'],
  ['de-DE', false, 1.24, '1,2 km'],
  ['en-US', true, 16.1, '10 mi'],
  ['en-GB', false, 0.02, '< 0.1 km'],
])('%s with usesMiles %p formats %p km as %p', (languageTag, usesMiles, distanceKm, expected) => {
  expect(createDistanceFormatter({ languageTag, usesMiles })(distanceKm)).toBe(expected);
});

test('coordinates name their hemispheres', () => {
  expect(formatCoordinates({ latitude: -33.9506, longitude: 151.14453 })).toBe(
    '33.95060° S, 151.14453° E',
  );
});
