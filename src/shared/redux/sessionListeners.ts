import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import type { TokenStorage } from '../../services/TokenStorage';
import { api } from '../api/generatedApi';
import {
  sessionRestored,
  signedIn,
  signedOut,
  tokenLoaded,
} from './sessionSlice';
import type { AppDispatch, RootState } from './store';

/** Keeps the keystore and the caches in step with the session. */
export function createSessionMiddleware(
  tokenStorage: TokenStorage,
): Middleware {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch
  >();

  startListening({
    type: REMEMBER_REHYDRATED,
    async effect(_, { dispatch, getState }) {
      // An unreadable keystore, as after a restore from backup, means signing in again.
      const token = await tokenStorage.getToken().catch(() => null);
      dispatch(token ? tokenLoaded(token) : signedOut());

      if (token && !getState().account) {
        await dispatch(
          api.endpoints.getAccount.initiate(undefined, { subscribe: false }),
        );
      }

      dispatch(sessionRestored());
    },
  });

  startListening({
    actionCreator: signedIn,
    effect: action => tokenStorage.setToken(action.payload.token),
  });

  startListening({
    actionCreator: signedOut,
    async effect(_, { dispatch, getOriginalState }) {
      if (getOriginalState().session.token) {
        dispatch(api.util.resetApiState());
        await Promise.all([
          tokenStorage.clearToken(),
          Image.clearMemoryCache(),
          Image.clearDiskCache(),
        ]);
      }
    },
  });

  return middleware as Middleware;
}
