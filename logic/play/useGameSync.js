import {useEffect} from 'react';
import {trackGameDeliveries} from '../../data/play/playerStats.js';
import {useAccount} from '../app/session.js';

export function useGameSync() {
  const account = useAccount();
  useEffect(() => trackGameDeliveries(account), [account]);
}
