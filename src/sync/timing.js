/** Firestore reports no failure for a write that gets no response, so only a timeout shows it. */
export const RESPONSE_TIMEOUT_MS = 15 * 1000;

const FIRST_RETRY_DELAY_MS = 1000;

/** Exponential backoff: 1 s after the first failure, then 2 s, 4 s and so on. */
export function getRetryDelayMs(failureCount, maxDelayMs) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}
