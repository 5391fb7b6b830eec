import { Directory, File, Paths } from 'expo-file-system';

import type { FilesAdapter } from '../files';

function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'uploads');
  directory.create({ idempotent: true });
  return directory;
}

export const files: FilesAdapter = {
  storeFile: async (uri, name) => new File(uri).move(new File(openDirectory(), name)),
  getStoredFileUri: (name) => new File(openDirectory(), name).uri,
  listStoredFiles: async () =>
    openDirectory()
      .list()
      .map((entry) => entry.name),
  async deleteStoredFile(name) {
    const file = new File(openDirectory(), name);
    if (file.exists) file.delete();
  },
  // React Native's FormData streams this descriptor from disk; the DOM types know only Blob.
  createUploadPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,
};
