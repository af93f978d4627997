/**
 * AsyncStorage in memory. Hand the same instance to a second app to simulate a restart.
 * `entries` is the stored Map and `writes` lists the pairs of each successful `multiSet`.
 * It uses no Jest globals, so the benchmarks can use it too.
 */
export function createFakeKeyValueStore(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const writes = [];
  let shouldFailReads = false;
  let shouldFailWrites = false;

  function assertReadable() {
    if (shouldFailReads) throw new Error('Simulated key-value store read failure');
  }

  return {
    entries,
    writes,
    setReadFailure(shouldFail) {
      shouldFailReads = shouldFail;
    },
    setWriteFailure(shouldFail) {
      shouldFailWrites = shouldFail;
    },

    async getAllKeys() {
      assertReadable();
      return [...entries.keys()];
    },
    async multiGet(keys) {
      assertReadable();
      return keys.map((key) => [key, entries.get(key) ?? null]);
    },
    async multiSet(pairs) {
      if (shouldFailWrites) throw new Error('Simulated key-value store write failure');
      for (const [key, value] of pairs) entries.set(key, value);
      writes.push(pairs);
    },
  };
}
