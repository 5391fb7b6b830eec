import type { AppThunk } from '.';

/** Returns the absolute address of `path` on the API server. */
export function getServerUrl(path: string): AppThunk<string> {
  return (_dispatch, _getState, { httpClient }) => httpClient.getUri({ url: path });
}
