import { useEffect } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { prefetchResponse } from '@/store/responseCache';

const MAX_AGE_MS = 6 * 60 * 60 * 1000;

type DetailEndpoint = Parameters<typeof prefetchResponse<{ id: string }, unknown>>[0];

/** Stores the response of `endpoint` for each of `items`, so that it is readable offline. */
export function useDetailsPrefetch(
  endpoint: DetailEndpoint,
  items: { id: string }[] | undefined,
): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let isCurrent = true;
    // One at a time, so that the user's own requests do not wait behind these.
    async function prefetchDetails(): Promise<void> {
      for (const { id } of items ?? []) {
        if (isCurrent) await dispatch(prefetchResponse(endpoint, { id }, MAX_AGE_MS));
      }
    }
    void prefetchDetails();
    return () => {
      isCurrent = false;
    };
  }, [dispatch, endpoint, items]);
}
