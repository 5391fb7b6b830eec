import { createHttpClient } from '@/api';
import { createFakeFiles } from '@dev/device/files';
import { SAMPLE_PHOTO } from '@dev/device/mediaPicker';

import { sendMultipart } from './uploads';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts an upload whose request ends only when it is aborted. */
async function startUpload() {
  const extra = { device: { files: createFakeFiles() }, httpClient: createHttpClient('') };
  const caller = new AbortController();
  let request;
  const result = sendMultipart(
    { file: SAMPLE_PHOTO },
    { extra, signal: caller.signal },
    (config) => {
      request = config;
      return new Promise((resolve) =>
        config.signal.addEventListener('abort', () => resolve({ error: { status: 'unknown' } })),
      );
    },
  );
  await jest.advanceTimersByTimeAsync(0);
  return { request, result, caller };
}

test('15 s without progress is a timeout', async () => {
  const { result } = await startUpload();

  jest.advanceTimersByTime(15_000);

  expect(await result).toEqual({ error: { status: 'timeout' } });
});

test('progress restarts the timeout', async () => {
  const { request } = await startUpload();

  jest.advanceTimersByTime(14_000);
  request.onUploadProgress({ progress: 0.5 });
  jest.advanceTimersByTime(14_000);

  expect(request.signal.aborted).toBe(false);
});

test('an abort by the caller is not a timeout', async () => {
  const { result, caller } = await startUpload();

  caller.abort();

  expect(await result).toEqual({ error: { status: 'unknown' } });
});

test('progress after the end of the request starts no timer', async () => {
  const { request, result, caller } = await startUpload();
  caller.abort();
  await result;

  request.onUploadProgress({ progress: 1 });

  expect(jest.getTimerCount()).toBe(0);
});
