import {useInfiniteQuery} from '@tanstack/react-query';
import {createDealQuery} from '../../data/play/dealQuery.js';
import {useAccount} from '../app/session.js';

/** An infinite query of the cards for `setup`, which is `{id, mode, category}`. */
export function useDeal(setup) {
  return useInfiniteQuery(createDealQuery(useAccount().api, setup));
}
