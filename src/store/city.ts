import { createSlice } from '@reduxjs/toolkit';

import { api, type City } from '@/services/generated';

/** Used until the server's configuration first arrives. */
const DEFAULT_CITY: City = {
  nameRu: 'Астана',
  nameKk: 'Астана',
  center: { lat: 51.1282, lng: 71.4304 },
  bounds: { south: 50.85, north: 51.4, west: 71.1, east: 71.85 },
  utcOffsetMinutes: 300,
};

export const citySlice = createSlice({
  name: 'city',
  initialState: DEFAULT_CITY,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(api.endpoints.getConfig.matchFulfilled, (state, action) => {
      Object.assign(state, action.payload.city);
    }),
  selectors: {
    selectCity: (state) => state,
    selectUtcOffsetMinutes: (state) => state.utcOffsetMinutes,
  },
});

export const { selectCity, selectUtcOffsetMinutes } = citySlice.selectors;
