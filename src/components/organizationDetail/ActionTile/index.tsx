import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { radii, sizes, spacing } from '@/theme';

/** From this screen width, an equal share of the row holds the longest label. */
const EQUAL_TILES_MIN_WIDTH = 390;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

export function ActionTile({ icon, label, onPress, isPrimary }: Props): ReactNode {
  const backgroundColor = useTheme().colors[isPrimary ? 'primary' : 'primaryContainer'];
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale >= EQUAL_TILES_MIN_WIDTH ? 0 : 'auto';
  const color = isPrimary ? 'onPrimary' : 'primary';
  return (
    <Touchable onPress={() => onPress()} style={[styles.tile, { backgroundColor, flexBasis }]}>
      <Icon name={icon} color={color} />
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: 1,
    borderRadius: radii.button,
  },
});
