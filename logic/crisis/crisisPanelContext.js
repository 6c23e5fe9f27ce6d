import {createContext, useContext} from 'react';

export const CrisisPanelContext = createContext(null);

/** `{openCrisisPanel({kind}?)}` */
export function useCrisisPanel() {
  return useContext(CrisisPanelContext);
}
