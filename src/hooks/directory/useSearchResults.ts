import { useMemo } from 'react';

import { buildFilterArgs, directoryApi, type SearchCriteria } from '@/services/directory';
import type { OrganizationSummary, SearchSort } from '@/services/generated';
import { selectIsOnline } from '@/store/connectivity';
import { useAppSelector } from '@/store/hooks';
import { haveSameLabel, selectRecentSearches } from '@/store/searchHistory';
import { sortByDistance } from '@/utils/distance';

import { type ListState, usePagedQuery } from '../usePagedQuery';
import { useUserPosition } from '../useUserPosition';

import { useOpenStatusRefresh } from './useOpenStatusRefresh';

export interface SearchResults extends ListState<OrganizationSummary> {
  correctedQuery: string | undefined;
}

export function useSearchResults(criteria: SearchCriteria, sort: SearchSort): SearchResults {
  const { position, roundedPosition } = useUserPosition();
  const isOnline = useAppSelector(selectIsOnline);
  const isRecent = useAppSelector((state) =>
    selectRecentSearches(state).some((search) => haveSameLabel(search, criteria)),
  );
  const filterArgs = buildFilterArgs(criteria);
  // The position also breaks ties between equal ratings in a tag search.
  const needsPosition = sort === 'distance' || filterArgs.tags !== undefined;

  const results = usePagedQuery(
    directoryApi.endpoints.searchOrganizationPages,
    { ...filterArgs, ...(needsPosition && roundedPosition && { ...roundedPosition, sort }) },
    {
      keepPreviousData: true,
      offlineArgs: filterArgs,
      // Storing the list of every typed prefix would evict the lists of the recent searches.
      persist: !filterArgs.q || isRecent || !isOnline,
    },
  );
  useOpenStatusRefresh(results.data);

  // The server orders by the rounded position, while the rows show distances from the exact one.
  const rows = results.data;
  const data = useMemo(
    () => (rows && position && sort === 'distance' ? sortByDistance(rows, position) : rows),
    [rows, position, sort],
  );
  return { ...results, data, correctedQuery: results.firstPage?.correctedQuery ?? undefined };
}
