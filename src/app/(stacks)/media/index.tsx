import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GRID_COLUMN_COUNT, MediaGridSkeleton, MediaTile } from '@/components/media/MediaTile';
import { UPLOAD_BUTTON_SPACE, UploadButton } from '@/components/media/UploadButton';
import { QueryList } from '@/components/states/QueryList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { MEDIA_LIST_ARGS, mediaApi } from '@/services/media';
import { spacing } from '@/theme';

export default function MediaFeedScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(mediaApi.endpoints.listMediaPages, MEDIA_LIST_ARGS);

  return (
    <>
      <Stack.Screen options={{ title: t('media.feed.title') }} />
      <QueryList
        query={query}
        numColumns={GRID_COLUMN_COUNT}
        getKey={(item) => item.id}
        renderItem={(item) => <MediaTile item={item} />}
        contentContainerStyle={styles.grid}
        ListHeaderComponentStyle={styles.header}
        bottomSpace={UPLOAD_BUTTON_SPACE}
        skeleton={<MediaGridSkeleton />}
        empty={{
          icon: 'images-outline',
          title: t('media.feed.empty.title'),
          text: t('media.feed.empty.text'),
        }}
      />
      <UploadButton />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 0 },
  header: { paddingHorizontal: spacing.gutter },
});
