import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OrganizationForm } from '@/components/editorDirectory/OrganizationForm';

export default function NewOrganizationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('editorDirectory.organizations.new') }} />
      <OrganizationForm />
    </>
  );
}
