import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EDITOR_RECORD_OPTIONS, RecordLoader } from '@/components/editor/RecordLoader';
import { CategoryForm } from '@/components/editorDirectory/CategoryForm';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/generated';

export default function EditCategoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery(api.endpoints.getEditorCategory, { id }, EDITOR_RECORD_OPTIONS);
  return (
    <>
      <Stack.Screen options={{ title: t('editorDirectory.categories.edit') }} />
      <RecordLoader query={query}>
        {(category) => <CategoryForm category={category} />}
      </RecordLoader>
    </>
  );
}
