import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import { radii, spacing, type Theme } from '@/theme';

export function Card({ padded, style, ...props }: ViewProps & { padded?: boolean }): ReactNode {
  const styles = useStyles(createStyles);
  return <View {...props} style={[styles.card, padded && styles.padded, style]} />;
}

/** A card with a divider between its children. */
export function CardGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Card>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </Card>
  );
}

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list; together the rows look like one `CardGroup`. */
export function CardRow({ isFirst, isLast, children }: PropsWithChildren<RowPosition>): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      {children}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    card: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
    padded: { padding: spacing.lg },
    row: { backgroundColor: colors.surface, overflow: 'hidden' },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
    first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  });
}
