import { combineReducers, configureStore } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { type Persistor, persistStore } from 'redux-persist';

import type { Device } from '@/device';
import { api } from '@/services/generated';

import { citySlice } from './city';
import { connectivitySlice } from './connectivity';
import { draftsSlice } from './drafts';
import { offlineCacheSlice } from './offlineCache';
import { persistOfflineCache, persistSlice } from './persistence';
import { preferencesSlice } from './preferences';
import { rateDraftsSlice } from './rateDrafts';
import { rateSelectionSlice } from './rateSelection';
import { reviewDraftsSlice } from './reviewDrafts';
import { revocationQueueSlice } from './revocationQueue';
import { searchHistorySlice } from './searchHistory';
import { sessionSlice } from './session';
import { uploadQueueSlice } from './uploadQueue';
import { userPositionSlice } from './userPosition';

/** Thunks receive this as their extra argument. */
export interface StoreEnvironment {
  device: Device;
  httpClient: AxiosInstance;
}

function createStore(environment: StoreEnvironment) {
  const { storage, secureStorage } = environment.device;
  return configureStore({
    reducer: combineReducers({
      [api.reducerPath]: api.reducer,
      city: persistSlice(citySlice, storage),
      connectivity: connectivitySlice.reducer,
      drafts: persistSlice(draftsSlice, storage),
      offlineCache: persistOfflineCache(offlineCacheSlice, storage),
      preferences: persistSlice(preferencesSlice, storage),
      rateDrafts: persistSlice(rateDraftsSlice, storage),
      rateSelection: persistSlice(rateSelectionSlice, storage),
      reviewDrafts: persistSlice(reviewDraftsSlice, storage, { throttle: 250 }),
      revocationQueue: persistSlice(revocationQueueSlice, secureStorage),
      searchHistory: persistSlice(searchHistorySlice, storage),
      session: persistSlice(sessionSlice, secureStorage),
      uploadQueue: persistSlice(uploadQueueSlice, storage, { whitelist: ['items'] }),
      userPosition: userPositionSlice.reducer,
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: environment },
        // These development checks walk the whole cache on each action, which makes typing lag.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => AppState,
  environment: StoreEnvironment,
) => Result;

export function createAppStore(environment: StoreEnvironment): {
  store: AppStore;
  persistor: Persistor;
} {
  const store = createStore(environment);
  return { store, persistor: persistStore(store) };
}
