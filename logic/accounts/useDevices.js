import {useQuery} from '@tanstack/react-query';
import {createDevicesQuery} from '../../data/accounts/queries.js';
import {useAccount} from '../app/session.js';
import {useAccountRequests} from './requests.js';

export function useDevices() {
  const requests = useAccountRequests();
  const query = useQuery(createDevicesQuery(useAccount().api));

  return {
    query,
    signOutDevice: (sessionId) =>
      requests.signOutDevice(sessionId).finally(query.refetch),
    signOutOtherDevices: () =>
      requests.signOutOtherDevices().finally(query.refetch),
  };
}
