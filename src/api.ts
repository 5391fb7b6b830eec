import { createAction } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import axios, { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';

import type { Language } from '@/locales';

export const REQUEST_TIMEOUT_MS = 15_000;
const REFETCH_AFTER_SECONDS = 30;

export interface ApiError {
  /** The HTTP status, or the reason why there was no response. */
  status: number | 'timeout' | 'network' | 'unknown';
  code?: string;
  /** The server's text for the user, in the interface language. */
  message?: string;
  fields?: Record<string, string>;
}

type ApiRequest = AxiosRequestConfig & { body?: unknown };

/** The parts of the store's state that a request depends on. */
interface RequestState {
  session: { token: string | null };
  preferences: { language: Language };
}

export const tokenRejected = createAction<string>('api/tokenRejected');
export const reachabilityObserved = createAction<boolean>('api/reachabilityObserved');

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list as a repeated key: tags=a&tags=b.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
}

/** Converts anything that a request or `unwrap()` throws. */
export function toApiError(error: unknown): ApiError {
  if (isAxiosError<Partial<ApiError> | undefined>(error)) {
    if (error.response) {
      const { code, message, fields } = error.response.data ?? {};
      return { status: error.response.status, code, message, fields };
    }
    if (error.code === 'ERR_CANCELED') return { status: 'unknown' };
    return { status: error.code === 'ETIMEDOUT' ? 'timeout' : 'network' };
  }
  const isApiError = typeof error === 'object' && error !== null && 'status' in error;
  return isApiError ? (error as ApiError) : { status: 'unknown' };
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, headers, ...config },
  { dispatch, extra, getState, signal },
) => {
  const { httpClient } = extra as { httpClient: AxiosInstance };
  const { session, preferences } = getState() as RequestState;
  const timeoutMs = config.timeout ?? httpClient.defaults.timeout;
  const deadline = timeoutMs ? Date.now() + timeoutMs : Infinity;
  try {
    const response = await httpClient.request({
      signal,
      ...config,
      data: body,
      headers: {
        ...headers,
        'Accept-Language': preferences.language,
        Authorization: session.token ? `Bearer ${session.token}` : undefined,
      },
    });
    dispatch(reachabilityObserved(true));
    return { data: response.data };
  } catch (thrown) {
    const error = toApiError(thrown);
    // React Native on Android reports an expired timeout as a network error.
    if (error.status === 'network' && Date.now() >= deadline) error.status = 'timeout';
    if (error.status === 'network') dispatch(reachabilityObserved(false));
    if (typeof error.status === 'number') dispatch(reachabilityObserved(true));
    if (error.status === 401 && session.token) dispatch(tokenRejected(session.token));
    return { error };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: REFETCH_AFTER_SECONDS,
  endpoints: () => ({}),
});
