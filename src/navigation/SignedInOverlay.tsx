import type { NavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useContext, useEffect } from 'react';
import { useChatSync } from '../hooks/useChatSync';
import { useDiscoverySync } from '../hooks/useDiscoverySync';
import { useListingOptions } from '../hooks/useListingOptions';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { useOrderSync } from '../hooks/useOrderSync';
import { useServices } from '../services/ServicesContext';
import { pushSource } from '../shared/realtime/pushSource';
import { PushBanner } from '../view/elements/PushBanner';
import { OpenPathContext } from './OpenPathContext';
import type { StackParamList } from './routes';
import type { PendingLink } from './usePendingLink';
import { usePushBanner } from './usePushBanner';

interface SignedInOverlayProps {
  navigation: NavigationContainerRef<StackParamList>;
  pendingLink: PendingLink;
}

/** Runs what outlives any one screen: live updates, push messages and incoming links. */
export function SignedInOverlay({
  navigation,
  pendingLink,
}: SignedInOverlayProps): ReactElement | null {
  const { push } = useServices();
  const openPath = useContext(OpenPathContext);
  const { message, hideBanner } = usePushBanner(navigation);

  useListingOptions();
  useNotificationSync();
  useOrderSync();
  useChatSync();
  useDiscoverySync();

  useEffect(() => push.register(pushSource), [push]);
  useEffect(() => push.onOpen(({ path }) => openPath(path)), [push, openPath]);

  useEffect(() => {
    if (pendingLink.url) {
      openPath(pendingLink.url);
      pendingLink.clear();
    }
  }, [pendingLink, openPath]);

  if (!message) {
    return null;
  }

  return (
    <PushBanner
      key={message.id}
      message={message}
      onPress={() => openPath(message.path)}
      onHide={hideBanner}
    />
  );
}
