import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/device';
import type { PickedMedia } from '@/device/mediaPicker';
import type { MediaPickerState } from '@/hooks/useMediaPicker';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { radii, spacing, type Theme } from '@/theme';
import { MAX_PHOTO_MEGABYTES, MAX_VIDEO_MEGABYTES, MAX_VIDEO_SECONDS } from '@/utils/mediaLimits';

const PREVIEW_HEIGHT = 232;

const SOURCES = [
  { source: 'library', icon: 'images-outline' },
  { source: 'photoCamera', icon: 'camera-outline' },
  { source: 'videoCamera', icon: 'videocam-outline' },
] as const satisfies { source: string; icon: IconName }[];

function MediaPreview({ media }: { media: PickedMedia }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { Player } = useDevice().video;
  const props = { accessibilityLabel: t('media.upload.preview'), style: styles.preview };
  return media.type === 'video' ? (
    <Player key={media.uri} uri={media.uri} {...props} />
  ) : (
    <Image source={media.uri} contentFit="contain" {...props} />
  );
}

/** The chosen file's preview, the buttons that choose it, and why a choice failed. */
export function MediaChooser({ picker }: { picker: MediaPickerState }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { links } = useDevice();
  const { media, error, isPicking, pickMedia } = picker;
  const settingsAction = { label: t('common.openSettings'), onPress: links.openSettings };

  return (
    <View style={styles.chooser}>
      {media && !isPicking ? (
        <MediaPreview media={media} />
      ) : (
        <Touchable disabled={isPicking} onPress={() => pickMedia('library')} style={styles.prompt}>
          {isPicking ? (
            <ActivityIndicator
              size="large"
              color={colors.primary}
              accessibilityLabel={t('common.loading')}
            />
          ) : (
            <IconTile icon="cloud-upload-outline" size={56} />
          )}
          <Text variant="subheading" align="center">
            {t('media.upload.prompt')}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('media.upload.limits', {
              photoMegabytes: MAX_PHOTO_MEGABYTES,
              videoMegabytes: MAX_VIDEO_MEGABYTES,
              videoSeconds: MAX_VIDEO_SECONDS,
            })}
          </Text>
        </Touchable>
      )}
      <View style={styles.sources}>
        {SOURCES.map(({ source, icon }) => (
          <Touchable
            key={source}
            disabled={isPicking}
            onPress={() => pickMedia(source)}
            style={styles.source}
          >
            <Icon name={icon} color="primary" />
            <Text variant="badge" color="primary" align="center">
              {t(`media.upload.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {error && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          text={t(`media.upload.errors.${error.name}`, { max: error.max })}
          action={error.name === 'cameraDenied' ? settingsAction : undefined}
        />
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    chooser: { gap: spacing.sm },
    preview: {
      height: PREVIEW_HEIGHT,
      borderRadius: radii.card,
      overflow: 'hidden',
      backgroundColor: colors.mediaBackground,
    },
    prompt: {
      minHeight: PREVIEW_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    sources: { flexDirection: 'row', gap: spacing.sm },
    source: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: spacing.xs,
      paddingVertical: 10,
      borderRadius: radii.button,
      backgroundColor: colors.primaryContainer,
    },
  });
}
