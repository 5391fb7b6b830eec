import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryForm } from '@/components/editorDirectory/CategoryForm';

export default function NewCategoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('editorDirectory.categories.new') }} />
      <CategoryForm />
    </>
  );
}
