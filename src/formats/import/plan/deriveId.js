import { md5 } from 'js-md5';

/**
 * Returns the same uuid for the same `key` on every device. MD5 is not a safeguard here, only
 * the fastest 128-bit hash without a JIT. Changing it, or any key, makes earlier imports repeat.
 */
export function deriveId(key) {
  const hex = md5.hex(key);
  const middle = `${hex.slice(8, 12)}-3${hex.slice(13, 16)}-8${hex.slice(17, 20)}`;
  return `${hex.slice(0, 8)}-${middle}-${hex.slice(20)}`;
}

/** Returns the first id in the sequence derived from `key` that `isUsable` accepts. */
export function deriveUsableId(key, isUsable) {
  for (let generation = 0; ; generation += 1) {
    const id = deriveId(`${key}\n${generation}`);
    if (isUsable(id)) return id;
  }
}
