import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {searchItems} from '@threefold/rules/plans/textSearch.js';
import {
  getCatalogueQuery,
  getPlanContentQuery,
} from '../../data/learn/planQueries.js';
import {useAccount, useUser} from '../app/session.js';
import {getText} from '../localization/index.js';

export function useCatalogueQuery() {
  return useQuery(getCatalogueQuery(useAccount()));
}

/** The lessons of `plan`, with their passages in the member's translation. */
export function usePlanContentQuery(plan) {
  return useQuery({
    ...getPlanContentQuery(useAccount(), plan, useUser().translation),
    placeholderData: keepPreviousData,
  });
}

export function searchPlans(plans, searchText) {
  return searchItems(plans, searchText, (plan) =>
    [
      plan.title,
      plan.subtitle,
      plan.description,
      getText(`learn.seasons.${plan.season}`),
    ].join(' '),
  );
}
