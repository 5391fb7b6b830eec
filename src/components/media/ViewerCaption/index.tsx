import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCityTime } from '@/hooks/useCityTime';
import { useStyles } from '@/hooks/useTheme';
import type { OwnMedia, PublicMedia } from '@/services/generated';
import { spacing, type Theme } from '@/theme';

import { MediaStatusBadge } from '../MediaStatusBadge';

/** A longer text scrolls, so that many lines or a large font do not cover the picture. */
const MAX_TEXT_HEIGHT = 160;

export function ViewerCaption({ item }: { item: PublicMedia | OwnMedia }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatAge } = useCityTime();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const rejectReason = 'rejectReason' in item && item.rejectReason;
  return (
    <View style={[styles.caption, { paddingBottom }]}>
      <Row wrap>
        <Text variant="subheading" color="onMedia" style={styles.author}>
          {item.authorName || t('common.unnamedUser')}
        </Text>
        <Text variant="caption" color="onMedia" style={styles.secondary}>
          {formatAge(item.createdAt)}
        </Text>
        {item.status !== 'approved' && <MediaStatusBadge status={item.status} />}
      </Row>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.texts}
        contentContainerStyle={styles.textsContent}
      >
        {item.caption ? <Text color="onMedia">{item.caption}</Text> : null}
        {rejectReason ? (
          <Text variant="caption" color="onMedia" style={styles.secondary}>
            {t('media.rejectReason', { reason: rejectReason })}
          </Text>
        ) : null}
      </ScrollView>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    caption: {
      gap: spacing.xs,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.md,
      backgroundColor: colors.mediaScrim,
      pointerEvents: 'box-none',
    },
    texts: { flexGrow: 0, maxHeight: MAX_TEXT_HEIGHT },
    textsContent: { gap: spacing.xs },
    author: { flexShrink: 1 },
    secondary: { opacity: 0.8 },
  });
}
