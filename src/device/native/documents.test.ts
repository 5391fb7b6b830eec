import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';

const mockContents = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function MockEntry(parent, name) {
    this.uri = `${parent.uri}/${name}`;
    this.create = () => {};
    this.write = (content) => mockContents.set(this.uri, content);
  }
  return { Paths: { cache: { uri: 'file:///cache' } }, Directory: MockEntry, File: MockEntry };
});

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickSpreadsheet()).toBeNull();
});

test('a document without a MIME type gets the one that Android needs for an upload', async () => {
  const asset = { uri: 'file:///cache/a.csv', name: 'a.csv', size: 5 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documents.pickSpreadsheet()).toEqual({
    uri: asset.uri,
    name: 'a.csv',
    mimeType: 'application/octet-stream',
    byteCount: 5,
  });
});

test('the share sheet receives a file with the name, content and type', async () => {
  const content = new Uint8Array([1, 2]);

  await documents.shareSpreadsheet({ name: 'a.csv', format: 'csv', content });

  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(uri).toMatch(/\/a\.csv$/);
  expect(mockContents.get(uri)).toBe(content);
  expect(options.mimeType).toBe('text/csv');
});
