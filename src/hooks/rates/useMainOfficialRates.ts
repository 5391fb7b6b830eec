import { api, type OfficialRateItem } from '@/services/generated';
import { OFFICE_CURRENCIES } from '@/utils/money';

import { useCachedQuery } from '../useCachedQuery';

/** The National Bank's USD, EUR and RUB rates; empty until they are known. */
export function useMainOfficialRates(): OfficialRateItem[] {
  // The whole list shares its cache entry with the National Bank screen, which then opens offline.
  const rates = useCachedQuery(api.endpoints.listOfficialRates, {}).data?.items ?? [];
  return OFFICE_CURRENCIES.flatMap((code) => rates.filter(({ currency }) => currency === code));
}
