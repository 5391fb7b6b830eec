import { Stack, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollPage } from '@/components/layout/ScrollPage';
import { MediaPager } from '@/components/media/MediaPager';
import { ErrorMessage } from '@/components/states/ErrorMessage';
import { QueryView } from '@/components/states/QueryView';
import { IconButton } from '@/components/ui/IconButton';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useStyles } from '@/hooks/useTheme';
import { editorContentApi } from '@/services/editorContent';
import type { MediaModerationFilter } from '@/services/generated';
import { spacing, type Theme } from '@/theme';
import { goBack } from '@/utils/navigation';

/** The moderation list with the filter `status` at full size, opened at the item `id`. */
export default function ModeratedMediaScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { id, status } = useLocalSearchParams<{ id: string; status?: MediaModerationFilter }>();
  const [activeId, setActiveId] = useState(id);
  const query = usePagedQuery(
    editorContentApi.endpoints.listModerationMediaPages,
    { status },
    { persist: false },
  );
  const index = query.data?.findIndex((item) => item.id === activeId) ?? -1;

  return (
    <>
      <Stack.Screen options={{ headerShown: index < 0 }} />
      {index < 0 ? (
        <ScrollPage>
          <QueryView query={query}>{() => <ErrorMessage error={{ status: 404 }} />}</QueryView>
        </ScrollPage>
      ) : (
        <View style={styles.viewer}>
          <StatusBar style="light" />
          <MediaPager query={query} index={index} onSwipe={setActiveId} />
          <View style={[styles.close, { top: insets.top + spacing.sm }]}>
            <IconButton icon="close" variant="media" label={t('common.close')} onPress={goBack} />
          </View>
        </View>
      )}
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.mediaBackground },
    close: { position: 'absolute', left: spacing.md },
  });
}
