import { SPREADSHEET_MIME_TYPES } from '@/device/documents';

import type { FakeDevice } from '../../device';

import { chooseFile } from './fileInput';

/** Picks with the browser's file chooser, and downloads a file in place of the share sheet. */
export function connectBrowserDocuments({ documents }: FakeDevice): void {
  documents.pickSpreadsheet = async () => {
    const file = await chooseFile('.csv,.xlsx');
    if (!file) return null;
    const { name, type: mimeType, size: byteCount } = file;
    return { uri: URL.createObjectURL(file), name, mimeType, byteCount };
  };

  documents.shareSpreadsheet = async ({ name, format, content }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: SPREADSHEET_MIME_TYPES[format] }));
    link.download = name;
    link.click();
  };
}
