import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/device';
import { type ColorName, sizes, spacing } from '@/theme';

interface Props {
  label: string;
  description?: string;
  color?: ColorName;
  leading?: ReactNode;
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
  onPress: () => void;
}

/** A row of a sheet that, unlike an `OptionSheet`, stays open when the row is pressed. */
export function SheetRow({
  label,
  description,
  color,
  leading,
  role = 'button',
  isChecked,
  onPress,
}: Props): ReactNode {
  const { haptics } = useDevice();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={styles.row}
    >
      {leading}
      <View style={styles.labels}>
        <Text variant="subheading" weight="regular" color={color}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {isChecked && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, paddingVertical: spacing.xs },
});
