// A region is `{latitude, longitude, latitudeDelta, longitudeDelta}`: a centre and two spans.

/** Web Mercator maps end here. */
const MAX_MAP_LATITUDE = 85;

/** About a kilometre: a few streets around a pin. */
const STREET_SPAN = 0.01;
// Android builds its bounds from the two edges, so a span of 360 would collapse to none.
const MAX_LONGITUDE_SPAN = 350;
const FIT_MARGIN_FACTOR = 1.4;

/** What a map shows while it has nothing to centre on. */
export const WORLD_REGION = { latitude: 25, longitude: 0, latitudeDelta: 100, longitudeDelta: 120 };

/** Returns the same meridian within [-180, 180]. */
export function wrapLongitude(longitude) {
  return longitude - 360 * Math.round(longitude / 360);
}

/** A map that is panned across the antimeridian can report a longitude beyond it. */
export function wrapPosition({ latitude, longitude }) {
  return { latitude, longitude: wrapLongitude(longitude) };
}

export function clampLatitude(latitude) {
  return Math.max(-MAX_MAP_LATITUDE, Math.min(MAX_MAP_LATITUDE, latitude));
}

// The native maps reject a region that reaches past a pole.
function createRegion({ latitude, longitude }, latitudeSpan, longitudeSpan) {
  const centerLatitude = clampLatitude(latitude);
  return {
    latitude: centerLatitude,
    longitude,
    latitudeDelta: Math.min(latitudeSpan, 2 * (90 - Math.abs(centerLatitude))),
    longitudeDelta: Math.min(longitudeSpan, MAX_LONGITUDE_SPAN),
  };
}

/** Returns a region centred on `position` that is `span` degrees across. */
export function getRegionAround(position, span = STREET_SPAN) {
  return createRegion(position, span, span);
}

/** The narrowest arc that covers all longitudes is the circle without its widest gap. */
function findLongitudeArc(positions) {
  const longitudes = Float64Array.from(positions.map(({ longitude }) => longitude)).sort();
  let west = longitudes[0];
  let widestGap = west + 360 - longitudes[longitudes.length - 1];
  for (let index = 1; index < longitudes.length; index++) {
    const gap = longitudes[index] - longitudes[index - 1];
    if (gap > widestGap) {
      widestGap = gap;
      west = longitudes[index];
    }
  }
  return { west, span: 360 - widestGap };
}

/**
 * Returns a region that shows all of `positions` with a margin, across the antimeridian if that
 * is narrower, and at least `minSpan` degrees across. Returns null when there are none.
 */
export function fitRegion(positions, minSpan = STREET_SPAN) {
  if (positions.length === 0) return null;

  let south = Infinity;
  let north = -Infinity;
  for (const { latitude } of positions) {
    if (latitude < south) south = latitude;
    if (latitude > north) north = latitude;
  }
  const { west, span } = findLongitudeArc(positions);

  return createRegion(
    { latitude: (south + north) / 2, longitude: wrapLongitude(west + span / 2) },
    Math.max(minSpan, (north - south) * FIT_MARGIN_FACTOR),
    Math.max(minSpan, span * FIT_MARGIN_FACTOR),
  );
}

export function containsPosition(region, { latitude, longitude }) {
  return (
    Math.abs(latitude - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(wrapLongitude(longitude - region.longitude)) <= region.longitudeDelta / 2
  );
}
