import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/organizations/CategoryTile';
import { QueryList } from '@/components/states/QueryList';
import { CardRow } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCategories } from '@/hooks/directory/useCategories';
import type { DirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useLanguage } from '@/hooks/useLanguage';
import { getLocalName } from '@/locales';
import type { CategoryItem } from '@/services/generated';
import { sizes, spacing } from '@/theme';
import { flattenCategoryTree, type TreeNode } from '@/utils/categoryTree';

const TILE_SIZE = 36;

/** All categories in alphabetical order. A row opens its results; its arrow shows its children. */
export function CategoryTree({ search }: { search: DirectorySearch }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useCategories();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  const tree = useMemo(
    () => query.data && flattenCategoryTree(query.data, language),
    [query.data, language],
  );
  const parentIds = new Set(tree?.map(({ parentId }) => parentId));
  const rows = tree?.filter(({ ancestors }) =>
    ancestors.every(({ id }) => expandedIds.includes(id)),
  );

  function toggleCategory(id: string): void {
    setExpandedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  return (
    <QueryList
      query={{ ...query, data: rows }}
      getKey={(category) => category.id}
      renderItem={(category, position) => (
        <CardRow {...position}>
          <CategoryRow
            category={category}
            hasChildren={parentIds.has(category.id)}
            isExpanded={expandedIds.includes(category.id)}
            onOpen={() => search.updateCriteria({ categoryId: category.id })}
            onToggle={() => toggleCategory(category.id)}
          />
        </CardRow>
      )}
      empty={{
        icon: 'grid-outline',
        title: t('directory.categories.empty'),
        text: t('directory.empty.text'),
      }}
    />
  );
}

interface RowProps {
  category: TreeNode<CategoryItem>;
  hasChildren: boolean;
  isExpanded: boolean;
  onOpen: () => void;
  onToggle: () => void;
}

function CategoryRow({ category, hasChildren, isExpanded, onOpen, onToggle }: RowProps): ReactNode {
  const { t } = useTranslation();
  const name = getLocalName(category, useLanguage());
  const depth = category.ancestors.length;
  return (
    <Row gap={0} style={styles.row}>
      <Touchable onPress={() => onOpen()} style={styles.main}>
        {depth === 0 ? (
          <CategoryTile icon={category.icon} size={TILE_SIZE} />
        ) : (
          <View style={{ width: TILE_SIZE + (depth - 1) * spacing.lg }} />
        )}
        <Text weight={depth === 0 ? 'semibold' : 'regular'} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" tabular>
          {category.organizationCount}
        </Text>
      </Touchable>
      <View style={styles.toggle}>
        {hasChildren && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="primary"
            label={t(`directory.categories.${isExpanded ? 'collapse' : 'expand'}`, { name })}
            onPress={onToggle}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: spacing.xs },
  main: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
  toggle: { width: sizes.touchTarget },
});
