import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventCard, EventListSkeleton } from '@/components/events/EventCard';
import { EVENT_CATEGORIES } from '@/components/events/categories';
import { TabHeader } from '@/components/layout/TabHeader';
import { QueryList } from '@/components/states/QueryList';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useEventSchedule } from '@/hooks/useEventSchedule';
import type { EventCategory, EventPeriod } from '@/services/generated';

const PERIODS: EventPeriod[] = ['today', 'weekend', 'any'];

export default function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<EventPeriod>('any');
  const [category, setCategory] = useState<EventCategory>();
  const schedule = useEventSchedule(period, category);

  function resetFilters(): void {
    setPeriod('any');
    setCategory(undefined);
  }

  const isFiltered = period !== 'any' || category !== undefined;
  const emptyReason = schedule.isOutdated ? 'outdated' : isFiltered ? 'filtered' : 'none';

  return (
    <>
      <TabHeader title={t('common.tabs.events')}>
        <SegmentedControl
          on="header"
          options={PERIODS.map((value) => ({ value, label: t(`events.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </TabHeader>
      <QueryList
        query={schedule}
        filters={
          <ChoiceChips
            options={[undefined, ...EVENT_CATEGORIES].map((value) => ({
              value,
              label: value ? t(`events.categoryFilters.${value}`) : t('common.all'),
            }))}
            value={category}
            onChange={setCategory}
          />
        }
        listKey={`${period}:${category}`}
        getKey={({ event }) => event.id}
        getItemType={({ isFeatured }) => (isFeatured ? 'featured' : 'plain')}
        renderItem={(entry) => <EventCard entry={entry} />}
        skeleton={<EventListSkeleton />}
        empty={{
          icon: 'calendar-outline',
          title: t(`events.empty.${emptyReason}.title`),
          text: t(`events.empty.${emptyReason}.text`),
          ...(isFiltered && { actions: [{ label: t('events.showAll'), onPress: resetFilters }] }),
        }}
      />
    </>
  );
}
