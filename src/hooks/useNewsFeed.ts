import { useCallback } from 'react';

import { api, type NewsScope, type NewsSummary } from '@/services/generated';
import { newsApi } from '@/services/news';

import { useCachedSubset } from './useCachedSubset';
import { useDetailPrefetch } from './useDetailPrefetch';
import { type ListState, usePagedQuery } from './usePagedQuery';

/** The news list. The bodies of its first page are fetched too, for offline reading. */
export function useNewsFeed(scope: NewsScope | undefined): ListState<NewsSummary> {
  const feed = usePagedQuery(newsApi.endpoints.listNewsPages, { scope });
  useDetailPrefetch(api.endpoints.getArticle, feed.firstPage?.items);

  const isInScope = useCallback((article: NewsSummary) => article.scope === scope, [scope]);
  const subset = useCachedSubset(newsApi.endpoints.listNewsPages, {}, isInScope);
  return scope && feed.error && !feed.data ? { ...feed, ...subset } : feed;
}
