import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import type { PublicMedia } from '@/services/generated';
import { spacing } from '@/theme';

import { MediaThumbnail } from '../MediaThumbnail';

export const GRID_COLUMN_COUNT = 3;
const TILE_MARGIN = 1;
const SKELETON_TILE_COUNT = 21;

export function MediaTile({ item }: { item: PublicMedia }): ReactNode {
  const { t } = useTranslation();
  const authorName = item.authorName || t('common.unnamedUser');
  return (
    <Touchable
      aria-label={`${t(`media.types.${item.type}`)}: ${item.caption || authorName}`}
      onPress={() => router.push({ pathname: '/media/viewer', params: { id: item.id } })}
    >
      <MediaThumbnail item={item} style={styles.tile} />
    </Touchable>
  );
}

export function MediaGridSkeleton(): ReactNode {
  const size = Math.floor(useWindowDimensions().width / GRID_COLUMN_COUNT) - 2 * TILE_MARGIN;
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.tile}>
          <SkeletonBlock width={size} height={size} radius={0} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { margin: TILE_MARGIN },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.gutter },
});
