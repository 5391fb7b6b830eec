import { useEffect } from 'react';

import { type ListState, usePagedQuery } from './usePagedQuery';

import { api, type NewsScope, type NewsSummary } from '@/services/generated';
import { newsApi } from '@/services/news';
import { useAppDispatch } from '@/store/hooks';
import { prefetchResponse } from '@/store/responseCache';


const BODY_MAX_AGE_MS = 6 * 60 * 60 * 1000;

/** The news list. The bodies of its first page are fetched too, for offline reading. */
export function useNewsFeed(scope: NewsScope | undefined): ListState<NewsSummary> {
  const dispatch = useAppDispatch();
  const feed = usePagedQuery(newsApi.endpoints.listNewsPages, { scope });
  const { firstPage } = feed;

  useEffect(() => {
    let isCurrent = true;
    // One at a time, so that the user's own requests do not wait behind these.
    async function prefetchBodies(): Promise<void> {
      for (const { id } of firstPage?.items ?? []) {
        if (isCurrent)
          await dispatch(prefetchResponse(api.endpoints.getArticle, { id }, BODY_MAX_AGE_MS));
      }
    }
    void prefetchBodies();
    return () => {
      isCurrent = false;
    };
  }, [dispatch, firstPage]);

  return feed;
}
