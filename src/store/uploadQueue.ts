import { createSlice } from '@reduxjs/toolkit';

export const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState: {},
  reducers: {},
});
