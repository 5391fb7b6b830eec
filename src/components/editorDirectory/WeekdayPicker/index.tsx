import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/device';
import { useWeekdayName } from '@/hooks/editorDirectory/useWeekdayName';
import { useStyles } from '@/hooks/useTheme';
import { radii, sizes, spacing, type Theme } from '@/theme';
import { WEEK_DAYS } from '@/utils/hoursEntry';

interface Props {
  value: number[];
  onChange: (days: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { haptics } = useDevice();
  const getWeekdayName = useWeekdayName();
  return (
    <Field label={t('editorDirectory.hours.days')}>
      <Row gap={spacing.xs}>
        {WEEK_DAYS.map((day) => {
          const isChecked = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={getWeekdayName(day)}
              hitSlop={spacing.xs / 2}
              onPress={() => {
                haptics.playSelection();
                onChange(isChecked ? value.filter((other) => other !== day) : [...value, day]);
              }}
              style={[styles.day, isChecked && styles.checked]}
            >
              <Text
                weight={isChecked ? 'bold' : 'regular'}
                color={isChecked ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.2}
              >
                {t(`organization.hours.weekdays.${day}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    day: {
      flex: 1,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.cell,
      backgroundColor: colors.surfaceMuted,
    },
    checked: { backgroundColor: colors.primary },
  });
}
