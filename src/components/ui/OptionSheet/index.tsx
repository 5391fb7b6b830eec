import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/device';
import { sizes, spacing } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Sheet, type SheetProps } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface Props<Value> extends SheetProps {
  options: SheetOption<Value>[];
  /** The current choice. Without it the options are actions. */
  value?: Value;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>): ReactNode {
  const { haptics } = useDevice();
  const isChoice = value !== undefined;
  return (
    <Sheet {...sheetProps}>
      <View>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? option.value === value : undefined}
            onPress={() => {
              haptics.playSelection();
              sheetProps.onClose();
              onSelect(option.value);
            }}
            style={styles.option}
          >
            {option.icon && (
              <Icon name={option.icon} color={option.isDestructive ? 'error' : 'primary'} />
            )}
            <Text
              variant="subheading"
              weight="regular"
              color={option.isDestructive ? 'error' : 'text'}
              style={styles.label}
            >
              {option.label}
            </Text>
            {option.value === value && <Icon name="checkmark" color="primary" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
