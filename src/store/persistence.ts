import type { Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';

import type { KeyValueStorage } from '@/device/storage';

import { isOfflineCache, type OfflineCache } from './offlineCache';

/** Raise this with a migration when the shape of a persisted slice changes. */
const STATE_VERSION = 1;
/** Raise this when a cached response changes shape; the older cache is then discarded. */
const CACHE_VERSION = 1;

interface PersistedSlice<State> {
  name: string;
  reducer: Reducer<State>;
}

/** Stores `slice` under its own key, so a corrupt or oversized slice affects no other. */
export function persistSlice<State>(
  slice: PersistedSlice<State>,
  storage: KeyValueStorage,
  config?: Partial<PersistConfig<State>>,
): Reducer<State> {
  const reducer = persistReducer(
    {
      key: slice.name,
      // Secure storage allows no colon in a key.
      keyPrefix: 'qalada.',
      version: STATE_VERSION,
      storage,
      // With a timeout, a slow read would be replaced by the initial state and then overwritten.
      timeout: 0,
      ...config,
    },
    slice.reducer,
  );
  return reducer as unknown as Reducer<State>;
}

export function persistOfflineCache(
  slice: PersistedSlice<OfflineCache>,
  storage: KeyValueStorage,
): Reducer<OfflineCache> {
  return persistSlice(slice, storage, {
    version: CACHE_VERSION,
    throttle: 250,
    migrate: async (stored) =>
      stored?._persist?.version === CACHE_VERSION && isOfflineCache(stored) ? stored : undefined,
  });
}
