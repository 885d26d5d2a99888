import {createContext, useContext} from 'react';

/** Carries the root store. App provides it. */
export const StoreContext = createContext(null);

/** Returns the root store. */
export function useStore() {
  return useContext(StoreContext);
}

/** Returns the services that the entry point handed in. */
export function useServices() {
  return useStore().services;
}
