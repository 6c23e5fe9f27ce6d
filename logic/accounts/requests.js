import {useQuery} from '@tanstack/react-query';
import {Platform} from 'react-native';
import {createAccountRequests} from '../../data/accounts/accountRequests.js';
import {createAuthRequests} from '../../data/accounts/authRequests.js';
import {createAuthOptionsQuery} from '../../data/accounts/queries.js';
import {useDataLayer} from '../app/dataLayerContext.js';
import {useAccount} from '../app/session.js';

function getDeviceName() {
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'iPad' : 'iPhone';
  }
  return Platform.constants?.Model;
}

export function useAuthRequests() {
  return createAuthRequests(useDataLayer(), getDeviceName());
}

export function useAccountRequests() {
  return createAccountRequests(useDataLayer().session, useAccount());
}

export function useIsSmsOffered() {
  const {data} = useQuery(createAuthOptionsQuery(useDataLayer().publicApi));
  return data?.sms ?? false;
}
