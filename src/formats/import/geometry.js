import { parseAngle } from '../../domain/coordinateText';
import { setPosition } from './candidate';
import { parseSmallNumber } from './numbers';

/** Reads a latitude or longitude in any usual notation. Returns NaN for anything else. */
export function readAngle(value) {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string') return NaN;
  const degrees = parseSmallNumber(value);
  return Number.isNaN(degrees) ? parseAngle(value) : degrees;
}

function findPointCoordinates({ type, coordinates, geometries }) {
  if (type === 'Point') return Array.isArray(coordinates) ? coordinates : [];
  if (type === 'MultiPoint' && coordinates?.length === 1) return coordinates[0];
  // A labelled area is a collection of its outline and one point.
  const points = Array.isArray(geometries) && geometries.filter((item) => item?.type === 'Point');
  return points?.length === 1 ? findPointCoordinates(points[0]) : null;
}

/** Sets the position from a GeoJSON geometry, which may be null. Returns false for a line or area. */
export function applyGeometry(candidate, geometry) {
  if (!geometry) return true;
  const coordinates = findPointCoordinates(geometry);
  if (!coordinates) return false;

  const longitude = coordinates[0] ?? '';
  const latitude = coordinates[1] ?? '';
  if (latitude !== '' || longitude !== '') {
    setPosition(candidate, readAngle(latitude), readAngle(longitude), `${latitude}, ${longitude}`);
  }
  return true;
}
