import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useDevice } from '@/device';
import type { DatePickerMode } from '@/device/datePicker';
import { useCityTime } from '@/hooks/useCityTime';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { selectUtcOffsetMinutes } from '@/store/city';
import { useAppSelector } from '@/store/hooks';

import { SelectBox } from '../SelectBox';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  /** Holds an ISO 8601 instant or null. */
  name: FieldPathByValue<Values, string | null>;
  label: string;
  hint?: string;
  /** An empty field's picker starts at the first full hour after this instant. Defaults to now. */
  suggestAfter?: string | null;
  isClearable?: boolean;
}

/** A date and a time, shown and picked in city time whatever the phone's zone. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  suggestAfter,
  isClearable,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { datePicker } = useDevice();
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const { now, toCityClock, formatDate, formatTime } = useCityTime();
  const utcOffsetMinutes = useAppSelector(selectUtcOffsetMinutes);
  const { field, fieldState } = useController({ control, name });
  const [inlineMode, setInlineMode] = useState<DatePickerMode>();

  const instant: string | null = field.value;
  const suggestedClock = toCityClock(suggestAfter ?? now)
    .add(1, 'hour')
    .startOf('hour');
  const clock = (instant ? toCityClock(instant) : suggestedClock).toDate();

  function setClock(pickedClock: Date): void {
    const pickedInstant = dayjs(pickedClock).subtract(utcOffsetMinutes, 'minute');
    field.onChange(pickedInstant.startOf('minute').toISOString());
  }

  function openPicker(mode: DatePickerMode): void {
    if (datePicker.presentation === 'dialog') {
      datePicker.open({ mode, clock, onChange: setClock });
      return;
    }
    // An inline picker reports only changes, so the value that it first shows must be stored.
    if (!instant) setClock(clock);
    setInlineMode(mode === inlineMode ? undefined : mode);
  }

  function renderBox(mode: DatePickerMode, format: (instant: string) => string): ReactNode {
    return (
      <SelectBox
        label={`${label}, ${t(`editor.dateTime.${mode}`).toLowerCase()}`}
        text={instant ? format(instant) : undefined}
        placeholder={t(`editor.dateTime.${mode}`)}
        icon={mode === 'date' ? 'calendar-outline' : undefined}
        trailingIcon={null}
        isActive={instant !== null && inlineMode === mode}
        isInvalid={fieldState.invalid}
        onPress={() => openPicker(mode)}
        style={styles[mode]}
      />
    );
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row>
        {renderBox('date', formatDate)}
        {renderBox('time', formatTime)}
        {isClearable && instant && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={`${t('common.clear')}: ${label}`}
            onPress={() => {
              setInlineMode(undefined);
              field.onChange(null);
            }}
          />
        )}
      </Row>
      {datePicker.presentation === 'inline' && instant && inlineMode && (
        <Card style={styles.picker}>
          <datePicker.Picker
            key={inlineMode}
            mode={inlineMode}
            clock={clock}
            onChange={setClock}
            language={language}
            isDark={isDark}
            accentColor={colors.primary}
          />
        </Card>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1 },
  time: { minWidth: 80 },
  picker: { alignItems: 'center' },
});
