import { useEffect, useMemo } from 'react';

import { useCityTime } from './useCityTime';
import { useDetailPrefetch } from './useDetailPrefetch';
import { type ListState, usePagedQuery } from './usePagedQuery';

import { eventsApi } from '@/services/events';
import { api, type EventCategory, type EventPeriod, type EventSummary } from '@/services/generated';
import { buildSchedule, countDaysUntilWeekend, type ScheduleEntry } from '@/utils/eventSchedule';

interface EventSchedule extends ListState<ScheduleEntry<EventSummary>> {
  /** The list has events, but all of them have ended since it was fetched. */
  isOutdated: boolean;
}

export function useEventSchedule(period: EventPeriod, category?: EventCategory): EventSchedule {
  const cityTime = useCityTime();
  const query = usePagedQuery(eventsApi.endpoints.listEventPages, { period, category });
  const { data: events, loadNextPage } = query;
  useDetailPrefetch(api.endpoints.getEvent, query.firstPage?.items);

  const entries = useMemo(() => {
    const firstDayOffset = period === 'weekend' ? countDaysUntilWeekend(cityTime) : 0;
    return events && buildSchedule(events, firstDayOffset, cityTime);
  }, [events, period, cityTime]);

  // The server sends continuing events first, and a later page would insert rows above them.
  const lastEntry = entries?.at(-1);
  const isFirstDayIncomplete = lastEntry?.isContinuing && !query.error;
  useEffect(() => {
    if (isFirstDayIncomplete) loadNextPage?.();
  }, [isFirstDayIncomplete, loadNextPage]);

  const isOutdated = !!events?.length && !lastEntry;
  return { ...query, data: isOutdated && query.isFetching ? undefined : entries, isOutdated };
}
