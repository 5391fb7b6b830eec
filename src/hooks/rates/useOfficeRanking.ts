import { useEffect, useMemo } from 'react';

import { api, type RankedOffice } from '@/services/generated';
import {
  findBestOffice,
  findBestRate,
  isRankingOutdated,
  OFFICE_SORTS,
  type RateSide,
  removeExpiredRates,
} from '@/services/officeRates';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrency, selectRateSide } from '@/store/rateSelection';
import { sortByDistance } from '@/utils/distance';
import { resolveOpenState } from '@/utils/openStatus';
import type { Coordinates } from '@/utils/region';

import { useCachedQuery } from '../useCachedQuery';
import { useNow } from '../useNow';
import type { ListState } from '../usePagedQuery';

import { useRatesPrefetch } from './useRatesPrefetch';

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
  const query = useCachedQuery(api.endpoints.listOfficeRates, {
    currency,
    sort: OFFICE_SORTS[side],
  });
  const items = query.data?.items;
  const isOutdated = isRankingOutdated(items ?? [], now);
  useRatesPrefetch(query.fetchedAt);

  useEffect(() => {
    if (isOutdated) dispatch(api.util.invalidateTags(['officeRates']));
  }, [dispatch, isOutdated]);

  const offices = useMemo(() => {
    if (!items) return undefined;
    const listedOffices = removeExpiredRates(items, now).filter(
      ({ openStatus }) => !isOpenOnly || resolveOpenState(openStatus, now) === 'open',
    );
    return origin ? sortByDistance(listedOffices, origin) : listedOffices;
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
