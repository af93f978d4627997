import { useEffect, useEffectEvent, useState } from 'react';

import { AppError } from '../domain/AppError';
import { LIMITS } from '../domain/limits';
import { useIsOnline, useServices } from '../store/AppContext';

const DEBOUNCE_MS = 300;
const NO_RESULTS = [];

/** What the geocoder would throw, without the wait for its timeout. */
export const OFFLINE_ERROR = new AppError('geocoder/unavailable', 'The device is offline');

/**
 * Searches for `text` once typing pauses, biased to the position or null that `getNearPosition`
 * returns at that moment. Returns `{status, results, error, retry}`, where `status` is 'idle',
 * 'loading', 'ready' or 'failed'. While loading, `results` are those of the previous text.
 */
export function useAddressSearch(text, getNearPosition = () => null) {
  const { clock, geocoder } = useServices();
  const isOnline = useIsOnline();
  const query = [...text.trim()].slice(0, LIMITS.addressLength).join('');
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState(null);
  const readNearPosition = useEffectEvent(getNearPosition);

  if (response && !(query && isOnline)) setResponse(null);

  useEffect(() => {
    if (!query || !isOnline) return undefined;

    let isLatest = true;
    const timer = clock.setTimeout(async () => {
      const outcome = await geocoder.searchAddress(query, { near: readNearPosition() }).then(
        (results) => ({ results, error: null }),
        (error) => ({ results: NO_RESULTS, error }),
      );
      if (isLatest) setResponse({ query, attemptCount, ...outcome });
    }, DEBOUNCE_MS);

    return () => {
      isLatest = false;
      clock.clearTimeout(timer);
    };
  }, [attemptCount, clock, geocoder, isOnline, query]);

  const search = {
    results: response?.results ?? NO_RESULTS,
    error: null,
    retry: () => setAttemptCount(attemptCount + 1),
  };
  if (!query) return { ...search, status: 'idle' };
  if (!isOnline) return { ...search, status: 'failed', error: OFFLINE_ERROR };
  if (response?.query !== query || response.attemptCount !== attemptCount) {
    return { ...search, status: 'loading' };
  }
  return { ...search, status: response.error ? 'failed' : 'ready', error: response.error };
}
