import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaQueue } from '@/components/editor/MediaQueue';
import { ReviewQueue } from '@/components/editor/ReviewQueue';
import { type Author, SuspensionSheet } from '@/components/editor/SuspensionSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { api } from '@/services/generated';
import { countModerationItems } from '@/services/moderation';
import { spacing } from '@/theme';

const QUEUES = ['media', 'reviews'] as const;

export default function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [queue, setQueue] = useState(QUEUES.find((name) => name === params.queue) ?? 'media');
  const [author, setAuthor] = useState<Author>();
  const { data: summary } = useCachedQuery(api.endpoints.getEditorSummary, undefined, {
    persist: false,
  });
  const counts = summary && countModerationItems(summary);
  const options = QUEUES.map((value) => {
    const title = t(`editorContent.moderation.queues.${value}`);
    return { value, label: counts?.[value] ? `${title} · ${counts[value]}` : title };
  });
  const Queue = queue === 'media' ? MediaQueue : ReviewQueue;

  return (
    <>
      <Stack.Screen options={{ title: t('editorContent.home.tasks.moderation.title') }} />
      <View style={styles.segments}>
        <SegmentedControl options={options} value={queue} onChange={setQueue} />
      </View>
      <Queue onAuthorPress={setAuthor} />
      <SuspensionSheet author={author} onClose={() => setAuthor(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
