import {createContext, useContext} from 'react';
import {useDataLayer} from './dataLayerContext.js';

export const SessionContext = createContext(null);

/** `{user, account, endReason}`; `user` and `account` are null signed out. */
export function useSession() {
  return useContext(SessionContext);
}

export function useUser() {
  return useSession().user;
}

export function useAccount() {
  return useSession().account;
}

/** Returns a function that sends profile `changes` and stores the new user. */
export function useProfileUpdate() {
  const {session} = useDataLayer();
  const {api} = useAccount();

  return async (changes) => session.updateUser(await api.put('/me', changes));
}
