import NetInfo from '@react-native-community/netinfo';
import type { Dispatch } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { api } from '../api/generatedApi';

/** Tells the API cache about connectivity and the foreground, until the result is called. */
export function watchDevice(dispatch: Dispatch): () => void {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;
  let wasOnline = true;

  // Only `isConnected` is read. The reachability check would poll a third party on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;

    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      dispatch(isOnline ? onOnline() : onOffline());
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      // iOS reports no network change that happens while the app is in the background.
      void NetInfo.refresh();
      dispatch(onFocus());
    } else {
      dispatch(onFocusLost());
    }
  });

  return () => {
    stopWatchingNetwork();
    appStateSubscription.remove();
  };
}
