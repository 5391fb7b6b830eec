import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import { radii, type Theme } from '@/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: {
      height: 6,
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceMuted,
    },
    fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
  });
}
