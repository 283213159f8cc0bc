import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { StackParamList } from './routes';
import { SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParamList>();

const MODAL_OPTIONS: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export function RootNavigator({
  isSignedIn,
}: {
  isSignedIn: boolean;
}): ReactElement {
  const motionOptions: StackNavigationOptions = useReducedMotion()
    ? { animation: 'none' }
    : {};
  const screens = SCREENS.filter(
    ({ audience }) =>
      audience === 'everyone' || (audience === 'signedOut') !== isSignedIn,
  );

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
    >
      {isSignedIn && <Stack.Screen name="Tabs" component={TabNavigator} />}
      {screens.map(({ name, component, isModal }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ ...(isModal && MODAL_OPTIONS), ...motionOptions }}
        />
      ))}
    </Stack.Navigator>
  );
}
