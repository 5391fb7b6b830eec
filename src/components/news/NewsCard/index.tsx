import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { SkeletonBlock, SkeletonLines, SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { NewsSummary } from '@/services/generated';
import { radii, spacing } from '@/theme';

import { NewsMeta } from '../NewsMeta';

const LEAD_COVER_HEIGHT = 190;
const THUMBNAIL_SIZE = 84;

interface Props {
  article: NewsSummary;
}

/** The newest article, with its cover across the card. */
export function LeadNewsCard({ article }: Props): ReactNode {
  return (
    <Touchable onPress={() => router.push(`/news/${article.id}`)} style={styles.lead}>
      <Card>
        {article.coverThumbUrl && <Picture url={article.coverThumbUrl} style={styles.leadCover} />}
        <View style={styles.leadText}>
          <Text variant="heading" numberOfLines={4}>
            {article.title}
          </Text>
          <NewsMeta article={article} />
        </View>
      </Card>
    </Touchable>
  );
}

export function NewsRow({ article }: Props): ReactNode {
  return (
    <Touchable onPress={() => router.push(`/news/${article.id}`)} style={styles.row}>
      <View style={styles.rowText}>
        <Text variant="subheading" numberOfLines={4}>
          {article.title}
        </Text>
        <NewsMeta article={article} />
      </View>
      {article.coverThumbUrl && <Picture url={article.coverThumbUrl} style={styles.thumbnail} />}
    </Touchable>
  );
}

export function NewsListSkeleton(): ReactNode {
  return (
    <>
      <Card>
        <SkeletonBlock height={LEAD_COVER_HEIGHT} radius={0} />
        <View style={styles.leadText}>
          <SkeletonLines />
        </View>
      </Card>
      <SkeletonRows count={3} tileSize={0} />
    </>
  );
}

const styles = StyleSheet.create({
  lead: { marginBottom: spacing.md },
  leadCover: { height: LEAD_COVER_HEIGHT },
  leadText: { gap: 6, padding: 14 },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  rowText: { flex: 1, gap: 6 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.field },
});
