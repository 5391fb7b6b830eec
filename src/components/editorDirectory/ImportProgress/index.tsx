import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useStyles } from '@/hooks/useTheme';
import { radii, spacing, type Theme } from '@/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ImportProgress({ label, fraction }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text weight="semibold" tabular>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    progress: { gap: spacing.sm },
    track: { borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
    fill: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.primary },
  });
}
