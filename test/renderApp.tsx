import { act, cleanupAsync, render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { createHttpClient } from '@/api';
import { EnvironmentProvider } from '@/providers/EnvironmentProvider';
import { api, type Session } from '@/services/generated';
import { createAppStore } from '@/store';
import { sessionStarted } from '@/store/session';
import { createFakeDevice, type FakeDevice } from '@dev/device';

import { MEMORY_API_URL } from './memoryServer';

interface RenderOptions {
  url?: string;
  device?: FakeDevice;
  session?: Session;
  apiUrl?: string;
  timeoutMs?: number;
}

let closeRunningApp: (() => Promise<void>) | undefined;

// The whole app runs on real timers and real responses, so updates outside `act` are expected.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(() => closeRunningApp?.());

/** Restores the store from `device` and builds the app's element, without rendering it. */
export async function createApp(options: RenderOptions = {}) {
  const { url = '/', device = createFakeDevice(), session, apiUrl = MEMORY_API_URL } = options;
  const httpClient = createHttpClient(apiUrl);
  httpClient.defaults.timeout = options.timeoutMs ?? httpClient.defaults.timeout;
  httpClient.interceptors.request.use((config) => {
    if (!device.network.hasNetwork) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return config;
  });

  const { store, persistor } = createAppStore({ device, httpClient });
  await new Promise((resolve) =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve(null)),
  );
  if (session) store.dispatch(sessionStarted(session));

  // On Android the router resumes its last screen, ignoring `url`, if it gets the same context.
  const routes = getMockContext('./src/app');
  const element = (
    <EnvironmentProvider device={device} store={store} persistor={persistor}>
      <ExpoRoot context={routes} location={url} />
    </EnvironmentProvider>
  );

  async function closeStore() {
    await persistor.flush();
    persistor.pause();
    store.dispatch(api.util.resetApiState());
  }

  return { element, device, store, httpClient, closeStore };
}

/** Starts the whole app at `url` on a fake device, as a cold start does. */
export async function renderApp(options: RenderOptions = {}) {
  const { element, device, store, httpClient, closeStore } = await createApp(options);
  render(element);
  await act(async () => {});

  closeRunningApp = async () => {
    closeRunningApp = undefined;
    await cleanupAsync();
    await closeStore();
  };

  return {
    device,
    store,
    httpClient,
    close: closeRunningApp,
    /** Turns airplane mode on or off. */
    setHasNetwork: (hasNetwork: boolean) =>
      act(async () => device.network.setHasNetwork(hasNetwork)),
    /** Closes the app and starts it again on the same device. */
    async restart(changes: RenderOptions & { hasNetwork?: boolean } = {}) {
      await closeRunningApp?.();
      device.network.hasNetwork = changes.hasNetwork ?? device.network.hasNetwork;
      return renderApp({ ...options, device, session: undefined, ...changes });
    },
  };
}
