import type { HapticsAdapter } from '@/device/haptics';

export type FakeHaptics = HapticsAdapter;

export function createFakeHaptics(): FakeHaptics {
  return { playSelection() {}, playSuccess() {} };
}
