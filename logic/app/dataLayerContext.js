import {createContext, useContext} from 'react';

export const DataLayerContext = createContext(null);

export function useDataLayer() {
  return useContext(DataLayerContext);
}

/** The device services that the entry point handed to `App`. */
export function useServices() {
  return useDataLayer().services;
}
