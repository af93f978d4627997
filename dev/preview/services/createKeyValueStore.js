import { getMany, keys, setMany } from 'idb-keyval';

/** Uses IndexedDB, because AsyncStorage's localStorage backend holds only about 5 MB. */
export function createKeyValueStore(conditions) {
  function throwIfEnabled(conditionName) {
    if (conditions[conditionName]) throw new Error(`Simulated failure: ${conditionName}=true`);
  }

  return {
    async getAllKeys() {
      throwIfEnabled('failStorageReads');
      return keys();
    },
    async multiGet(requestedKeys) {
      throwIfEnabled('failStorageReads');
      const values = await getMany(requestedKeys);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    async multiSet(pairs) {
      throwIfEnabled('failStorageWrites');
      await setMany(pairs);
    },
  };
}
