import { PortalProvider } from '@gorhom/portal';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useColors } from '../design-system';
import { openLink } from './links';
import { OpenPathContext } from './OpenPathContext';
import { RootNavigator } from './RootNavigator';
import type { StackParamList } from './routes';
import { SignedInOverlay } from './SignedInOverlay';
import type { PendingLink } from './usePendingLink';

interface AppNavigationProps {
  isSignedIn: boolean;
  pendingLink: PendingLink;
}

export function AppNavigation({
  isSignedIn,
  pendingLink,
}: AppNavigationProps): ReactElement {
  const colors = useColors();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  const openPath = useCallback(
    (path: string) => openLink(navigationRef, path),
    [navigationRef],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colors.canvas },
      }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <OpenPathContext value={openPath}>
        <PortalProvider>
          <RootNavigator isSignedIn={isSignedIn} />
        </PortalProvider>
        {isSignedIn && isReady && (
          <SignedInOverlay
            navigation={navigationRef}
            pendingLink={pendingLink}
          />
        )}
      </OpenPathContext>
    </NavigationContainer>
  );
}
