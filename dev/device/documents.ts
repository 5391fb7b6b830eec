import type { DocumentsAdapter, OutgoingSpreadsheet, PickedDocument } from '@/device/documents';

export interface FakeDocuments extends DocumentsAdapter {
  /** What the user picks; null cancels the picker. Its URI is a base64 `data:` URI. */
  nextDocument: PickedDocument | null;
  sharedSpreadsheets: OutgoingSpreadsheet[];
}

export function createFakeDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    nextDocument: null,
    sharedSpreadsheets: [],
    pickSpreadsheet: async () => documents.nextDocument,
    shareSpreadsheet: async (spreadsheet) => void documents.sharedSpreadsheets.push(spreadsheet),
  };
  return documents;
}
