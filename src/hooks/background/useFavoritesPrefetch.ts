import { useMemo } from 'react';

import { api } from '@/services/generated';

import { useFavorites } from '../directory/useFavorites';
import { useDetailPrefetch } from '../useDetailPrefetch';

/** Keeps the favourites, their details and the offices' rates in the offline cache. */
export function useFavoritesPrefetch(): void {
  const favorites = useFavorites().data;
  const offices = useMemo(() => favorites?.filter((item) => item.isExchangeOffice), [favorites]);
  useDetailPrefetch(api.endpoints.getOrganization, favorites);
  useDetailPrefetch(api.endpoints.listOrganizationRates, offices);
}
