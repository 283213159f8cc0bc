import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import type { Message } from '../../../shared/api/generatedApi';
import { useRealtime } from '../../../shared/realtime/RealtimeProvider';
import { useAppSelector } from '../../../shared/redux/hooks';

/** Reports the last received message as read while the chat is on screen. */
export function useMarkRead(threadId: string, messages: Message[]): void {
  const client = useRealtime();
  const account = useAccount();
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(state => state.api.config.focused);
  const lastReadId = messages
    .filter(message => message.senderId !== account.id)
    .at(-1)?.id;

  useEffect(() => {
    if (!lastReadId || !isFocused || !isInForeground) {
      return undefined;
    }

    function sendReceipt(): void {
      client.sendFrame('thread.read', { threadId, lastReadId });
    }

    sendReceipt();
    return client.subscribe('ready', sendReceipt);
  }, [client, threadId, lastReadId, isFocused, isInForeground]);
}
