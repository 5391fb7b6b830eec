import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { CODE_LENGTH } from '@/hooks/auth/useCodeForm';
import { useStyles } from '@/hooks/useTheme';
import { radii, type Theme } from '@/theme';

interface Props {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** Six boxes under one transparent input, so that paste and autofill work. */
export function CodeInput({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Field label={t('auth.code.label')} hideLabel error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === value.length && styles.active,
                !!error && styles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.2}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('auth.code.label')}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </View>
    </Field>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    box: {
      flex: 1,
      height: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.field,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    active: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    // iOS ignores touches on a fully transparent view.
    input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, color: 'transparent' },
  });
}
