import type { DocumentsAdapter } from '@/device/documents';

export type FakeDocuments = DocumentsAdapter;

export function createFakeDocuments(): FakeDocuments {
  return {};
}
