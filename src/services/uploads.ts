import type { BaseQueryApi, QueryReturnValue } from '@reduxjs/toolkit/query';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { ApiError } from '@/api';
import type { Device } from '@/device';
import type { LocalFile } from '@/device/files';

import {
  api,
  type CreateOrganizationImportResponse,
  type UploadCoverResponse,
  type UploadMediaResponse,
} from './generated';

export interface UploadArgs {
  file: LocalFile;
  /** Receives the sent share of the body, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface UploadRequest extends UploadArgs, Pick<AxiosRequestConfig, 'url' | 'headers' | 'params'> {
  fields?: Record<string, string>;
}

type BaseQueryResult = { data?: unknown; error?: ApiError };
type BaseQuery = (
  request: AxiosRequestConfig & { body: FormData },
) => BaseQueryResult | PromiseLike<BaseQueryResult>;

/**
 * Posts `file` as multipart form data. The client's timeout counts from the last progress event
 * instead of from the start, because a large file takes longer than any fixed timeout.
 */
export async function sendMultipart<Data>(
  { file, fields = {}, onProgress, ...config }: UploadRequest,
  { extra, signal }: Pick<BaseQueryApi, 'extra' | 'signal'>,
  baseQuery: BaseQuery,
): Promise<QueryReturnValue<Data, ApiError, undefined>> {
  const { device, httpClient } = extra as { device: Device; httpClient: AxiosInstance };
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', await device.files.createUploadPart(file));

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (signal.aborted) abortRequest();
  signal.addEventListener('abort', abortRequest);
  let timer = setTimeout(abortRequest, httpClient.defaults.timeout);
  let hasEnded = false;

  const { data, error } = await baseQuery({
    ...config,
    method: 'POST',
    body,
    timeout: 0,
    signal: controller.signal,
    onUploadProgress({ progress = 0 }) {
      // axios throttles these events, so the last one can arrive after the response.
      if (hasEnded) return;
      clearTimeout(timer);
      timer = setTimeout(abortRequest, httpClient.defaults.timeout);
      onProgress?.(progress);
    },
  });
  hasEnded = true;
  clearTimeout(timer);

  if (!error) return { data: data as Data };
  const hasTimedOut = controller.signal.aborted && !signal.aborted;
  return { error: hasTimedOut ? { status: 'timeout' } : error };
}

/** Replaces the generated multipart mutations, which would send JSON. */
export const uploadsApi = api.injectEndpoints({
  endpoints: (build) => ({
    uploadMediaFile: build.mutation<
      UploadMediaResponse,
      UploadArgs & { caption: string; idempotencyKey: string }
    >({
      queryFn: ({ caption, idempotencyKey, ...upload }, queryApi, _options, baseQuery) => {
        const headers = { 'Idempotency-Key': idempotencyKey };
        const request = { ...upload, url: '/media', fields: { caption }, headers };
        return sendMultipart<UploadMediaResponse>(request, queryApi, baseQuery);
      },
      invalidatesTags: ['media', 'summary'],
    }),
    uploadCoverFile: build.mutation<UploadCoverResponse, UploadArgs>({
      queryFn: (upload, queryApi, _options, baseQuery) =>
        sendMultipart<UploadCoverResponse>(
          { ...upload, url: '/editor/images' },
          queryApi,
          baseQuery,
        ),
    }),
    uploadImportFile: build.mutation<
      CreateOrganizationImportResponse,
      UploadArgs & { dryRun: boolean }
    >({
      queryFn: ({ dryRun, ...upload }, queryApi, _options, baseQuery) => {
        const request = { ...upload, url: '/editor/organization-imports', params: { dryRun } };
        return sendMultipart<CreateOrganizationImportResponse>(request, queryApi, baseQuery);
      },
      invalidatesTags: ['imports'],
    }),
  }),
});

export const { useUploadCoverFileMutation, useUploadImportFileMutation } = uploadsApi;
