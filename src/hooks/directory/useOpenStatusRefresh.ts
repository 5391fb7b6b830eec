import { useEffect } from 'react';

import { api, type OpenStatus } from '@/services/generated';
import { useAppDispatch } from '@/store/hooks';

/** Allows for a phone whose clock runs slightly ahead of the server's. */
const CLOCK_MARGIN_MS = 2000;

/** Refetches the queries with the cache tag `tag` when the first of `items` opens or closes. */
export function useOpenStatusRefresh(
  items: { openStatus: OpenStatus }[] | undefined,
  tag: 'organizations' | 'favorites' = 'organizations',
): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const now = Date.now();
    const delays = (items ?? [])
      .flatMap(({ openStatus: { changesAt } }) =>
        changesAt ? Date.parse(changesAt) + CLOCK_MARGIN_MS - now : [],
      )
      .filter((delay) => delay > 0);
    if (delays.length === 0) return;
    const timer = setTimeout(() => dispatch(api.util.invalidateTags([tag])), Math.min(...delays));
    return () => clearTimeout(timer);
  }, [dispatch, items, tag]);
}
