import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { PushMessage } from '../services/PushService';
import { useServices } from '../services/ServicesContext';
import { isLinkShowing } from './links';
import type { StackParamList } from './routes';

interface PushBannerState {
  message: PushMessage | undefined;
  hideBanner(): void;
}

/** The latest foreground push message, unless the screen that it opens is showing. */
export function usePushBanner(
  navigation: NavigationContainerRef<StackParamList>,
): PushBannerState {
  const { push } = useServices();
  const [message, setMessage] = useState<PushMessage>();

  useEffect(
    () =>
      push.onMessage(newMessage => {
        if (!isLinkShowing(navigation, newMessage.path)) {
          setMessage(newMessage);
        }
      }),
    [push, navigation],
  );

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

  return { message, hideBanner: () => setMessage(undefined) };
}
