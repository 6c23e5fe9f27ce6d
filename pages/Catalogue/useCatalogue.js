import {DIMENSIONS} from '@threefold/rules/dimensions.js';
import {SEASONS} from '@threefold/rules/plans/seasons.js';
import {useDeferredValue, useMemo, useState} from 'react';
import {searchPlans, useCatalogueQuery} from '../../logic/learn/plans.js';

export const ALL_DIMENSIONS = 'all';

/** Returns a `{key, season}` row for each season, then a `{key, plan}` for each of its plans. */
function groupBySeason(plans) {
  return SEASONS.flatMap((season) => {
    const planRows = plans
      .filter((plan) => plan.season === season)
      .sort(
        (first, second) =>
          DIMENSIONS.indexOf(first.dimension) -
          DIMENSIONS.indexOf(second.dimension),
      )
      .map((plan) => ({key: plan.id, plan}));
    return planRows.length > 0 ? [{key: season, season}, ...planRows] : [];
  });
}

export function useCatalogue() {
  const query = useCatalogueQuery();
  const [dimension, setDimension] = useState(ALL_DIMENSIONS);
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const rows = useMemo(() => {
    const plans = (query.data ?? []).filter(
      (plan) => dimension === ALL_DIMENSIONS || plan.dimension === dimension,
    );
    return groupBySeason(searchPlans(plans, deferredSearchText));
  }, [query.data, dimension, deferredSearchText]);

  return {
    query,
    rows,
    dimension,
    setDimension,
    isSearching,
    searchText,
    setSearchText,
    toggleSearch() {
      setIsSearching(!isSearching);
      setSearchText('');
    },
    clearFilters() {
      setDimension(ALL_DIMENSIONS);
      setSearchText('');
    },
  };
}
