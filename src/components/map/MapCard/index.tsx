import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import { floatingShadow, radii, type Theme } from '@/theme';

/** A card that floats over a map. Its border separates it from the dark map, where no shadow shows. */
export function MapCard({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles(createStyles);
  return <View {...props} style={[styles.card, style]} />;
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: floatingShadow,
    },
  });
}
