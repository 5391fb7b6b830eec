import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { radii, sizes, spacing, type Theme } from '@/theme';
import { goBack } from '@/utils/navigation';

import { useBottomPadding, useRefreshControl } from '../ScrollPage';

interface Props extends PropsWithChildren {
  /** Fills the top of the screen, under the status bar. */
  cover?: ReactNode;
  coverHeight?: number;
  /** Appears in the top bar once the cover has scrolled away. */
  title?: string;
  onShare?: () => void;
  onRefresh?: () => Promise<unknown>;
  background?: 'surface' | 'background';
}

/** A detail screen: content slides over a cover, under floating back and share buttons. */
export function CoverPage({
  cover,
  coverHeight = 250,
  title,
  onShare,
  onRefresh,
  background = 'surface',
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const backgroundColor = useTheme().colors[background];
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomPadding();
  const [isScrolled, setIsScrolled] = useState(false);

  const barHeight = insets.top + sizes.touchTarget + 2 * spacing.sm;
  const topHeight = cover ? insets.top + coverHeight : barHeight;
  const scrollThreshold = cover ? topHeight - barHeight - radii.sheet : spacing.xxl;
  const isBarOpaque = isScrolled || !cover;
  const buttonVariant = isBarOpaque ? 'plain' : 'floating';

  return (
    <View style={[styles.page, { backgroundColor }]}>
      <Row
        style={[
          styles.bar,
          { height: barHeight, paddingTop: insets.top },
          isBarOpaque && { backgroundColor },
          isScrolled && styles.scrolledBar,
        ]}
      >
        <IconButton
          icon="arrow-back"
          variant={buttonVariant}
          label={t('common.back')}
          onPress={goBack}
        />
        <Text variant="subheading" numberOfLines={1} style={styles.title}>
          {isScrolled ? title : ''}
        </Text>
        {onShare && (
          <IconButton
            icon="share-outline"
            variant={buttonVariant}
            label={t('common.share')}
            onPress={onShare}
          />
        )}
      </Row>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > scrollThreshold)}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={{ height: topHeight }}>{cover}</View>
        <View
          style={[
            styles.content,
            !!cover && styles.contentOverCover,
            { backgroundColor, paddingBottom },
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    page: { flex: 1 },
    bar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      paddingHorizontal: spacing.md,
      pointerEvents: 'box-none',
    },
    scrolledBar: { borderBottomWidth: 1, borderBottomColor: colors.border },
    title: { flex: 1, pointerEvents: 'none' },
    scrollContent: { flexGrow: 1 },
    content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
    contentOverCover: {
      marginTop: -radii.sheet,
      paddingTop: spacing.xl,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
  });
}
