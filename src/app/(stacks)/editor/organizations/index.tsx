import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorList } from '@/components/editor/EditorList';
import { RecordRow } from '@/components/editorDirectory/RecordRow';
import { CategoryTile } from '@/components/organizations/CategoryTile';
import { Text } from '@/components/ui/Text';
import { EDITOR_LIST_OPTIONS, useListFilters } from '@/hooks/editor/useListFilters';
import { useLanguage } from '@/hooks/useLanguage';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { getLocalName } from '@/locales';
import { editorDirectoryApi } from '@/services/editorDirectory';
import type { EditorOrganizationSummary } from '@/services/generated';

export default function OrganizationsScreen(): ReactNode {
  const { t } = useTranslation();
  const filters = useListFilters(false);
  const query = usePagedQuery(
    editorDirectoryApi.endpoints.listEditorOrganizationPages,
    { q: filters.q, isArchived: filters.status },
    EDITOR_LIST_OPTIONS,
  );

  return (
    <>
      <Stack.Screen options={{ title: t('editorDirectory.organizations.title') }} />
      <EditorList
        query={query}
        filters={filters}
        searchPlaceholder={t('editorDirectory.organizations.search')}
        statusOptions={[
          { value: false, label: t('editorDirectory.organizations.active') },
          { value: true, label: t('editorDirectory.organizations.archived') },
        ]}
        renderRow={(organization) => <OrganizationRow organization={organization} />}
        empty={{
          icon: 'storefront-outline',
          title: t('editorDirectory.organizations.empty.title'),
          text: t('editorDirectory.organizations.empty.text'),
          actions: [
            {
              label: t('editorDirectory.imports.intro.title'),
              onPress: () => router.push('/editor/import'),
            },
          ],
        }}
        create={{
          label: t('editorDirectory.organizations.add'),
          onPress: () => router.push('/editor/organizations/new'),
        }}
      />
    </>
  );
}

function OrganizationRow({ organization }: { organization: EditorOrganizationSummary }): ReactNode {
  const language = useLanguage();
  const { id, name, address, icon, category } = organization;
  return (
    <RecordRow
      leading={<CategoryTile icon={icon} />}
      onPress={() => router.push(`/editor/organizations/${id}`)}
    >
      <Text weight="semibold" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {category ? `${getLocalName(category, language)} · ${address}` : address}
      </Text>
    </RecordRow>
  );
}
