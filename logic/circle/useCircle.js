import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {createCircleActions} from '../../data/circle/circleActions.js';
import {createCircleQuery} from '../../data/circle/circleQuery.js';
import {useAccount} from '../app/session.js';

/** The query of `{connections, incoming, sent, blocked}`. */
export function useCircleQuery(options) {
  const {api} = useAccount();
  return useQuery({...createCircleQuery(api), ...options});
}

export function useCircleActions() {
  const account = useAccount();
  return useMemo(() => createCircleActions(account), [account]);
}
