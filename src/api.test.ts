import { configureStore } from '@reduxjs/toolkit';
import { AxiosError } from 'axios';

import { baseApi, createHttpClient, REQUEST_TIMEOUT_MS } from './api';

const api = baseApi.injectEndpoints({
  endpoints: (build) => ({ sendProbe: build.mutation({ query: (config) => config }) }),
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [REQUEST_TIMEOUT_MS - 1, {}, 'network'],
  [REQUEST_TIMEOUT_MS, {}, 'timeout'],
  [REQUEST_TIMEOUT_MS, { timeout: 0 }, 'network'],
])('a network error after %i ms with %j has the status %s', async (elapsedMs, config, expected) => {
  const httpClient = createHttpClient('https://api.example.com');
  httpClient.defaults.adapter = async () => {
    jest.advanceTimersByTime(elapsedMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  };
  const store = configureStore({
    reducer: { api: api.reducer, session: () => ({}), preferences: () => ({}) },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { httpClient } } }).concat(api.middleware),
  });

  const { error } = await store.dispatch(api.endpoints.sendProbe.initiate(config));

  expect(error).toEqual({ status: expected });
});
