import NetInfo from '@react-native-community/netinfo';
import type { Dispatch } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { api } from '../api/generatedApi';

/** Tells the API cache about connectivity and the foreground, until the result is called. */
export function watchDevice(dispatch: Dispatch, apiUrl: string): () => void {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
  let wasOnline = true;

  // By default, NetInfo polls a third party on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityTest: async response => response.ok,
  });

  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;

    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      dispatch(isOnline ? onOnline() : onOffline());
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    dispatch(appState === 'active' ? onFocus() : onFocusLost());
  });

  return () => {
    stopWatchingNetwork();
    appStateSubscription.remove();
  };
}
