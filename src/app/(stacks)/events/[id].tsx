import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EventContent } from '@/components/events/EventContent';
import { EventCover } from '@/components/events/EventCover';
import { CoverPage } from '@/components/layout/CoverPage';
import { QueryView } from '@/components/states/QueryView';
import { ArticleSkeleton } from '@/components/ui/ArticleSkeleton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useLinks } from '@/hooks/useLinks';
import { api } from '@/services/generated';

export default function EventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { shareItem } = useLinks();
  const query = useCachedQuery(api.endpoints.getEvent, { id });
  const event = query.data;

  return (
    <CoverPage
      title={event?.title}
      cover={event && <EventCover event={event} />}
      coverHeight={event?.coverUrl ? 220 : 150}
      onShare={event && (() => shareItem('events', event))}
      onRefresh={query.refresh}
    >
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {(data) => <EventContent event={data} />}
      </QueryView>
    </CoverPage>
  );
}
