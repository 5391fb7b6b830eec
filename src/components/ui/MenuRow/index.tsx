import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  /** A string is shown as secondary text; anything else, such as a badge, as it is. */
  value?: ReactNode;
  trailingIcon?: IconName | null;
  isDestructive?: boolean;
}

export function MenuRow({
  label,
  onPress,
  icon,
  description,
  value,
  trailingIcon = 'chevron-forward',
  isDestructive,
}: Props): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'error' : 'text'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {typeof value === 'string' ? (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
