import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { type DocumentsAdapter, SPREADSHEET_MIME_TYPES } from '../documents';

const GENERIC_MIME_TYPE = 'application/octet-stream';

// Android's document providers and messengers label a CSV file with any of the last five.
const PICKED_MIME_TYPES = [
  ...Object.values(SPREADSHEET_MIME_TYPES),
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  GENERIC_MIME_TYPE,
];

const UNIFORM_TYPE_IDENTIFIERS = {
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
  csv: 'public.comma-separated-values-text',
};

export const documents: DocumentsAdapter = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: PICKED_MIME_TYPES });
    if (!assets?.[0]) return null;
    const { uri, name, mimeType = GENERIC_MIME_TYPE, size } = assets[0];
    return { uri, name, mimeType, byteCount: size };
  },

  async shareSpreadsheet({ name, format, content }) {
    // The receiving app may read a file after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.create();
    file.write(content);
    await shareAsync(file.uri, {
      mimeType: SPREADSHEET_MIME_TYPES[format],
      UTI: UNIFORM_TYPE_IDENTIFIERS[format],
    });
  },
};
