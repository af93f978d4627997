import * as fc from 'fast-check';

import { createPlaceSorter } from '../../src/domain/placeSorting';

function createPlace(properties) {
  const createdAt = '2026-01-01T00:00:00.000Z';
  return { name: 'Place', rating: 0, latitude: null, longitude: null, createdAt, ...properties };
}

function sortNames(order, places, context) {
  const sortPlaces = createPlaceSorter(order, { languageTag: 'en', position: null, ...context });
  return sortPlaces(places.map(createPlace)).map(({ name }) => name);
}

const toPlaces = (names) => names.map((name) => ({ name }));

test('an accented name sorts beside its plain spelling', () => {
  expect(sortNames('name', toPlaces(['Fig', 'Éclair', 'Eclair', 'dim sum']))).toEqual([
    'dim sum',
    'Eclair',
    'Éclair',
    'Fig',
  ]);
});

test('numbers in names sort by value', () => {
  expect(sortNames('name', toPlaces(['Bar 10', 'Bar 2']))).toEqual(['Bar 2', 'Bar 10']);
});

test('names follow the alphabet of the locale', () => {
  const names = sortNames('name', toPlaces(['Ängen', 'Zoo']), { languageTag: 'sv' });
  expect(names).toEqual(['Zoo', 'Ängen']);
});

test('equal ratings sort newest first', () => {
  const places = [
    { name: 'Old', rating: 4 },
    { name: 'Low', rating: 1 },
    { name: 'Recent', rating: 4, createdAt: '2026-02-01T00:00:00.000Z' },
  ];
  expect(sortNames('rating', places)).toEqual(['Recent', 'Old', 'Low']);
});

test('places without a location sort after all distances', () => {
  const places = [{ name: 'Nowhere' }, { name: 'Antipode', latitude: 0, longitude: 180 }];
  const position = { latitude: 0, longitude: 0 };
  expect(sortNames('distance', places, { position })).toEqual(['Antipode', 'Nowhere']);
});

test('sorting again after changes gives the result of a fresh sort', () => {
  const allPlaces = Array.from({ length: 12 }, (_, index) =>
    createPlace({ name: `Place ${index}`, rating: index % 3 }),
  );
  const subsetArbitrary = fc.shuffledSubarray(allPlaces);
  const createSorter = () => createPlaceSorter('rating', { languageTag: 'en' });

  fc.assert(
    fc.property(subsetArbitrary, subsetArbitrary, (earlierPlaces, places) => {
      const sortPlaces = createSorter();
      sortPlaces(earlierPlaces);
      expect(sortPlaces(places)).toEqual(createSorter()(places));
    }),
    { seed: 1 },
  );
});
