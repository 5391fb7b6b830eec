import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/hooks/useTheme';
import type { OwnMedia } from '@/services/generated';
import { radii, spacing, type Theme } from '@/theme';
import { formatDuration } from '@/utils/cityTime';

export interface MediaThumbnailProps {
  item: Pick<OwnMedia, 'type' | 'durationSec' | 'thumbUrl' | 'thumbId'>;
  style: StyleProp<ViewStyle>;
}

/** A square picture, with the duration over a video's. */
export function MediaThumbnail({ item, style }: MediaThumbnailProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, style]}>
      <Picture url={item.thumbUrl} cacheKey={item.thumbId} style={StyleSheet.absoluteFill} />
      {item.type === 'video' && (
        <Row gap={3} style={styles.duration}>
          <Icon name="play" size={10} color="onMedia" />
          {item.durationSec !== null && (
            <Text variant="badge" color="onMedia" tabular maxFontSizeMultiplier={1.2}>
              {formatDuration(item.durationSec)}
            </Text>
          )}
        </Row>
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    frame: { aspectRatio: 1, overflow: 'hidden' },
    duration: {
      position: 'absolute',
      right: spacing.xs,
      bottom: spacing.xs,
      minHeight: 20,
      paddingHorizontal: 6,
      borderRadius: radii.badge,
      backgroundColor: colors.mediaScrim,
    },
  });
}
