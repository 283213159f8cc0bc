import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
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

  // The keyboard, the pickers and the share sheet follow the native appearance.
  useEffect(() => {
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ColorSchemeContext>
  );
}
