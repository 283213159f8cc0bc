import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls each `change` listener that has been added in this test. */
export function setAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;

  return act(async () => {
    for (const [type, listener] of calls) {
      if (type === 'change') {
        listener(appState);
      }
    }
  });
}
