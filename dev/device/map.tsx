import type { MapAdapter } from '@/device/map';

export type FakeMap = MapAdapter;

export function createFakeMap(): FakeMap {
  return {};
}
