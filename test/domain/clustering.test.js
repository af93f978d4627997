import { clusterPlaces, getExpansionRegion } from '../../src/domain/clustering';
import { fitRegion, getRegionAround } from '../../src/domain/regions';

const PHONE = { width: 390, height: 780 };
const TABLET = { width: 1366, height: 1024 };
const LISBON = { latitude: 38.72, longitude: -9.14 };

function createPlaces(positions) {
  return positions.map(([latitude, longitude], index) => ({ id: `${index}`, latitude, longitude }));
}

/** 10,000 evenly spread places, which fill every cell of any grid. */
function createPlaceGrid(center, span) {
  const getOffset = (step) => (step / 99 - 0.5) * span;
  return createPlaces(
    Array.from({ length: 10000 }, (_, index) => [
      center.latitude + getOffset(Math.floor(index / 100)),
      center.longitude + getOffset(index % 100),
    ]),
  );
}

function getPlaceCounts(clusters) {
  return clusters.map(({ places }) => places.length);
}

describe('clusterPlaces', () => {
  test('keeps distant places apart, each at its own position', () => {
    const places = createPlaces([
      [38.71, -9.15],
      [38.73, -9.13],
    ]);

    const clusters = clusterPlaces(places, fitRegion(places), PHONE);

    expect(clusters).toHaveLength(2);
    expect(clusters).toEqual(
      expect.arrayContaining(places.map((place) => ({ ...place, places: [place] }))),
    );
  });

  test('joins places that would overlap across a cell edge', () => {
    const places = createPlaces([
      [10, -0.001],
      [10, 0.001],
    ]);

    const clusters = clusterPlaces(places, getRegionAround(places[0], 1), PHONE);

    expect(getPlaceCounts(clusters)).toEqual([2]);
  });

  test('omits places far outside the region', () => {
    const places = createPlaces([
      [38.72, 2.35],
      [48.85, -9.14],
    ]);

    expect(clusterPlaces(places, getRegionAround(LISBON), PHONE)).toEqual([]);
  });

  test('omits places without a location', () => {
    const region = getRegionAround({ latitude: 0, longitude: 0 });

    expect(clusterPlaces(createPlaces([[null, null]]), region, PHONE)).toEqual([]);
  });

  test('counts every place of a fitted region once', () => {
    const places = createPlaceGrid(LISBON, 20);

    const clusters = clusterPlaces(places, fitRegion(places), PHONE);

    expect(getPlaceCounts(clusters).reduce((sum, count) => sum + count)).toBe(10000);
  });

  test.each([
    ['phone', PHONE],
    ['tablet', TABLET],
  ])('returns at most 150 clusters of 10,000 places at any zoom on a %s', (_, viewport) => {
    for (let span = 0.002; span < 200; span *= 1.6) {
      const center = { latitude: 0, longitude: 20 };
      const places = createPlaceGrid(center, Math.min(170, 3 * span));

      const clusters = clusterPlaces(places, getRegionAround(center, span), viewport);

      expect(clusters.length).toBeGreaterThan(20);
      expect(clusters.length).toBeLessThanOrEqual(150);
    }
  });

  test('keeps the clusters in view unchanged while panning', () => {
    const places = createPlaceGrid(LISBON, 0.5);
    const region = getRegionAround(LISBON, 1.5);
    const pannedRegion = { ...region, latitude: 38.85, longitude: -8.9 };

    expect(clusterPlaces(places, pannedRegion, PHONE)).toEqual(
      clusterPlaces(places, region, PHONE),
    );
  });

  test.each([180, -180, 179.95, -179.95])(
    'shows both sides of the antimeridian from longitude %d',
    (longitude) => {
      const places = createPlaces([
        [-16.8, 179.9],
        [-16.8, -179.9],
      ]);

      const region = getRegionAround({ latitude: -16.8, longitude }, 0.4);

      expect(getPlaceCounts(clusterPlaces(places, region, PHONE))).toEqual([1, 1]);
    },
  );

  test('positions a cluster that spans the antimeridian next to it', () => {
    const places = createPlaces([
      [-16.8, 179.9],
      [-16.8, -179.9],
    ]);

    const clusters = clusterPlaces(places, getRegionAround(places[0], 60), PHONE);

    expect(getPlaceCounts(clusters)).toEqual([2]);
    expect(Math.abs(clusters[0].longitude)).toBeCloseTo(179.9);
  });

  test('shows a place at a pole', () => {
    const places = createPlaces([[-90, 0]]);

    expect(getPlaceCounts(clusterPlaces(places, fitRegion(places), PHONE))).toEqual([1]);
  });
});

describe('getExpansionRegion', () => {
  const cityRegion = getRegionAround(LISBON, 0.5);

  test('returns a region in which the cluster splits', () => {
    const places = createPlaces([
      [38.72, -9.14],
      [38.721, -9.141],
    ]);

    const region = getExpansionRegion({ places }, cityRegion, PHONE);

    expect(getPlaceCounts(clusterPlaces(places, region, PHONE))).toEqual([1, 1]);
  });

  test('returns null for places that share one position', () => {
    const places = createPlaces([
      [38.72, -9.14],
      [38.72, -9.14],
    ]);

    expect(getExpansionRegion({ places }, cityRegion, PHONE)).toBeNull();
  });

  test('returns null when the map is already zoomed in on the cluster', () => {
    const places = createPlaces([
      [38.72, -9.14],
      [38.72, -9.1401],
    ]);
    const region = getExpansionRegion({ places }, cityRegion, PHONE);

    expect(getExpansionRegion({ places }, region, PHONE)).toBeNull();
  });
});
