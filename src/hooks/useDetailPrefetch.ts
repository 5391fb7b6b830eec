import { useEffect } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { prefetchResponse } from '@/store/responseCache';

const MAX_AGE_MS = 6 * 60 * 60 * 1000;

/** Fetches the detail of each of `items` into the offline cache. */
export function useDetailPrefetch<Data>(
  endpoint: Parameters<typeof prefetchResponse<{ id: string }, Data>>[0],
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
