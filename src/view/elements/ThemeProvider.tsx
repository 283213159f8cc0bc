import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ColorSchemeContext } from '../../design-system';
import { useAppSelector } from '../../shared/redux/hooks';

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const preference = useAppSelector(state => state.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ColorSchemeContext>
  );
}
