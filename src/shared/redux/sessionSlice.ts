import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AuthResult } from '../api/generatedApi';

/** Never persisted here: the token's only stored copy is in the keystore. */
export interface SessionState {
  isRestored: boolean;
  token: string | null;
}

const initialState: SessionState = { isRestored: false, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenLoaded(state, action: PayloadAction<string | null>) {
      state.token = action.payload;
    },
    sessionRestored(state) {
      state.isRestored = true;
    },
    signedIn(state, action: PayloadAction<AuthResult>) {
      state.token = action.payload.token;
    },
    /** Every slice that holds a user's data resets itself on this action. */
    signedOut(state) {
      state.token = null;
    },
  },
});

export const { tokenLoaded, sessionRestored, signedIn, signedOut } =
  sessionSlice.actions;
