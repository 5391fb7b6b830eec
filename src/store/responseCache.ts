import { isPlainObject } from '@reduxjs/toolkit';

import { responseCached } from './offlineCache';
import { selectUser } from './session';

import type { AppThunk } from '.';

/** The part of an RTK Query endpoint that names it and carries its types. */
export interface TypedEndpoint<Args, Data> {
  name: string;
  Types: { QueryArg: Args; ResultType: Data };
}

export function getCacheKey(endpointName: string, args: unknown): string {
  return `${endpointName}(${JSON.stringify(args ?? {}, sortObjectKeys)})`;
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (!isPlainObject(value)) return value;
  // This runs on each render, and Hermes builds a native collator for each `localeCompare`.
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Fetches a response into the offline cache, unless it was stored within `maxAgeMs`. */
export function prefetchResponse<Args, Data>(
  endpoint: TypedEndpoint<Args, Data> & {
    initiate: (
      args: NoInfer<Args>,
      options: { subscribe: false; forceRefetch: true },
    ) => AppThunk<Promise<{ data?: unknown; isSuccess: boolean }>>;
  },
  args: NoInfer<Args>,
  maxAgeMs: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const key = getCacheKey(endpoint.name, args);
    const cached = getState().offlineCache.entries[key];
    if (cached && Date.now() - cached.fetchedAt < maxAgeMs) return;

    const userId = selectUser(getState())?.id;
    const result = await dispatch(
      endpoint.initiate(args, { subscribe: false, forceRefetch: true }),
    );
    if (!result.isSuccess || selectUser(getState())?.id !== userId) return;
    const entry = { key, endpointName: endpoint.name, data: result.data, fetchedAt: Date.now() };
    dispatch(responseCached(entry));
  };
}
