import { act } from '@testing-library/react-native';
import type { AxiosInstance } from 'axios';

/**
 * Delays the app's responses from `route`, such as "POST /reviews". Returns a function that waits
 * for the first of them and then delivers it.
 */
export function holdResponse(httpClient: AxiosInstance, route: string) {
  let reportArrival: () => void;
  let release: () => void;
  const arrived = new Promise<void>((resolve) => (reportArrival = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));

  httpClient.interceptors.response.use(async (response) => {
    const { method, url } = response.config;
    if (`${method.toUpperCase()} ${url}` === route) {
      reportArrival();
      await released;
    }
    return response;
  });

  return async () => {
    await arrived;
    await act(async () => release());
  };
}
