import type { LocalFile } from './files';

export const SPREADSHEET_MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
} as const;

export interface PickedDocument extends LocalFile {
  /** Some document providers do not report a size. */
  byteCount: number | undefined;
}

export interface OutgoingSpreadsheet {
  name: string;
  format: keyof typeof SPREADSHEET_MIME_TYPES;
  content: Uint8Array<ArrayBuffer>;
}

export interface DocumentsAdapter {
  /** Opens the system's file picker for a CSV or XLSX file. Resolves to null when cancelled. */
  pickSpreadsheet: () => Promise<PickedDocument | null>;
  /** Opens the share sheet, from which the user saves or sends the file. */
  shareSpreadsheet: (spreadsheet: OutgoingSpreadsheet) => Promise<void>;
}
