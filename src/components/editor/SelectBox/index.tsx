import type { ReactNode } from 'react';
import { Keyboard, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/hooks/useTheme';
import { radii, sizes, spacing, type Theme } from '@/theme';

interface Props {
  /** For screen readers, which hear it before `text`. */
  label: string;
  text: string | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName | null;
  isActive?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button in the shape of a text field, for a value that is chosen rather than typed. */
export function SelectBox({
  label,
  text,
  placeholder,
  onPress,
  icon,
  trailingIcon = 'chevron-down',
  isActive,
  isInvalid,
  style,
}: Props): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[styles.box, isActive && styles.active, isInvalid && styles.invalid, style]}
    >
      {icon && <Icon name={icon} size={20} color="primary" />}
      <Text
        variant="subheading"
        weight="regular"
        color={text ? 'text' : 'textSecondary'}
        style={styles.text}
      >
        {text ?? placeholder}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color="textSecondary" />}
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    box: {
      minHeight: sizes.field,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1.5,
      borderRadius: radii.field,
    },
    active: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    text: { flexGrow: 1, flexShrink: 1 },
  });
}
