import type { SkipToken } from '@reduxjs/toolkit/query';

import type { TypedEndpoint } from '@/store/responseCache';

import {
  type QueryOptions,
  type QueryResult,
  type QuerySnapshot,
  useOfflineCopy,
} from './useOfflineCopy';

export interface QueryState<Data> extends QuerySnapshot<Data> {
  refresh: () => Promise<void>;
}

interface QueryEndpoint<Args, Data> extends TypedEndpoint<Args, Data> {
  useQuery: (args: NoInfer<Args> | SkipToken, options: QueryOptions) => object;
}

/** Runs a query and returns its data at once if the offline cache has it. */
export function useCachedQuery<Args, Data>(
  endpoint: QueryEndpoint<Args, Data>,
  args: NoInfer<Args> | SkipToken,
  options: QueryOptions = {},
): QueryState<Data> {
  const result = endpoint.useQuery(args, options) as QueryResult<Data> & {
    refetch: () => Promise<unknown>;
  };
  const snapshot = useOfflineCopy(result, { ...options, endpointName: endpoint.name, args });

  async function refresh(): Promise<void> {
    if (!result.isUninitialized) await result.refetch();
  }

  return { ...snapshot, refresh };
}
