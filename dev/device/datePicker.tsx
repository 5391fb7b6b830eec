import type { DatePickerAdapter } from '@/device/datePicker';

export type FakeDatePicker = DatePickerAdapter;

export function createFakeDatePicker(): FakeDatePicker {
  return {};
}
