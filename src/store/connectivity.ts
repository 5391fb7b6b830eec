import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { reachabilityObserved } from '@/api';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, isApiReachable: true },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      const isReconnection = action.payload && !state.hasNetwork;
      if (isReconnection) state.isApiReachable = true;
      state.hasNetwork = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(reachabilityObserved, (state, action) => {
      state.isApiReachable = action.payload;
    }),
  selectors: {
    selectHasNetwork: (state) => state.hasNetwork,
    selectIsOnline: (state) => state.hasNetwork && state.isApiReachable,
  },
});

export const { networkChanged } = connectivitySlice.actions;
export const { selectHasNetwork, selectIsOnline } = connectivitySlice.selectors;
