const COUNTER_THRESHOLD = 0.8;

/** Returns "96/120" once `text` is near `limit`, and null before that or without a limit. */
export function formatLengthCounter(text, limit) {
  return limit && text.length >= limit * COUNTER_THRESHOLD ? `${text.length}/${limit}` : null;
}
