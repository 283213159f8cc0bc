import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useState } from 'react';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import type { BroadcastTarget } from '../../../../services/Broadcaster';
import {
  type LiveShow,
  useGetShowIngestQuery,
} from '../../../../shared/api/generatedApi';

const INGEST_RETRY_MS = 2000;

type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting';

interface Broadcast {
  status: 'off' | ConnectionStatus;
  target: BroadcastTarget | undefined;
  start(): void;
  stop(): void;
  handleConnectionChange(isConnected: boolean): void;
}

/** Nothing is sent until `start`, so opening a live show never broadcasts by surprise. */
export function useBroadcast(show: LiveShow): Broadcast {
  const isOnline = useIsOnline();
  const [isStarted, setIsStarted] = useState(false);
  const [connection, setConnection] = useState<ConnectionStatus>('connecting');
  const { currentData: target } = useGetShowIngestQuery(
    isStarted ? { id: show.id } : skipToken,
    { pollingInterval: connection === 'connecting' ? INGEST_RETRY_MS : 0 },
  );
  const status = isOnline ? connection : 'reconnecting';

  return {
    status: isStarted ? status : 'off',
    target: isStarted ? target : undefined,
    start() {
      setConnection('connecting');
      setIsStarted(true);
    },
    stop: () => setIsStarted(false),
    handleConnectionChange: useCallback(
      isConnected => setConnection(isConnected ? 'connected' : 'reconnecting'),
      [],
    ),
  };
}
