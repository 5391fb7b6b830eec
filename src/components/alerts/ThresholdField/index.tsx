import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/hooks/useTheme';
import { formatThreshold, parseThreshold, stepThreshold, THRESHOLD_PCT } from '@/services/alerts';
import { radii, sizes, spacing, type Theme, typography } from '@/theme';

const PRESETS_PCT = [0.5, 1, 2, 5, 10];

interface Props {
  text: string;
  onChangeText: (text: string) => void;
}

export function ThresholdField({ text, onChangeText }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const thresholdPct = parseThreshold(text);
  const label = t('alerts.threshold.label');
  const error = t('alerts.threshold.invalid', {
    min: formatThreshold(THRESHOLD_PCT.min),
    max: formatThreshold(THRESHOLD_PCT.max),
  });

  function handleStep(direction: 1 | -1): void {
    onChangeText(formatThreshold(stepThreshold(thresholdPct ?? THRESHOLD_PCT.initial, direction)));
  }

  return (
    <>
      <Field label={label} error={thresholdPct === null ? error : undefined}>
        <Row gap={spacing.md}>
          <IconButton
            icon="remove"
            variant="muted"
            label={t('alerts.threshold.decrease')}
            disabled={thresholdPct === THRESHOLD_PCT.min}
            onPress={() => handleStep(-1)}
          />
          <Row style={[styles.box, thresholdPct === null && styles.invalid]}>
            <Input
              aria-label={label}
              value={text}
              onChangeText={onChangeText}
              keyboardType="decimal-pad"
              returnKeyType="done"
              maxLength={5}
              selectTextOnFocus
              style={styles.input}
            />
            <Text variant="heading" color="textSecondary" aria-hidden>
              %
            </Text>
          </Row>
          <IconButton
            icon="add"
            variant="muted"
            label={t('alerts.threshold.increase')}
            disabled={thresholdPct === THRESHOLD_PCT.max}
            onPress={() => handleStep(1)}
          />
        </Row>
      </Field>
      <ChipRow compact>
        {PRESETS_PCT.map((preset) => (
          <Chip
            key={preset}
            compact
            label={`${formatThreshold(preset)}%`}
            isSelected={preset === thresholdPct}
            onPress={() => onChangeText(formatThreshold(preset))}
          />
        ))}
      </ChipRow>
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    // The larger left padding offsets the percent sign, which centres the number.
    box: {
      flex: 1,
      paddingLeft: 40,
      paddingRight: spacing.md,
      borderWidth: 1.5,
      borderColor: colors.border,
      borderRadius: radii.field,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.button,
      paddingVertical: 0,
      fontFamily: typography.title.fontFamily,
      fontSize: typography.title.fontSize,
      textAlign: 'center',
    },
    invalid: { borderColor: colors.error },
  });
}
