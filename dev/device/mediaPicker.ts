import type { MediaPickerAdapter } from '@/device/mediaPicker';

export type FakeMediaPicker = MediaPickerAdapter;

export function createFakeMediaPicker(): FakeMediaPicker {
  return {};
}
