import { useEffect } from 'react';

import { api } from '@/services/generated';
import { OFFICE_SORTS } from '@/services/officeRates';
import { useAppDispatch } from '@/store/hooks';
import { prefetchResponse } from '@/store/responseCache';
import { OFFICE_CURRENCIES } from '@/utils/money';

const MAX_AGE_MS = 30 * 60 * 1000;

/**
 * Stores every ranking and the quotes, so that switching to them is instant and works offline.
 * It runs after each response of the visible ranking, whose time is `fetchedAt`.
 */
export function useRatesPrefetch(fetchedAt: number | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!fetchedAt) return;
    void dispatch(prefetchResponse(api.endpoints.listQuotes, undefined, MAX_AGE_MS));
    for (const currency of OFFICE_CURRENCIES) {
      for (const sort of Object.values(OFFICE_SORTS)) {
        void dispatch(
          prefetchResponse(api.endpoints.listOfficeRates, { currency, sort }, MAX_AGE_MS),
        );
      }
    }
  }, [dispatch, fetchedAt]);
}
