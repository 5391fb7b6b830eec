import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/hooks/useTheme';
import { radii, sizes, spacing, type Theme, typography } from '@/theme';
import { formatDecimal, parseDecimalInput } from '@/utils/decimal';
import { MAX_AMOUNT_LENGTH } from '@/utils/money';

interface Props extends PropsWithChildren {
  label: string;
  /** The sign or code of the currency. */
  unit: string;
  text: string;
  onChangeText: (text: string) => void;
}

/** An amount input that groups its digits on blur. `children` follow it inside the frame. */
export function AmountField({ label, unit, text, onChangeText, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const hasChildren = children !== undefined;
  const amount = parseDecimalInput(text);
  const isInvalid = amount === null && text.trim() !== '';

  function handleBlur(): void {
    setIsFocused(false);
    if (amount === null) return;
    const groupedText = formatDecimal(amount, amount.includes('.') ? 2 : 0, MAX_AMOUNT_LENGTH);
    if (groupedText !== text) onChangeText(groupedText);
  }

  return (
    <Field label={label} hideLabel error={isInvalid ? t('rates.amount.invalid') : undefined}>
      <Row
        wrap={hasChildren}
        style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}
      >
        <Text weight="semibold" color="textSecondary" aria-hidden>
          {unit}
        </Text>
        <Input
          aria-label={label}
          placeholder={t('rates.amount.placeholder')}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          keyboardType="decimal-pad"
          returnKeyType="done"
          // Grouped and converted amounts may be longer than typed ones and must not be truncated.
          maxLength={Math.max(MAX_AMOUNT_LENGTH, text.length)}
          style={[styles.input, hasChildren && styles.inputBeforeChildren]}
        />
        {children}
      </Row>
    </Field>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    box: {
      rowGap: 0,
      paddingHorizontal: spacing.md,
      borderWidth: 1.5,
      borderColor: colors.border,
      borderRadius: radii.field,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    // Below this width, `children` wrap under the input.
    inputBeforeChildren: { flexBasis: 120 },
    input: {
      flexGrow: 1,
      flexBasis: 0,
      minWidth: 0,
      minHeight: sizes.field - 3,
      paddingHorizontal: 0,
      fontFamily: typography.subheading.fontFamily,
    },
  });
}
