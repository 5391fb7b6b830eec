import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DatePickerAdapter, DatePickerOptions, InlinePickerProps } from '../datePicker';

function getCommonProps({ mode, clock, onChange }: DatePickerOptions) {
  return {
    mode,
    value: clock,
    timeZoneName: 'GMT',
    onChange(event: DateTimePickerEvent, pickedClock?: Date): void {
      if (event.type === 'set' && pickedClock) onChange(pickedClock);
    },
  };
}

function InlinePicker({ language, isDark, accentColor, ...options }: InlinePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...getCommonProps(options)}
      display={options.mode === 'date' ? 'inline' : 'spinner'}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
    />
  );
}

function openDialog(options: DatePickerOptions): void {
  DateTimePickerAndroid.open({ ...getCommonProps(options), is24Hour: true });
}

export const datePicker: DatePickerAdapter =
  Platform.OS === 'android'
    ? { presentation: 'dialog', open: openDialog }
    : { presentation: 'inline', Picker: InlinePicker };
