import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { isOvernight, parseTimeInput, parseTimeRange, type TimeRange } from '@/utils/hoursEntry';

const BOUNDS = ['open', 'close'] as const;

interface Props {
  value: TimeRange;
  hideLabels: boolean;
  showsError: boolean;
  onChange: (range: TimeRange) => void;
  onRemove: (() => void) | undefined;
}

/** Two times typed on the number pad: `930` becomes `09:30`. */
export function TimeRangeField({
  value,
  hideLabels,
  showsError,
  onChange,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const range = parseTimeRange(value);
  const isValid = typeof range !== 'string';
  return (
    <Field
      label={t('editorDirectory.hours.title')}
      hideLabel
      hint={isValid && isOvernight(range) ? t('editorDirectory.hours.overnight') : undefined}
      error={!isValid && showsError ? t(`editorDirectory.hours.errors.${range}`) : undefined}
    >
      <Row style={styles.row}>
        {BOUNDS.map((bound) => (
          <View key={bound} style={styles.time}>
            <TextField
              label={t(`editorDirectory.hours.${bound}`)}
              hideLabel={hideLabels}
              value={value[bound]}
              placeholder="00:00"
              keyboardType="number-pad"
              maxLength={5}
              selectTextOnFocus
              onChangeText={(text) => onChange({ ...value, [bound]: text })}
              onBlur={() =>
                onChange({ ...value, [bound]: parseTimeInput(value[bound]) ?? value[bound] })
              }
            />
          </View>
        ))}
        {onRemove && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('editorDirectory.hours.removeInterval')}
            onPress={onRemove}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' }, time: { flex: 1 } });
