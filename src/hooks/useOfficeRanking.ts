import { useEffect, useMemo } from 'react';

import { useCachedQuery } from './useCachedQuery';
import { useNow } from './useNow';
import type { ListState } from './usePagedQuery';

import { api, type RankedOffice } from '@/services/generated';
import {
  findBestOffice,
  findBestRate,
  isRankingOutdated,
  RATE_SIDES,
  type RateSide,
  removeExpiredRates,
} from '@/services/officeRates';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrency, selectRateSide } from '@/store/rateSelection';
import { prefetchResponse } from '@/store/responseCache';
import { measureDistance } from '@/utils/distance';
import { OFFICE_CURRENCIES } from '@/utils/money';
import { resolveOpenState } from '@/utils/openStatus';
import type { Coordinates } from '@/utils/region';

const SORTS = { buy: 'bestBuy', sell: 'bestSell' } as const;
const PREFETCH_MAX_AGE_MS = 30 * 60 * 1000;

interface RankingOptions {
  isOpenOnly: boolean;
  /** Orders the offices by their distance from this position instead of by rate. */
  origin?: Coordinates;
}

export interface OfficeRanking {
  query: ListState<RankedOffice>;
  side: RateSide;
  bestOffice: RankedOffice | undefined;
  bestRates: Record<RateSide, string | undefined>;
}

/** The offices for the selected currency and side. `options` apply on the phone, so also offline. */
export function useOfficeRanking({ isOpenOnly, origin }: RankingOptions): OfficeRanking {
  const dispatch = useAppDispatch();
  const now = useNow();
  const currency = useAppSelector(selectCurrency);
  const side = useAppSelector(selectRateSide);
  const query = useCachedQuery(api.endpoints.listOfficeRates, { currency, sort: SORTS[side] });
  const items = query.data?.items;
  const isOutdated = isRankingOutdated(items ?? [], now);
  useRankingPrefetch(query.fetchedAt);

  useEffect(() => {
    if (isOutdated) dispatch(api.util.invalidateTags(['officeRates']));
  }, [dispatch, isOutdated]);

  const offices = useMemo(() => {
    if (!items) return undefined;
    const listedOffices = removeExpiredRates(items, now).filter(
      ({ openStatus }) => !isOpenOnly || resolveOpenState(openStatus, now) === 'open',
    );
    if (!origin) return listedOffices;
    return listedOffices.sort(
      (first, second) => measureDistance(origin, first) - measureDistance(origin, second),
    );
  }, [items, now, isOpenOnly, origin]);

  return {
    query: { ...query, data: offices },
    side,
    bestOffice: findBestOffice(items ?? [], side, now),
    bestRates: {
      buy: findBestRate(offices ?? [], 'buy', now),
      sell: findBestRate(offices ?? [], 'sell', now),
    },
  };
}

/** Stores every currency and side, so that switching between them is instant and works offline. */
function useRankingPrefetch(fetchedAt: number | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!fetchedAt) return;
    for (const currency of OFFICE_CURRENCIES) {
      for (const side of RATE_SIDES) {
        const args = { currency, sort: SORTS[side] };
        void dispatch(prefetchResponse(api.endpoints.listOfficeRates, args, PREFETCH_MAX_AGE_MS));
      }
    }
  }, [dispatch, fetchedAt]);
}
