import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryTile } from '@/components/organizations/CategoryTile';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/useLanguage';
import { getLocalName } from '@/locales';
import type { CategoryItem } from '@/services/generated';
import { radii, sizes, spacing } from '@/theme';

import { pickFeaturedCategories } from './pickFeaturedCategories';

/** A column must hold a word such as "Дәріханалар" at the user's font scale. */
const MIN_COLUMN_WIDTH = 82;
const MAX_COLUMN_COUNT = 4;

function useGridSize(): { cellCount: number; cellWidth: `${number}%` } {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (spacing.gutter + spacing.xs);
  const fittingCount = Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));
  return {
    cellCount: columnCount === MAX_COLUMN_COUNT ? 8 : 6,
    cellWidth: `${Math.floor(100 / columnCount)}%`,
  };
}

interface Props {
  categories: CategoryItem[];
  onSelect: (categoryId: string) => void;
  onShowAll: () => void;
}

export function CategoryGrid({ categories, onSelect, onShowAll }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const featured = pickFeaturedCategories(categories, useGridSize().cellCount - 1);
  if (featured.length === 0) return null;

  return (
    <Card style={styles.grid}>
      {featured.map((category) => (
        <GridCell
          key={category.id}
          label={getLocalName(category, language)}
          onPress={() => onSelect(category.id)}
        >
          <CategoryTile icon={category.icon} />
        </GridCell>
      ))}
      <GridCell label={t('common.all')} onPress={onShowAll}>
        <IconTile icon="grid" hue="slate" />
      </GridCell>
    </Card>
  );
}

function GridCell({
  label,
  onPress,
  children,
}: PropsWithChildren<{ label: string; onPress: () => void }>): ReactNode {
  const { cellWidth } = useGridSize();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.cell, { width: cellWidth }]}
    >
      {children}
      <Text variant="badge" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CategoryGridSkeleton(): ReactNode {
  const { cellCount, cellWidth } = useGridSize();
  return (
    <>
      <Card style={styles.grid}>
        {Array.from({ length: cellCount }, (_, index) => (
          <View key={index} style={[styles.cell, { width: cellWidth }]}>
            <SkeletonBlock
              width={sizes.touchTarget}
              height={sizes.touchTarget}
              radius={radii.field}
            />
            <SkeletonBlock width="60%" />
          </View>
        ))}
      </Card>
      <SkeletonBlock width="45%" height={24} />
      <SkeletonRows count={4} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  cell: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
});
