import { skipToken } from '@reduxjs/toolkit/query';
import { useWindowDimensions } from 'react-native';

import { buildFilterArgs, type SearchCriteria } from '@/services/directory';
import { api, type ListPinsArgs, type PinPage } from '@/services/generated';
import { MAX_CLUSTER_ZOOM } from '@/utils/clusters';
import { convertWidthToZoom, getRegionBounds, type Region } from '@/utils/region';

import { type QueryState, useCachedQuery } from '../useCachedQuery';
import { useDebouncedValue } from '../useDebouncedValue';

import { useOpenStatusRefresh } from './useOpenStatusRefresh';

const VIEWPORT_SCALE = 1.5;
/** The zoom at which the map shows the city. */
const OVERVIEW_ZOOM = 12;
const QUERY_OPTIONS = { persist: false, keepPreviousData: true };

/**
 * The pins of the whole city if they are too few for the server to cluster, so that panning costs
 * no request. Otherwise the pins and clusters around `region`.
 */
export function useMapPins(
  criteria: SearchCriteria,
  region: Region | undefined,
): QueryState<PinPage> {
  const { width } = useWindowDimensions();
  const filterArgs = buildFilterArgs(criteria);
  const settledRegion = useDebouncedValue(region);
  const cityPins = useCachedQuery(
    api.endpoints.listPins,
    { ...filterArgs, zoom: OVERVIEW_ZOOM },
    QUERY_OPTIONS,
  );
  const viewportPins = useCachedQuery(
    api.endpoints.listPins,
    cityPins.data?.clusters.length && settledRegion
      ? { ...filterArgs, ...buildViewportArgs(settledRegion, width) }
      : skipToken,
    QUERY_OPTIONS,
  );
  const pins = viewportPins.data || viewportPins.error ? viewportPins : cityPins;
  const data = viewportPins.data ?? cityPins.data;
  useOpenStatusRefresh(data?.items);
  return { ...pins, data };
}

function buildViewportArgs(region: Region, mapWidth: number): ListPinsArgs {
  const bounds = getRegionBounds(region, VIEWPORT_SCALE);
  const zoom = Math.max(Math.round(convertWidthToZoom(region.lngDelta, mapWidth)), 0);
  // From this zoom on, a cluster opens as a list, which needs every pin.
  return zoom < MAX_CLUSTER_ZOOM ? { ...bounds, zoom } : bounds;
}
