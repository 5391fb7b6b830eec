import { File, Paths } from 'expo-file-system';

import { files } from './files';

jest.mock('expo-file-system', () => {
  const uris = new Set();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return uris.has(this.uri);
    }
    create() {
      uris.add(this.uri);
    }
    delete() {
      if (!uris.delete(this.uri)) throw new Error(`${this.uri} does not exist.`);
    }
    move(destination) {
      this.delete();
      destination.create();
    }
  }
  return { File: Entry, Directory: Entry, Paths: {} };
});

beforeEach(() => void (Paths.document = 'file:///old'));

test('a stored file is in the documents directory', async () => {
  new File('file:///cache/pick.jpg').create();

  await files.storeFile('file:///cache/pick.jpg', 'key.jpg');

  expect(new File('file:///old/uploads/key.jpg').exists).toBe(true);
});

test('the URI of a stored file follows a moved container', () => {
  Paths.document = 'file:///new';

  expect(files.getStoredFileUri('key.jpg')).toBe('file:///new/uploads/key.jpg');
});

test('deleting a missing file succeeds', async () => {
  await expect(files.deleteStoredFile('missing.jpg')).resolves.toBeUndefined();
});
