import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { type Account, api } from '../api/generatedApi';
import { signedIn, signedOut } from './sessionSlice';

const isAccountResponse = isAnyOf(
  api.endpoints.getAccount.matchFulfilled,
  api.endpoints.updateProfile.matchFulfilled,
  api.endpoints.changeEmail.matchFulfilled,
  api.endpoints.verifyEmail.matchFulfilled,
);

/** The last known account, persisted so that the app can start offline. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedIn, (_, action) => action.payload.user)
      .addCase(signedOut, () => null)
      .addMatcher(isAccountResponse, (_, action) => action.payload),
});
