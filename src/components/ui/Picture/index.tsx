import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { Icon } from '../Icon';

interface Props extends Pick<ImageProps, 'alt' | 'contentFit'> {
  url: string | null | undefined;
  /** A smaller version, usually already cached, shown until `url` loads. */
  previewUrl?: string | null;
  /** Identifies the image in the cache when `url` carries a signature that changes. */
  cacheKey?: string | null;
  style: StyleProp<ViewStyle>;
}

/** A cached remote image. A neutral tile shows while it loads and if it is missing. */
export function Picture({ url, previewUrl, cacheKey, style, ...imageProps }: Props): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" size={26} color="textSecondary" />
      {url ? (
        <Image
          {...imageProps}
          accessible={Boolean(imageProps.alt)}
          source={{ uri: url, cacheKey: cacheKey ?? undefined }}
          placeholder={previewUrl}
          placeholderContentFit={imageProps.contentFit ?? 'cover'}
          recyclingKey={cacheKey ?? url}
          cachePolicy="memory-disk"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surfaceMuted,
    },
  });
}
