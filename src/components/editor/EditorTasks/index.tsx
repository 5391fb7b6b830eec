import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { EditorSummary } from '@/services/generated';
import { countModerationItems } from '@/services/moderation';
import { type Hue, radii, spacing } from '@/theme';

const TILE_HEIGHT = 112;

interface TileProps {
  task: 'moderation' | 'rates' | 'newsDrafts' | 'eventDrafts';
  count: number;
  icon: IconName;
  hue: Hue;
  href: Href;
}

function TaskTile({ task, count, icon, hue, href }: TileProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`editorContent.home.tasks.${task}.title`);
  const caption = t(`editorContent.home.tasks.${task}.caption`);
  return (
    <Touchable
      aria-label={`${title}, ${caption}: ${count}`}
      onPress={() => router.push(href)}
      style={styles.cell}
    >
      <Card style={styles.tile}>
        <Row style={styles.figure}>
          <IconTile icon={icon} hue={hue} size={38} />
          <Text variant="title" tabular color={count > 0 ? 'text' : 'textSecondary'}>
            {count}
          </Text>
        </Row>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Card>
    </Touchable>
  );
}

/** What is waiting for an editor; each count opens its list. */
export function EditorTasks({ summary }: { summary: EditorSummary }): ReactNode {
  const counts = countModerationItems(summary);
  const hasOnlyReviews = counts.media === 0 && counts.reviews > 0;
  return (
    <View style={styles.grid}>
      <TaskTile
        task="moderation"
        count={counts.total}
        icon="shield-checkmark-outline"
        hue="orange"
        href={hasOnlyReviews ? '/editor/moderation?queue=reviews' : '/editor/moderation'}
      />
      <TaskTile
        task="rates"
        count={summary.staleOfficeCount}
        icon="trending-up-outline"
        hue="green"
        href="/editor/rates"
      />
      <TaskTile
        task="newsDrafts"
        count={summary.draftNewsCount}
        icon="newspaper-outline"
        hue="blue"
        href="/editor/news?status=draft"
      />
      <TaskTile
        task="eventDrafts"
        count={summary.draftEventCount}
        icon="calendar-outline"
        hue="violet"
        href="/editor/events?status=draft"
      />
    </View>
  );
}

export function EditorTasksSkeleton(): ReactNode {
  return (
    <View style={styles.grid}>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock height={TILE_HEIGHT} radius={radii.card} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexBasis: '40%', flexGrow: 1 },
  tile: { flexGrow: 1, minHeight: TILE_HEIGHT, padding: spacing.md },
  figure: { justifyContent: 'space-between', marginBottom: 10 },
});
