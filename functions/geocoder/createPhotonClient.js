import { z } from 'zod';

import { formatAddressLines } from './formatAddressLines.js';

const DEFAULT_TIMEOUT_MS = 5000;

const optionalText = z.string().nullish();

const featureCollectionSchema = z.object({
  features: z.array(
    z.object({
      geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
      properties: z.object({
        name: optionalText,
        housenumber: optionalText,
        street: optionalText,
        locality: optionalText,
        district: optionalText,
        city: optionalText,
        county: optionalText,
        state: optionalText,
        postcode: optionalText,
        country: optionalText,
        countrycode: optionalText,
      }),
    }),
  ),
});

function convertFeature({ geometry, properties }) {
  const [longitude, latitude] = geometry.coordinates;
  const addressLines = formatAddressLines(properties);
  return {
    name: properties.name || addressLines[0],
    address: addressLines.join(', '),
    latitude,
    longitude,
  };
}

// OpenStreetMap splits a street into segments, and Photon can return several of them.
function isFirstOccurrence(result, index, results) {
  const isSame = ({ name, address }) => name === result.name && address === result.address;
  return results.findIndex(isSame) === index;
}

/** A geocoder backed by the Photon server at `baseUrl`. */
export function createPhotonClient({ baseUrl, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  async function fetchResults(endpoint, parameters, languageTag) {
    const url = `${baseUrl.replace(/\/$/, '')}/${endpoint}?${new URLSearchParams(parameters)}`;
    const response = await fetch(url, {
      // Photon answers 400 to a `lang` parameter that it lacks, but falls back for this header.
      headers: languageTag ? { 'Accept-Language': languageTag } : {},
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      const error = new Error(`Photon /${endpoint} responded with status ${response.status}.`);
      throw Object.assign(error, { httpStatus: response.status });
    }

    const { features } = featureCollectionSchema.parse(await response.json());
    return features.map(convertFeature).filter(({ address }) => address !== '');
  }

  return {
    async searchAddress({ query, near, languageTag, limit }) {
      const bias = near ? { lat: near.latitude, lon: near.longitude } : {};
      const results = await fetchResults('api', { q: query, limit, ...bias }, languageTag);
      return results.filter(isFirstOccurrence);
    },

    async reverseGeocode({ latitude, longitude, languageTag }) {
      const results = await fetchResults('reverse', { lat: latitude, lon: longitude }, languageTag);
      return results[0]?.address ?? null;
    },
  };
}
