import type { DatePickerAdapter } from '../datePicker';

export const datePicker: DatePickerAdapter = {};
