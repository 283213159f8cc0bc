import { createSlice } from '@reduxjs/toolkit';
import { api, type ListingOptions } from '../api/generatedApi';

/** The last known vocabulary and limits, persisted so that Sell works offline. */
export const listingOptionsSlice = createSlice({
  name: 'listingOptions',
  initialState: null as ListingOptions | null,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      api.endpoints.getListingOptions.matchFulfilled,
      (_, action) => action.payload,
    ),
});
