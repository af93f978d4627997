const EARTH_RADIUS_KM = 6371;
const KM_PER_MILE = 1.609344;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function hasLocation(place) {
  return place.latitude !== null;
}

/** Great-circle distance between two positions, by the haversine formula. */
export function computeDistanceKm(from, to) {
  const latitudeSine = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latitudeSine * latitudeSine +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      longitudeSine *
      longitudeSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns a function that formats a distance in the locale's unit, such as "1.2 km". */
export function createDistanceFormatter({ languageTag, usesMiles }) {
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });

  return function formatDistance(distanceKm) {
    const distance = usesMiles ? distanceKm / KM_PER_MILE : distanceKm;
    const unit = usesMiles ? 'mi' : 'km';
    if (distance < 0.1) return `< ${numberFormat.format(0.1)} ${unit}`;
    return `${numberFormat.format(distance < 10 ? distance : Math.round(distance))} ${unit}`;
  };
}

export function formatCoordinates({ latitude, longitude }) {
  const latitudeText = `${Math.abs(latitude).toFixed(5)}° ${latitude < 0 ? 'S' : 'N'}`;
  const longitudeText = `${Math.abs(longitude).toFixed(5)}° ${longitude < 0 ? 'W' : 'E'}`;
  return `${latitudeText}, ${longitudeText}`;
}
