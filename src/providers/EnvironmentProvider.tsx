import type { PropsWithChildren, ReactNode } from 'react';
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
  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>{children}</PersistGate>
      </Provider>
    </DeviceContext>
  );
}
