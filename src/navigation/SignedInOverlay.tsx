import { type ReactElement, useContext, useEffect, useState } from 'react';
import { useChatSync } from '../hooks/useChatSync';
import { useListingOptions } from '../hooks/useListingOptions';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { useOrderSync } from '../hooks/useOrderSync';
import type { PushMessage } from '../services/PushService';
import { useServices } from '../services/ServicesContext';
import { pushSource } from '../shared/realtime/pushSource';
import { PushBanner } from '../view/elements/PushBanner';
import { OpenPathContext } from './OpenPathContext';
import type { PendingLink } from './usePendingLink';

/** Runs what outlives any one screen: live updates, push messages and incoming links. */
export function SignedInOverlay({
  pendingLink,
}: {
  pendingLink: PendingLink;
}): ReactElement | null {
  const { push } = useServices();
  const openPath = useContext(OpenPathContext);
  const [message, setMessage] = useState<PushMessage>();

  useListingOptions();
  useNotificationSync();
  useOrderSync();
  useChatSync();

  useEffect(() => push.register(pushSource), [push]);
  useEffect(() => push.onMessage(setMessage), [push]);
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
      onHide={() => setMessage(undefined)}
    />
  );
}
