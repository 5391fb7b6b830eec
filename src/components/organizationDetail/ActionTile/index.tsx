import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

export function ActionTile({ icon, label, onPress, isPrimary }: Props): ReactNode {
  const backgroundColor = useTheme().colors[isPrimary ? 'primary' : 'primaryContainer'];
  const color = isPrimary ? 'onPrimary' : 'primary';
  return (
    <Touchable onPress={() => onPress()} style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A tile is at least as wide as its label, so large text wraps the row instead of a word.
  tile: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.button,
  },
});
