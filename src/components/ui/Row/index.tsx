import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface Props extends ViewProps {
  gap?: number;
  wrap?: boolean;
}

/** Lays its children out side by side, centred vertically. */
export function Row({ gap = spacing.sm, wrap, style, ...props }: Props): ReactNode {
  return <View {...props} style={[styles.row, { columnGap: gap }, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: spacing.xs },
});
