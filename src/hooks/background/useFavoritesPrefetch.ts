import { useMemo } from 'react';

import { useDetailsPrefetch } from '../useDetailsPrefetch';
import { useFavorites } from '../useFavorites';

import { api } from '@/services/generated';

/** Keeps the favourites, their details and the offices' rates in the offline cache. */
export function useFavoritesPrefetch(): void {
  const favorites = useFavorites().data;
  const offices = useMemo(() => favorites?.filter((item) => item.isExchangeOffice), [favorites]);
  useDetailsPrefetch(api.endpoints.getOrganization, favorites);
  useDetailsPrefetch(api.endpoints.listOrganizationRates, offices);
}
