import type { LocationAdapter } from '@/device/location';

export type FakeLocation = LocationAdapter;

export function createFakeLocation(): FakeLocation {
  return {};
}
