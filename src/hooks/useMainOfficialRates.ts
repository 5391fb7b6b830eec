import { useCachedQuery } from './useCachedQuery';

import { api, type OfficialRateItem } from '@/services/generated';
import { OFFICE_CURRENCIES } from '@/utils/money';

/** The National Bank's USD, EUR and RUB rates; empty until they are known. */
export function useMainOfficialRates(): OfficialRateItem[] {
  const query = useCachedQuery(api.endpoints.listOfficialRates, {
    currencies: [...OFFICE_CURRENCIES],
  });
  return query.data?.items ?? [];
}
