import { useCallback, useEffect, useMemo } from 'react';

import { eventsApi } from '@/services/events';
import { api, type EventCategory, type EventPeriod, type EventSummary } from '@/services/generated';
import {
  buildSchedule,
  getPeriodDays,
  hasEventEnded,
  overlapsDays,
  type ScheduleEntry,
} from '@/utils/eventSchedule';

import { useCachedSubset } from './useCachedSubset';
import { useCityTime } from './useCityTime';
import { useDetailPrefetch } from './useDetailPrefetch';
import { type ListState, usePagedQuery } from './usePagedQuery';

interface EventSchedule extends ListState<ScheduleEntry<EventSummary>> {
  /** The list has events, but all of them have ended since it was fetched. */
  isOutdated: boolean;
}

/** The events of one filter. When they cannot be fetched, the cached full list supplies them. */
function useEvents(period: EventPeriod, category?: EventCategory): ListState<EventSummary> {
  const cityTime = useCityTime();
  const endpoint = eventsApi.endpoints.listEventPages;
  const query = usePagedQuery(endpoint, { period, category });
  useDetailPrefetch(api.endpoints.getEvent, query.firstPage?.items);

  const isMatch = useCallback(
    (event: EventSummary) =>
      (!category || event.category === category) &&
      overlapsDays(event, getPeriodDays(period, cityTime), cityTime),
    [category, period, cityTime],
  );
  const subset = useCachedSubset(endpoint, { period: 'any' }, isMatch);
  if (!query.error) return query;

  const hasAllEnded = query.data?.every((event) => hasEventEnded(event, cityTime.now));
  const needsSubset = !query.data || (hasAllEnded && subset?.data.length);
  return needsSubset ? { ...query, ...subset } : query;
}

export function useEventSchedule(period: EventPeriod, category?: EventCategory): EventSchedule {
  const cityTime = useCityTime();
  const query = useEvents(period, category);
  const { data: events, loadNextPage } = query;

  const entries = useMemo(
    () => events && buildSchedule(events, getPeriodDays(period, cityTime).first, cityTime),
    [events, period, cityTime],
  );

  // The server sends continuing events first, and a later page would insert rows above them.
  const lastEntry = entries?.at(-1);
  const isFirstDayIncomplete = lastEntry?.isContinuing && !query.error;
  useEffect(() => {
    if (isFirstDayIncomplete) loadNextPage?.();
  }, [isFirstDayIncomplete, loadNextPage]);

  const isOutdated = !!events?.length && !lastEntry;
  return { ...query, data: isOutdated && query.isFetching ? undefined : entries, isOutdated };
}
