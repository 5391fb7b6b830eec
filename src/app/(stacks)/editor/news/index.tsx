import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorList } from '@/components/editor/EditorList';
import { PublicationRow } from '@/components/editor/PublicationRow';
import { EDITOR_LIST_OPTIONS, useListFilters } from '@/hooks/editor/useListFilters';
import { useCityTime } from '@/hooks/useCityTime';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { editorContentApi } from '@/services/editorContent';
import type { EditorNewsSummary, NewsStatus } from '@/services/generated';
import { getDraftKey } from '@/store/drafts';

const STATUSES = [undefined, 'draft', 'published', 'archived'] as const;

export default function EditorNewsScreen(): ReactNode {
  const { t } = useTranslation();
  const { now, formatDateTime } = useCityTime();
  const params = useLocalSearchParams();
  const filters = useListFilters<NewsStatus | undefined>(
    STATUSES.find((status) => status === params.status),
  );
  const query = usePagedQuery(
    editorContentApi.endpoints.listEditorNewsPages,
    { q: filters.q, status: filters.status },
    EDITOR_LIST_OPTIONS,
  );

  function renderRow(article: EditorNewsSummary): ReactNode {
    const shownAt = article.publishedAt ?? article.updatedAt;
    const isFuture = Date.parse(shownAt) > Math.max(now, Date.parse(article.updatedAt));
    return (
      <PublicationRow
        title={article.title}
        details={`${t(`news.scope.${article.scope}`)} · ${formatDateTime(shownAt)}`}
        status={article.status === 'published' && isFuture ? 'scheduled' : article.status}
        thumbUrl={article.coverThumbUrl}
        draftKey={getDraftKey('news', article.id)}
        onPress={() => router.push(`/editor/news/${article.id}`)}
      />
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: t('editorContent.home.sections.news') }} />
      <EditorList
        query={query}
        filters={filters}
        searchPlaceholder={t('editorContent.news.search')}
        statusOptions={STATUSES.map((value) => ({
          value,
          label: value ? t(`editorContent.statusFilter.${value}`) : t('common.all'),
        }))}
        renderRow={renderRow}
        empty={{
          icon: 'newspaper-outline',
          title: t('news.empty.title'),
          text: t('editorContent.news.emptyText'),
        }}
        create={{
          label: t('editorContent.news.create'),
          onPress: () => router.push('/editor/news/new'),
        }}
      />
    </>
  );
}
