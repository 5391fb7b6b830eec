import { skipToken } from '@reduxjs/toolkit/query';

import { buildFilterArgs, type SearchCriteria } from '@/services/directory';
import { api, type PinPage } from '@/services/generated';
import { getRegionBounds, type Region } from '@/utils/region';

import { type QueryState, useCachedQuery } from '../useCachedQuery';
import { useDebouncedValue } from '../useDebouncedValue';

import { useOpenStatusRefresh } from './useOpenStatusRefresh';

const VIEWPORT_SCALE = 1.5;
const QUERY_OPTIONS = { persist: false, keepPreviousData: true };

/**
 * The pins of the whole city if they fit in one response, so that panning costs no request.
 * Otherwise the pins around `region`.
 */
export function useMapPins(
  criteria: SearchCriteria,
  region: Region | undefined,
): QueryState<PinPage> {
  const filterArgs = buildFilterArgs(criteria);
  const settledRegion = useDebouncedValue(region);
  const cityPins = useCachedQuery(api.endpoints.listPins, filterArgs, QUERY_OPTIONS);
  const viewportPins = useCachedQuery(
    api.endpoints.listPins,
    cityPins.data?.truncated && settledRegion
      ? { ...filterArgs, ...getRegionBounds(settledRegion, VIEWPORT_SCALE) }
      : skipToken,
    QUERY_OPTIONS,
  );
  const pins = viewportPins.data ? viewportPins : cityPins;
  useOpenStatusRefresh(pins.data?.items);
  return pins;
}
