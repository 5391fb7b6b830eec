import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import { floatingShadow, radii, type Theme } from '@/theme';

/** A card that floats over a map. Its border separates it from the dark map, where no shadow shows. */
export function MapCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  return <View style={styles.card}>{children}</View>;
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
