/** Resolves once `predicate` holds for the state of the zustand `store`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    function checkState(state) {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}
