import type { FilesAdapter } from '@/device/files';

export type FakeFiles = FilesAdapter;

export function createFakeFiles(): FakeFiles {
  return {};
}
