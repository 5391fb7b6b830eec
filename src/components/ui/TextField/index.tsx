import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import { radii, sizes, spacing, type Theme } from '@/theme';

import { Field, type FieldProps } from '../Field';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Shows "43 / 1000". Longer text stays in the field, so a paste loses nothing. */
  countLimit?: number;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  countLimit,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const length = inputProps.value?.length ?? 0;

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <Input
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {countLimit !== undefined && (
          <Text
            variant="caption"
            color={length > countLimit ? 'error' : 'textSecondary'}
            align="right"
            tabular
            style={styles.counter}
          >
            {length} / {countLimit}
          </Text>
        )}
      </View>
    </Field>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    box: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1.5,
      borderRadius: radii.field,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    input: { minHeight: sizes.field - 3, paddingHorizontal: 14 },
    multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
    counter: { paddingHorizontal: 14, paddingBottom: spacing.sm },
  });
}
