import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { type ColorName, sizes, spacing } from '@/theme';

interface Props extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-expanded'> {
  icon: IconName;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
  trailingIcon?: IconName;
  onPress?: () => void;
}

export function DetailRow({
  icon,
  text,
  color,
  numberOfLines,
  trailingIcon,
  ...touchableProps
}: Props): ReactNode {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container {...touchableProps} style={styles.row}>
      <Icon name={icon} size={20} color="textSecondary" />
      <Text color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
