import type { ComponentType } from 'react';

export type DatePickerMode = 'date' | 'time';

/** A clock is a `Date` whose UTC fields hold the wall time, so the phone's zone has no effect. */
export interface DatePickerOptions {
  mode: DatePickerMode;
  clock: Date;
  /** Receives `clock` with its date or its time replaced. Not called on a dismissal. */
  onChange: (clock: Date) => void;
}

export interface InlinePickerProps extends DatePickerOptions {
  language: string;
  isDark: boolean;
  accentColor: string;
}

export interface InlineDatePicker {
  presentation: 'inline';
  Picker: ComponentType<InlinePickerProps>;
}

export interface DialogDatePicker {
  presentation: 'dialog';
  open: (options: DatePickerOptions) => void;
}

/** iOS shows its picker inside the form; Android opens a dialog. */
export type DatePickerAdapter = InlineDatePicker | DialogDatePicker;
