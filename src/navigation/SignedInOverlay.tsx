import type { NavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useContext, useEffect, useState } from 'react';
import { useChatSync } from '../hooks/useChatSync';
import { useDiscoverySync } from '../hooks/useDiscoverySync';
import { useListingOptions } from '../hooks/useListingOptions';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { useOrderSync } from '../hooks/useOrderSync';
import type { PushMessage } from '../services/PushService';
import { useServices } from '../services/ServicesContext';
import { pushSource } from '../shared/realtime/pushSource';
import { PushBanner } from '../view/elements/PushBanner';
import { isLinkShowing } from './links';
import { OpenPathContext } from './OpenPathContext';
import type { StackParamList } from './routes';
import type { PendingLink } from './usePendingLink';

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
  const [message, setMessage] = useState<PushMessage>();

  useListingOptions();
  useNotificationSync();
  useOrderSync();
  useChatSync();
  useDiscoverySync();

  useEffect(() => push.register(pushSource), [push]);
  useEffect(
    () =>
      push.onMessage(newMessage => {
        if (!isLinkShowing(navigation, newMessage.path)) {
          setMessage(newMessage);
        }
      }),
    [push, navigation],
  );
  useEffect(() => push.onOpen(({ path }) => openPath(path)), [push, openPath]);

  // A payment's notification arrives just before its order opens, and would cover the header.
  useEffect(
    () =>
      navigation.addListener('state', () => {
        if (message && isLinkShowing(navigation, message.path)) {
          setMessage(undefined);
        }
      }),
    [navigation, message],
  );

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
      onHide={() => setMessage(undefined)}
    />
  );
}
