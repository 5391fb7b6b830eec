import type { FilesAdapter } from '@/device/files';

export interface FakeFiles extends FilesAdapter {
  /** The URI of each stored file, by name. */
  storedUris: Map<string, string>;
  isDiskFull: boolean;
}

/** A fake file's URI is a base64 `data:` URI that holds its content. */
export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    storedUris: new Map(),
    isDiskFull: false,
    async storeFile(uri, name) {
      if (files.isDiskFull) throw new Error(`Cannot store ${name}: isDiskFull is set.`);
      files.storedUris.set(name, uri);
    },
    getStoredFileUri: (name) => files.storedUris.get(name) ?? '',
    listStoredFiles: async () => [...files.storedUris.keys()],
    deleteStoredFile: async (name) => void files.storedUris.delete(name),
    async createUploadPart({ uri, name, mimeType }) {
      const content = atob(uri.slice(uri.indexOf(',') + 1));
      const bytes = Uint8Array.from(content, (character) => character.charCodeAt(0));
      return new File([bytes], name, { type: mimeType });
    },
  };
  return files;
}
