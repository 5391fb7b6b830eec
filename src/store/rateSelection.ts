import { createSlice } from '@reduxjs/toolkit';

export const rateSelectionSlice = createSlice({
  name: 'rateSelection',
  initialState: {},
  reducers: {},
});
