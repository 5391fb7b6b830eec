import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/device';
import { useStyles } from '@/hooks/useTheme';
import type { OwnMedia, PublicMedia } from '@/services/generated';
import { radii, sizes, spacing, type Theme } from '@/theme';
import type { Size } from '@/utils/zoom';

import { ViewerCaption } from '../ViewerCaption';
import { ZoomableView } from '../ZoomableView';

interface Props {
  item: PublicMedia | OwnMedia;
  frame: Size;
  /** Only the active page plays its video. */
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** Fetches the item again, which renews an expired signed URL. */
  onRefresh: () => Promise<void>;
}

function createSource(uri: string | null, cacheKey: string | null) {
  return uri ? { uri, cacheKey: cacheKey ?? undefined } : null;
}

export function ViewerPage({ item, frame, isActive, onRefresh, ...zoomProps }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { Player } = useDevice().video;
  const topBarHeight = useSafeAreaInsets().top + sizes.touchTarget + 2 * spacing.sm;
  const [hasFailed, setHasFailed] = useState(false);
  const thumbnail = createSource(item.thumbUrl, item.thumbId);
  const isPhoto = item.type === 'photo';
  const isConverting = 'isConverting' in item && item.isConverting;
  const mediaProps = {
    accessibilityLabel: item.caption || t(`media.types.${item.type}`),
    onError: () => setHasFailed(true),
    style: styles.media,
  };

  async function retryLoading(): Promise<void> {
    await onRefresh();
    setHasFailed(false);
  }

  return (
    <View style={[styles.page, frame]}>
      {isPhoto ? (
        <View style={StyleSheet.absoluteFill}>
          <ZoomableView
            {...zoomProps}
            frame={frame}
            picture={{ width: item.width ?? frame.width, height: item.height ?? frame.height }}
          >
            <Image
              {...mediaProps}
              source={hasFailed ? thumbnail : createSource(item.fileUrl, item.fileId)}
              placeholder={thumbnail}
              contentFit="contain"
              placeholderContentFit="contain"
              // A bitmap reduced to the view's size would blur when zoomed.
              allowDownscaling={false}
            />
          </ZoomableView>
        </View>
      ) : (
        // A video stays between the bars, which would cover its controls.
        <View style={[styles.media, { marginTop: topBarHeight }]}>
          {isActive && item.fileUrl && !hasFailed ? (
            <Player {...mediaProps} uri={item.fileUrl} autoPlay />
          ) : (
            <Image source={thumbnail} contentFit="contain" style={styles.media} />
          )}
        </View>
      )}
      {(hasFailed || !item.fileUrl) && (
        <View style={styles.message}>
          <Text color="onMedia" align="center">
            {t(isConverting ? 'media.converting' : 'media.viewer.loadFailed')}
          </Text>
          <Button compact label={t('common.refresh')} variant="secondary" onPress={retryLoading} />
        </View>
      )}
      {!zoomProps.isZoomed && <ViewerCaption item={item} />}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    page: { justifyContent: 'flex-end', overflow: 'hidden' },
    media: { flex: 1 },
    message: {
      position: 'absolute',
      top: '42%',
      alignSelf: 'center',
      maxWidth: '80%',
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.mediaScrim,
    },
  });
}
