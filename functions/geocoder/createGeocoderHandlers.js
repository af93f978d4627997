import { HttpsError } from 'firebase-functions/v2/https';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';

import { parseRequestData } from '../parseRequestData.js';

const RESULT_LIMIT = 8;

// Counted in each instance's memory, so that no client address is ever stored.
const RATE_LIMIT = { points: 120, duration: 60 };

const positionSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
const languageTagSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{2,100}$/)
  .nullish();

const searchSchema = z.object({
  query: z.string().trim().min(1).max(500),
  near: positionSchema.nullish(),
  languageTag: languageTagSchema,
});
const reverseSchema = positionSchema.extend({ languageTag: languageTagSchema });

function getCallerKey({ auth, rawRequest }) {
  if (auth) return auth.uid;
  // Google's front end appends the client's address. Earlier entries come from the client.
  return rawRequest.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? rawRequest.ip;
}

/**
 * Handlers for address search and reverse lookup. They serve signed-out callers too.
 *
 * @param options.geocoder Has `searchAddress({ query, near, languageTag, limit })` and
 *   `reverseGeocode({ latitude, longitude, languageTag })`.
 */
export function createGeocoderHandlers({ geocoder, logger }) {
  const rateLimiter = new RateLimiterMemory(RATE_LIMIT);

  async function enforceRateLimit(request) {
    await rateLimiter.consume(getCallerKey(request)).catch(() => {
      throw new HttpsError(
        'resource-exhausted',
        `Rate limit of ${RATE_LIMIT.points} requests in ${RATE_LIMIT.duration} s exceeded.`,
      );
    });
  }

  function throwUnavailable(error) {
    // error.message can quote the request URL or the response body, and with them the query.
    logger.error('Geocoder request failed', {
      errorName: error.name,
      errorCode: error.cause?.code ?? error.code,
      httpStatus: error.httpStatus,
    });
    throw new HttpsError('unavailable', 'The geocoder is unavailable.');
  }

  return {
    async searchAddress(request) {
      await enforceRateLimit(request);
      const parameters = { ...parseRequestData(searchSchema, request), limit: RESULT_LIMIT };
      return { results: await geocoder.searchAddress(parameters).catch(throwUnavailable) };
    },

    async reverseGeocode(request) {
      await enforceRateLimit(request);
      const parameters = parseRequestData(reverseSchema, request);
      return { address: await geocoder.reverseGeocode(parameters).catch(throwUnavailable) };
    },
  };
}
