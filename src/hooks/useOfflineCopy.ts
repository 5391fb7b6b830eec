import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { type ApiError, toApiError } from '@/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { responseCached, responseRemoved } from '@/store/offlineCache';
import { getCacheKey } from '@/store/responseCache';

export interface QueryOptions {
  /** Whether the response is kept for offline reading. Defaults to true. */
  persist?: boolean;
  /** Identifies the offline copy in place of the arguments, such as without the user's position. */
  offlineArgs?: object;
  /** Shows the previous arguments' data while the new ones load, as in search as you type. */
  keepPreviousData?: boolean;
  pollingInterval?: number;
  /** Pass true to refetch on every mount, as a form must. */
  refetchOnMountOrArgChange?: boolean;
}

/** The fields that RTK Query's plain and infinite hooks have in common. */
export interface QueryResult<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isUninitialized: boolean;
}

export interface QuerySnapshot<Data> {
  /** The newest data known: from the server, else from the offline cache. */
  data: Data | undefined;
  /** Why the last request failed. Older `data` may still be present. */
  error: ApiError | undefined;
  fetchedAt: number | undefined;
  isFetching: boolean;
}

interface OfflineCopyOptions<Data> extends QueryOptions {
  endpointName: string;
  args: unknown;
  /** Reduces the data to the part worth storing. Must be a stable function. */
  trim?: (data: Data) => Data;
}

/** Stores each response of `result`, and stands in for it while there is none. */
export function useOfflineCopy<Data>(
  result: QueryResult<Data>,
  {
    endpointName,
    args,
    offlineArgs,
    trim,
    persist = true,
    keepPreviousData,
  }: OfflineCopyOptions<Data>,
): QuerySnapshot<Data> {
  const dispatch = useAppDispatch();
  const key =
    persist && args !== skipToken ? getCacheKey(endpointName, offlineArgs ?? args) : undefined;
  const { currentData, fulfilledTimeStamp, isFetching } = result;
  const cached = useAppSelector((state) =>
    key && currentData === undefined ? state.offlineCache.entries[key] : undefined,
  );
  const error = result.error && !isFetching ? toApiError(result.error) : undefined;
  const isGone = error?.status === 404 || error?.status === 403;

  useEffect(() => {
    if (!key) return;
    if (isGone) {
      dispatch(responseRemoved(key));
    } else if (currentData !== undefined && fulfilledTimeStamp) {
      const data = trim ? trim(currentData) : currentData;
      dispatch(responseCached({ key, endpointName, data, fetchedAt: fulfilledTimeStamp }));
    }
  }, [dispatch, key, endpointName, currentData, fulfilledTimeStamp, isGone, trim]);

  const previousData = keepPreviousData && isFetching ? result.data : undefined;
  return {
    data: isGone ? undefined : (currentData ?? (cached?.data as Data | undefined) ?? previousData),
    error,
    fetchedAt: cached?.fetchedAt ?? fulfilledTimeStamp,
    isFetching,
  };
}
