import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme';

import { CardGroup } from '../Card';
import { Row } from '../Row';

/** Pulses its children and announces that the screen is loading. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.65, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface BlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.badge,
}: BlockProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

export function SkeletonLines(): ReactNode {
  return (
    <View style={styles.lines}>
      <SkeletonBlock height={16} />
      <SkeletonBlock width="70%" />
      <SkeletonBlock width="40%" />
    </View>
  );
}

/** The shape of a card of rows that each have a leading tile. */
export function SkeletonRows({
  count = 6,
  tileSize = 44,
}: {
  count?: number;
  tileSize?: number;
}): ReactNode {
  return (
    <CardGroup>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap={spacing.md} style={styles.row}>
          {tileSize > 0 && (
            <SkeletonBlock width={tileSize} height={tileSize} radius={radii.field} />
          )}
          <SkeletonLines />
        </Row>
      ))}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  lines: { flexGrow: 1, gap: spacing.sm },
  row: { padding: 14, alignItems: 'flex-start' },
});
