import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleForm } from '@/components/editor/ArticleForm';
import { EDITOR_RECORD_OPTIONS, RecordLoader } from '@/components/editor/RecordLoader';
import { IconButton } from '@/components/ui/IconButton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/generated';

export default function EditArticleScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery(api.endpoints.getEditorArticle, { id }, EDITOR_RECORD_OPTIONS);
  return (
    <>
      <Stack.Screen
        options={{
          title: t('editorContent.news.editTitle'),
          headerRight: () => (
            <IconButton
              icon="open-outline"
              label={t('editorContent.openAsReader')}
              onPress={() => router.push(`/news/${id}`)}
            />
          ),
        }}
      />
      <RecordLoader query={query}>{(article) => <ArticleForm article={article} />}</RecordLoader>
    </>
  );
}
