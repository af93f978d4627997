export function createFakeLifecycle() {
  const listeners = new Set();

  return {
    setForeground(isForeground) {
      for (const listener of listeners) listener(isForeground);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
