import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorList } from '@/components/editor/EditorList';
import { CategoryNodeTile } from '@/components/editorDirectory/CategoryNodeTile';
import { RecordRow } from '@/components/editorDirectory/RecordRow';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useListFilters } from '@/hooks/editor/useListFilters';
import { type CategoryNode, useCategoryTree } from '@/hooks/editorDirectory/useCategoryTree';
import { useLanguage } from '@/hooks/useLanguage';
import { getLocalName } from '@/locales';
import { matchesCategory } from '@/utils/categoryTree';

export default function CategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const filters = useListFilters(false);
  const query = useCategoryTree();
  const nodes = query.data?.filter(
    (node) => (!filters.status || node.needsTranslation) && matchesCategory(node, filters.q),
  );

  return (
    <>
      <Stack.Screen options={{ title: t('editorDirectory.categories.title') }} />
      <EditorList
        query={{ ...query, data: nodes }}
        filters={filters}
        searchPlaceholder={t('editorDirectory.categories.search')}
        statusOptions={[
          { value: false, label: t('common.all') },
          { value: true, label: t('editorDirectory.categories.needsTranslation') },
        ]}
        renderRow={(node) => <CategoryRow node={node} />}
        empty={{
          icon: 'grid-outline',
          title: t('editorDirectory.categories.empty.title'),
          text: t('editorDirectory.categories.empty.text'),
        }}
        create={{
          label: t('editorDirectory.categories.add'),
          onPress: () => router.push('/editor/categories/new'),
        }}
      />
    </>
  );
}

function CategoryRow({ node }: { node: CategoryNode }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const countText = t('editorDirectory.organizationCount', { count: node.organizationCount });
  const translatedName = getLocalName(node, language === 'ru' ? 'kk' : 'ru');
  return (
    <RecordRow
      leading={<CategoryNodeTile node={node} />}
      onPress={() => router.push(`/editor/categories/${node.id}`)}
    >
      <Text weight={node.parentId ? 'regular' : 'semibold'}>{getLocalName(node, language)}</Text>
      <Row wrap>
        {node.needsTranslation && (
          <Badge tone="warning" label={t('editorDirectory.categories.needsTranslation')} />
        )}
        <Text variant="caption" color="textSecondary">
          {node.needsTranslation ? countText : `${translatedName} · ${countText}`}
        </Text>
      </Row>
    </RecordRow>
  );
}
