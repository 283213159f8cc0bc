import { createSlice } from '@reduxjs/toolkit';
import { type Account, api } from '../api/generatedApi';
import { signedIn, signedOut } from './sessionSlice';

/** The last known account, persisted so that the app can start offline. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedIn, (_, action) => action.payload.user)
      .addCase(signedOut, () => null)
      .addMatcher(
        api.endpoints.getAccount.matchFulfilled,
        (_, action) => action.payload,
      ),
});
