import type { Device } from '@/device';

import {
  api,
  type ExportFormat,
  type ListEditorOrganizationsArgs,
  type ListEditorOrganizationsResponse,
  type ListEditorTagsArgs,
  type ListEditorTagsResponse,
} from './generated';
import { type Cursor, definePagedList, type ListArgs } from './pagedList';

/** The server writes the whole export before it sends the first byte. */
const DOWNLOAD_TIMEOUT_MS = 180_000;

const DOWNLOAD_URLS = {
  template: '/editor/organization-template',
  export: '/editor/organization-exports',
};

export type DownloadKind = keyof typeof DOWNLOAD_URLS;

export const editorDirectoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    listEditorOrganizationPages: build.infiniteQuery<
      ListEditorOrganizationsResponse,
      ListArgs<ListEditorOrganizationsArgs>,
      Cursor
    >(definePagedList('/editor/organizations', ['organizations'])),
    listEditorTagPages: build.infiniteQuery<
      ListEditorTagsResponse,
      ListArgs<ListEditorTagsArgs>,
      Cursor
    >(definePagedList('/editor/tags', ['tags'])),

    /** Downloads a file and hands it to the share sheet, so its bytes never enter the store. */
    shareSpreadsheet: build.mutation<
      null,
      { kind: DownloadKind; format: ExportFormat; name: string }
    >({
      async queryFn({ kind, format, name }, { extra }, _options, baseQuery) {
        const { data, error } = await baseQuery({
          url: DOWNLOAD_URLS[kind],
          params: { format },
          responseType: 'arraybuffer',
          timeout: DOWNLOAD_TIMEOUT_MS,
        });
        if (error) return { error };
        const { documents } = (extra as { device: Device }).device;
        const content = new Uint8Array(data as ArrayBuffer);
        await documents.shareSpreadsheet({ name, format, content });
        return { data: null };
      },
    }),
  }),
});

export const { useShareSpreadsheetMutation } = editorDirectoryApi;
