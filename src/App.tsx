import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { SessionGate } from './navigation/SessionGate';
import { ServicesContext } from './services/ServicesContext';
import { createStore, type Environment } from './shared/redux/store';
import { watchDevice } from './shared/redux/watchDevice';
import { ThemeProvider } from './view/elements/ThemeProvider';

export function App({ services, apiUrl }: Environment): ReactElement {
  const [store] = useState(() => createStore({ services, apiUrl }));

  useEffect(() => watchDevice(store.dispatch), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <ServicesContext value={services}>
              <ThemeProvider>
                <RootSiblingParent>
                  <SessionGate apiUrl={apiUrl} />
                </RootSiblingParent>
              </ThemeProvider>
            </ServicesContext>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
