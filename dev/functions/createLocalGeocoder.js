import diacritics from 'diacritics';

const KM_PER_DEGREE = 111.2;
const SAMPLE_PLACE_RADIUS_KM = 0.1;
const TOWN_RADIUS_KM = 50;

// Ranks a sample place like a large city.
const SAMPLE_PLACE_POPULATION = 1000000;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function splitWords(text) {
  const foldedText = diacritics.remove(text).toLowerCase();
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Equirectangular approximation: accurate at short range, and sufficient for ranking beyond. */
function estimateDistanceKm(from, to) {
  const longitudeDelta = ((to.longitude - from.longitude + 540) % 360) - 180;
  const longitudeScale = Math.cos((from.latitude * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(to.latitude - from.latitude, longitudeDelta * longitudeScale);
}

function createEntry({ name, address, latitude, longitude }, population) {
  return {
    result: { name, address, latitude, longitude },
    population,
    searchText: ` ${splitWords(`${name} ${address}`).join(' ')}`,
  };
}

function createEntries({ samplePlaces, towns }) {
  const countryCodes = [...new Set(towns.map(({ country }) => country))];
  const countries = new Map(countryCodes.map((code) => [code, countryNames.of(code)]));

  const sampleEntries = samplePlaces
    .filter(({ address, latitude }) => address && Number.isFinite(latitude))
    .map((samplePlace) => createEntry(samplePlace, SAMPLE_PLACE_POPULATION));
  const townEntries = towns.map(({ name, country, population, loc }) => {
    const [longitude, latitude] = loc.coordinates;
    const address = `${name}, ${countries.get(country)}`;
    return createEntry({ name, address, latitude, longitude }, population);
  });
  return { sampleEntries, townEntries };
}

/** A match at the start of the name counts most. Size and nearness decide among equals. */
function computeScore({ result, population, searchText }, firstWord, near) {
  const nameBonus = searchText.startsWith(` ${firstWord}`) ? 3 : 0;
  const distanceKm = near ? estimateDistanceKm(near, result) : 0;
  return nameBonus + Math.log10(1 + population) - Math.log10(1 + distanceKm);
}

function findNearestAddress(entries, position, radiusKm) {
  const [nearest] = entries
    .map(({ result }) => ({ result, distanceKm: estimateDistanceKm(position, result) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest?.result.address ?? null;
}

/**
 * A geocoder that needs no server. `loadGazetteer` returns `{ samplePlaces, towns }` and is called
 * on first use, since the processes of the other functions never need the data.
 */
export function createLocalGeocoder(loadGazetteer) {
  let entries;

  function getEntries() {
    entries ??= createEntries(loadGazetteer());
    return entries;
  }

  return {
    async searchAddress({ query, near, limit }) {
      const words = splitWords(query);
      if (words.length === 0) return [];

      const { sampleEntries, townEntries } = getEntries();
      return [...sampleEntries, ...townEntries]
        .filter(({ searchText }) => words.every((word) => searchText.includes(` ${word}`)))
        .map((entry) => ({ result: entry.result, score: computeScore(entry, words[0], near) }))
        .sort((first, second) => second.score - first.score)
        .slice(0, limit)
        .map(({ result }) => result);
    },

    async reverseGeocode(position) {
      const { sampleEntries, townEntries } = getEntries();
      return (
        findNearestAddress(sampleEntries, position, SAMPLE_PLACE_RADIUS_KM) ??
        findNearestAddress(townEntries, position, TOWN_RADIUS_KM)
      );
    },
  };
}
