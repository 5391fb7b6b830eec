import { useMemo } from 'react';

import type { Page } from '@/services/pagedList';
import { useAppSelector } from '@/store/hooks';
import { getCacheKey, type TypedEndpoint } from '@/store/responseCache';

interface CachedSubset<Item> {
  data: Item[];
  fetchedAt: number;
}

/**
 * Filters the offline copy of the list for `unfilteredArgs`, to stand in for a filtered list that
 * cannot be fetched. Returns nothing if the only matches may be on pages that were not stored.
 * `isMatch` must be a stable function.
 */
export function useCachedSubset<Args, ListPage extends Page<unknown>>(
  endpoint: TypedEndpoint<Args, ListPage>,
  unfilteredArgs: NoInfer<Args>,
  isMatch: (item: ListPage['items'][number]) => boolean,
): CachedSubset<ListPage['items'][number]> | undefined {
  const key = getCacheKey(endpoint.name, unfilteredArgs);
  const cached = useAppSelector((state) => state.offlineCache.entries[key]);

  return useMemo(() => {
    if (!cached) return undefined;
    const { pages } = cached.data as { pages: ListPage[] };
    const data = pages.flatMap((page) => page.items).filter(isMatch);
    const isComplete = !pages.at(-1)?.nextCursor;
    return data.length > 0 || isComplete ? { data, fetchedAt: cached.fetchedAt } : undefined;
  }, [cached, isMatch]);
}
