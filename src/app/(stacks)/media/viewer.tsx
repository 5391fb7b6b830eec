import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverPage } from '@/components/layout/CoverPage';
import { MediaPager } from '@/components/media/MediaPager';
import { ViewerActions } from '@/components/media/ViewerActions';
import { ErrorMessage } from '@/components/states/ErrorMessage';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { useViewerItems } from '@/hooks/useViewerItems';
import { spacing, type Theme } from '@/theme';
import { goBack } from '@/utils/navigation';

export default function MediaViewerScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; list?: 'own' }>();
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + spacing.sm;
  const isFocused = useIsFocused();
  const { query, item, index, selectItem } = useViewerItems(params.id, params.list === 'own');

  if (!item && !query.isFetching) {
    return (
      <CoverPage>
        <ErrorMessage error={query.error ?? { status: 404 }} onRetry={query.refresh} />
      </CoverPage>
    );
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {item ? (
        <MediaPager query={query} index={index} onSwipe={selectItem} />
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.onMedia}
          accessibilityLabel={t('common.loading')}
        />
      )}
      <Row style={[styles.bar, { top }]}>
        <IconButton icon="close" variant="media" label={t('common.close')} onPress={goBack} />
        {item && <ViewerActions key={item.id} item={item} />}
      </Row>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.mediaBackground },
    bar: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      justifyContent: 'space-between',
      pointerEvents: 'box-none',
    },
  });
}
