import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme';

interface Props extends PropsWithChildren {
  onPress: () => void;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

/** A pressable list row whose `children` are stacked lines. */
export function RecordRow({
  onPress,
  leading,
  trailingIcon = 'chevron-forward',
  children,
}: Props): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {leading}
      <View style={styles.lines}>{children}</View>
      <Icon name={trailingIcon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
});
