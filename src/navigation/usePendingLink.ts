import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { findLinkedRoute } from './links';

export interface PendingLink {
  url: string | undefined;
  clear(): void;
}

/** Holds the link that opened the app until a signed-in navigator can follow it. */
export function usePendingLink(): PendingLink {
  const [url, setUrl] = useState<string>();

  useEffect(() => {
    function receiveLink(link: string | null): void {
      if (link && findLinkedRoute(link)) {
        setUrl(link);
      }
    }

    void Linking.getInitialURL().then(receiveLink);
    const subscription = Linking.addEventListener('url', event =>
      receiveLink(event.url),
    );

    return () => subscription.remove();
  }, []);

  return { url, clear: () => setUrl(undefined) };
}
