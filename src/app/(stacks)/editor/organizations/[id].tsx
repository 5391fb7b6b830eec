import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EDITOR_RECORD_OPTIONS, RecordLoader } from '@/components/editor/RecordLoader';
import { OrganizationForm } from '@/components/editorDirectory/OrganizationForm';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/generated';

export default function EditOrganizationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery(api.endpoints.getEditorOrganization, { id }, EDITOR_RECORD_OPTIONS);
  return (
    <>
      <Stack.Screen options={{ title: t('editorDirectory.organizations.edit') }} />
      <RecordLoader query={query}>
        {(organization) => <OrganizationForm organization={organization} />}
      </RecordLoader>
    </>
  );
}
