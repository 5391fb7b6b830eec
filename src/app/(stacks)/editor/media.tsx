import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorMessage } from '@/components/states/ErrorMessage';
import { QueryView } from '@/components/states/QueryView';
import { Picture } from '@/components/ui/Picture';
import { useDevice } from '@/device';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { editorContentApi } from '@/services/editorContent';
import type { MediaModerationFilter } from '@/services/generated';

export default function ModeratedMediaScreen(): ReactNode {
  const { t } = useTranslation();
  const { Player } = useDevice().video;
  const { id, status } = useLocalSearchParams<{ id: string; status?: MediaModerationFilter }>();
  const query = usePagedQuery(
    editorContentApi.endpoints.listModerationMediaPages,
    { status },
    { persist: false },
  );
  const item = query.data?.find((candidate) => candidate.id === id);
  const caption = item?.caption || t('editorContent.moderation.noCaption');

  function renderItem(): ReactNode {
    if (!item?.fileUrl) return <ErrorMessage error={{ status: 404 }} />;
    return item.type === 'video' ? (
      <Player uri={item.fileUrl} accessibilityLabel={caption} autoPlay style={styles.media} />
    ) : (
      <Picture url={item.fileUrl} alt={caption} contentFit="contain" style={styles.media} />
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: item && caption }} />
      <QueryView query={query}>{renderItem}</QueryView>
    </>
  );
}

const styles = StyleSheet.create({ media: { flex: 1 } });
