import type { KeyValueStorage } from '@/device/storage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
