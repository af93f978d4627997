import * as fc from 'fast-check';
import { containsPosition, fitRegion, getRegionAround } from '../../src/domain/regions';

const PARIS = { latitude: 48.8566, longitude: 2.3522 };

describe('getRegionAround', () => {
  test('centres a street-level region on the position', () => {
    expect(getRegionAround(PARIS)).toEqual({ ...PARIS, latitudeDelta: 0.01, longitudeDelta: 0.01 });
  });

  test('does not reach past a pole', () => {
    const region = getRegionAround({ latitude: 90, longitude: 0 }, 40);

    expect(region.latitude + region.latitudeDelta / 2).toBeLessThanOrEqual(90);
  });
});

describe('fitRegion', () => {
  test('returns null for no positions', () => {
    expect(fitRegion([])).toBeNull();
  });

  test('shows a single position at street level', () => {
    expect(fitRegion([PARIS]).longitudeDelta).toBe(0.01);
  });

  test('fits longitudes 179.9 and -179.9 in one narrow region', () => {
    const region = fitRegion([
      { latitude: -16.8, longitude: 179.9 },
      { latitude: -16.8, longitude: -179.9 },
    ]);

    expect(Math.abs(region.longitude)).toBeCloseTo(180);
    expect(region.longitudeDelta).toBeLessThan(0.5);
  });

  test('keeps a worldwide region narrower than the full circle', () => {
    const positions = [-170, -90, 0, 90, 170].map((longitude) => ({ latitude: 0, longitude }));

    expect(fitRegion(positions).longitudeDelta).toBeLessThan(360);
  });

  test('contains every position', () => {
    const positionArbitrary = fc.record({
      latitude: fc.double({ min: -85, max: 85, noNaN: true }),
      longitude: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(fc.array(positionArbitrary, { minLength: 1 }), (positions) => {
        const region = fitRegion(positions);
        return positions.every((position) => containsPosition(region, position));
      }),
      { seed: 1 },
    );
  });
});

describe('containsPosition', () => {
  const region = getRegionAround({ latitude: 0, longitude: 179.9 }, 1);

  test('includes a position across the antimeridian', () => {
    expect(containsPosition(region, { latitude: 0, longitude: -179.9 })).toBe(true);
  });

  test('excludes a position past the edge', () => {
    expect(containsPosition(region, { latitude: 0, longitude: -179 })).toBe(false);
  });
});
