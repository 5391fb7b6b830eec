import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import type { Persistor } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { type Device, DeviceContext } from '@/device';
import type { AppStore } from '@/store';

interface Props extends PropsWithChildren {
  device: Device;
  store: AppStore;
  persistor: Persistor;
}

/** Provides what an entry point hands in, and renders once the stored state is restored. */
export function EnvironmentProvider({ device, store, persistor, children }: Props): ReactNode {
  // Pending writes wait on a timer, and timers stop in the background, where the app may be killed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void persistor.flush();
    });
    return () => subscription.remove();
  }, [persistor]);

  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>{children}</PersistGate>
      </Provider>
    </DeviceContext>
  );
}
