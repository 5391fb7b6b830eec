import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { InlineDatePicker, InlinePickerProps } from '@/device/datePicker';

export type FakeDatePicker = InlineDatePicker;

/** Where each mode's part lies in an ISO 8601 string. */
const ISO_RANGES = { date: [0, 10], time: [11, 16] } as const;

/** A text input labelled "date picker" (2027-01-31) or "time picker" (19:30). */
function TextPicker({ mode, clock, onChange, accentColor }: InlinePickerProps): ReactNode {
  const [start, end] = ISO_RANGES[mode];
  const iso = clock.toISOString();
  return (
    <TextInput
      aria-label={`${mode} picker`}
      defaultValue={iso.slice(start, end)}
      onChangeText={(text) => {
        const pickedClock = new Date(iso.slice(0, start) + text + iso.slice(end));
        if (text.length === end - start && !Number.isNaN(pickedClock.getTime())) {
          onChange(pickedClock);
        }
      }}
      style={{ padding: 16, fontSize: 20, textAlign: 'center', color: accentColor }}
    />
  );
}

export function createFakeDatePicker(): FakeDatePicker {
  return { presentation: 'inline', Picker: TextPicker };
}
