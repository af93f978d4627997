import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Provides the result of `createApp`: the services, the database and the stores of one app. */
export const AppContext = createContext(null);

/** Returns the first argument of every store action. */
export function useApp() {
  return useContext(AppContext);
}

export function useServices() {
  return useApp().services;
}

export function useCollection(selector) {
  return useStore(useApp().collectionStore, selector);
}

export function useLocation(selector) {
  return useStore(useApp().locationStore, selector);
}

export function useIsOnline() {
  return useStore(useApp().networkStore, (network) => network.isOnline);
}
