import { createSlice } from '@reduxjs/toolkit';

export const feedCacheSlice = createSlice({
  name: 'feedCache',
  initialState: {},
  reducers: {},
});
