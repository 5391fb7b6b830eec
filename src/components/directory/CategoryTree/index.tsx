import { type ReactNode, useState } from 'react';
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

const TILE_SIZE = 36;

interface TreeRow {
  category: CategoryItem;
  name: string;
  depth: number;
  hasChildren: boolean;
  isExpanded: boolean;
}

/** All categories in alphabetical order. A row opens its results; its arrow shows its children. */
export function CategoryTree({ search }: { search: DirectorySearch }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useCategories();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  function listRows(categories: CategoryItem[], parentId: string | null, depth = 0): TreeRow[] {
    return categories
      .filter((category) => category.parentId === parentId)
      .map((category) => ({
        category,
        name: getLocalName(category, language),
        depth,
        hasChildren: categories.some((other) => other.parentId === category.id),
        isExpanded: expandedIds.includes(category.id),
      }))
      .sort((first, second) => first.name.localeCompare(second.name, language))
      .flatMap((row) =>
        row.isExpanded ? [row, ...listRows(categories, row.category.id, depth + 1)] : row,
      );
  }

  function toggleRow({ category: { id }, isExpanded }: TreeRow): void {
    setExpandedIds(isExpanded ? expandedIds.filter((other) => other !== id) : [...expandedIds, id]);
  }

  return (
    <QueryList
      query={{ ...query, data: query.data && listRows(query.data, null) }}
      getKey={(row) => row.category.id}
      renderItem={(row, { isFirst, isLast }) => (
        <CardRow isFirst={isFirst} isLast={isLast}>
          <CategoryRow
            row={row}
            onOpen={() => search.updateCriteria({ categoryId: row.category.id })}
            onToggle={() => toggleRow(row)}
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
  row: TreeRow;
  onOpen: () => void;
  onToggle: () => void;
}

function CategoryRow({ row, onOpen, onToggle }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { category, name, depth, hasChildren, isExpanded } = row;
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
