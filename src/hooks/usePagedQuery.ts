import type { SkipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { Page } from '@/services/pagedList';
import type { TypedEndpoint } from '@/store/responseCache';

import type { QueryState } from './useCachedQuery';
import { type QueryOptions, type QueryResult, useOfflineCopy } from './useOfflineCopy';

export interface ListState<Item> extends QueryState<Item[]> {
  loadNextPage?: () => void;
  isLoadingNextPage?: boolean;
  hasNextPageFailed?: boolean;
}

interface PagedEndpoint<Args, ListPage> extends TypedEndpoint<Args, ListPage> {
  useInfiniteQuery: (args: NoInfer<Args> | SkipToken, options: QueryOptions) => object;
}

interface PagedResult<ListPage> extends QueryResult<{ pages: ListPage[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
  refetch: (options: { refetchCachedPages: boolean }) => Promise<unknown>;
}

const STORED_PAGE_COUNT = 2;

function keepFirstPages<ListPage>({ pages }: { pages: ListPage[] }): { pages: ListPage[] } {
  return { pages: pages.slice(0, STORED_PAGE_COUNT) };
}

/** `useCachedQuery` for an endpoint made with `definePagedList`; `data` holds all loaded items. */
export function usePagedQuery<Args, ListPage extends Page<unknown>>(
  endpoint: PagedEndpoint<Args, ListPage>,
  args: NoInfer<Args> | SkipToken,
  options: QueryOptions = {},
): ListState<ListPage['items'][number]> & { firstPage: ListPage | undefined } {
  const result = endpoint.useInfiniteQuery(args, options) as PagedResult<ListPage>;
  const snapshot = useOfflineCopy(result, {
    ...options,
    endpointName: endpoint.name,
    args,
    trim: keepFirstPages,
  });
  const pages = snapshot.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  return {
    ...snapshot,
    data: items,
    firstPage: pages?.[0],
    isLoadingNextPage: result.isFetchingNextPage,
    hasNextPageFailed: result.isFetchNextPageError,
    loadNextPage() {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
    async refresh() {
      if (!result.isUninitialized) await result.refetch({ refetchCachedPages: false });
    },
  };
}
