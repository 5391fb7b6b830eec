import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { createHttpClient } from '@/api';
import type { Device } from '@/device';
import { EnvironmentProvider } from '@/providers/EnvironmentProvider';
import { type AppStore, createAppStore } from '@/store';
import { fontSources } from '@/theme/fonts';

interface AppOptions {
  device: Device;
  apiUrl: string;
}

/** Starts the app on `device`. Each entry point passes in its own adapters. */
export function registerApp({ device, apiUrl }: AppOptions): AppStore {
  const { store, persistor } = createAppStore({ device, httpClient: createHttpClient(apiUrl) });

  function App(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(fontSources);
    return (
      <EnvironmentProvider device={device} store={store} persistor={persistor}>
        {(areFontsLoaded || fontError) && <ExpoRoot context={require.context('./app')} />}
      </EnvironmentProvider>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
  return store;
}
