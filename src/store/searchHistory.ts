import { createSlice } from '@reduxjs/toolkit';

export const searchHistorySlice = createSlice({
  name: 'searchHistory',
  initialState: {},
  reducers: {},
});
