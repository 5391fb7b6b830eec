import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleForm } from '@/components/editor/ArticleForm';

export default function NewArticleScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('editorContent.news.newTitle') }} />
      <ArticleForm />
    </>
  );
}
