import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorList } from '@/components/editor/EditorList';
import { RecordRow } from '@/components/editorDirectory/RecordRow';
import { TagActions } from '@/components/editorDirectory/TagActions';
import { TagLabelSheet } from '@/components/editorDirectory/TagLabelSheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { EDITOR_LIST_OPTIONS, useListFilters } from '@/hooks/editor/useListFilters';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { editorDirectoryApi } from '@/services/editorDirectory';
import type { EditorTag } from '@/services/generated';

export default function TagsScreen(): ReactNode {
  const { t } = useTranslation();
  const filters = useListFilters(undefined);
  const endpoint = editorDirectoryApi.endpoints.listEditorTagPages;
  const query = usePagedQuery(endpoint, { q: filters.q }, EDITOR_LIST_OPTIONS);
  const [selectedTag, setSelectedTag] = useState<EditorTag>();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <Stack.Screen options={{ title: t('editorDirectory.tags.title') }} />
      <EditorList
        query={query}
        filters={filters}
        searchPlaceholder={t('editorDirectory.tags.search')}
        skeleton={<SkeletonRows tileSize={0} />}
        empty={{
          icon: 'pricetags-outline',
          title: t('editorDirectory.tags.empty.title'),
          text: t('editorDirectory.tags.empty.text'),
        }}
        create={{ label: t('editorDirectory.tags.add'), onPress: () => setIsCreating(true) }}
        renderRow={(tag) => (
          <RecordRow trailingIcon="ellipsis-horizontal" onPress={() => setSelectedTag(tag)}>
            <Text weight="semibold">{tag.label}</Text>
            <Text variant="caption" color="textSecondary">
              {tag.usageCount > 0
                ? t('editorDirectory.organizationCount', { count: tag.usageCount })
                : t('editorDirectory.tags.unused')}
            </Text>
          </RecordRow>
        )}
      />
      {isCreating && <TagLabelSheet onClose={() => setIsCreating(false)} />}
      {selectedTag && (
        <TagActions
          // After a version conflict, the refetched list has the version for the next attempt.
          tag={query.data?.find(({ id }) => id === selectedTag.id) ?? selectedTag}
          onClose={() => setSelectedTag(undefined)}
        />
      )}
    </>
  );
}
