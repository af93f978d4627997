export function createFakeNetwork({ isOnline = true } = {}) {
  const listeners = new Set();
  const state = { isOnline };

  return {
    setOnline(nextIsOnline) {
      state.isOnline = nextIsOnline;
      for (const listener of listeners) listener(nextIsOnline);
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(state.isOnline);
      return () => listeners.delete(listener);
    },
  };
}
