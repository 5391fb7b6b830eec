import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorList } from '@/components/editor/EditorList';
import { PublicationRow } from '@/components/editor/PublicationRow';
import { EDITOR_LIST_OPTIONS, useListFilters } from '@/hooks/editor/useListFilters';
import { useCityTime } from '@/hooks/useCityTime';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { editorContentApi } from '@/services/editorContent';
import type { EditorEventSummary, EventStatus } from '@/services/generated';
import { getDraftKey } from '@/store/drafts';

const STATUSES = [undefined, 'draft', 'published', 'cancelled'] as const;

export default function EditorEventsScreen(): ReactNode {
  const { t } = useTranslation();
  const { now, formatDateTime } = useCityTime();
  const params = useLocalSearchParams();
  const filters = useListFilters<EventStatus | undefined>(
    STATUSES.find((status) => status === params.status),
  );
  const query = usePagedQuery(
    editorContentApi.endpoints.listEditorEventPages,
    { q: filters.q, status: filters.status },
    EDITOR_LIST_OPTIONS,
  );

  function renderRow(event: EditorEventSummary): ReactNode {
    const isFinished = event.status === 'published' && Date.parse(event.effectiveEndsAt) <= now;
    return (
      <PublicationRow
        title={event.title}
        details={`${formatDateTime(event.startsAt)} · ${event.venueText}`}
        status={isFinished ? 'finished' : event.status}
        thumbUrl={event.coverThumbUrl}
        draftKey={getDraftKey('events', event.id)}
        onPress={() => router.push(`/editor/events/${event.id}`)}
      />
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: t('editorContent.home.sections.events') }} />
      <EditorList
        query={query}
        filters={filters}
        searchPlaceholder={t('editorContent.events.search')}
        statusOptions={STATUSES.map((value) => ({
          value,
          label: value ? t(`editorContent.statusFilter.${value}`) : t('common.all'),
        }))}
        renderRow={renderRow}
        empty={{
          icon: 'calendar-outline',
          title: t('editorContent.events.emptyTitle'),
          text: t('editorContent.events.emptyText'),
        }}
        create={{
          label: t('editorContent.events.create'),
          onPress: () => router.push('/editor/events/new'),
        }}
      />
    </>
  );
}
