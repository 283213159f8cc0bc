import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';
import type { Services } from '../../services/Services';
import { api } from '../api/generatedApi';
import { accountSlice } from './accountSlice';
import { chatCacheSlice } from './chatCacheSlice';
import { checkoutSlice } from './checkoutSlice';
import { draftsSlice } from './draftsSlice';
import { feedCacheSlice } from './feedCacheSlice';
import { listingOptionsSlice } from './listingOptionsSlice';
import { createNotificationPromptMiddleware } from './notificationPrompt';
import { outboxSlice } from './outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { searchSlice } from './searchSlice';
import { createSessionMiddleware } from './sessionListeners';
import { sessionSlice } from './sessionSlice';

export interface Environment {
  services: Services;
  apiUrl: string;
}

/** A released app must be able to read what earlier releases stored in these slices. */
const PERSISTED_SLICES = [
  accountSlice,
  chatCacheSlice,
  checkoutSlice,
  draftsSlice,
  feedCacheSlice,
  listingOptionsSlice,
  outboxSlice,
  preferencesSlice,
  searchSlice,
] as const;

const rootReducer = combineSlices(api, sessionSlice, ...PERSISTED_SLICES);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Environment, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Environment,
  UnknownAction
>;

export function createStore(
  environment: Environment,
): EnhancedStore<RootState> {
  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: environment },
        // These development checks walk the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        api.middleware,
        createSessionMiddleware(environment.services.tokenStorage),
        createNotificationPromptMiddleware(environment.services.permissions),
      ),
    enhancers: getDefaultEnhancers =>
      // Outermost, so that the middleware sees its rehydration action.
      getDefaultEnhancers().prepend(
        rememberEnhancer(
          AsyncStorage,
          PERSISTED_SLICES.map(slice => slice.name),
          { prefix: 'rehang.state.' },
        ),
      ),
  });
}
