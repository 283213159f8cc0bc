import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
} from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { signedOut } from '../redux/sessionSlice';
import type { FrameType, ServerFrames } from './frames';
import { createRealtimeClient, type RealtimeClient } from './realtimeClient';

const RealtimeContext = createContext<RealtimeClient | null>(null);

interface RealtimeProviderProps {
  apiUrl: string;
  token: string;
  children: ReactNode;
}

/** Holds the session's one socket. */
export function RealtimeProvider({
  apiUrl,
  token,
  children,
}: RealtimeProviderProps): ReactElement {
  const dispatch = useAppDispatch();
  const { createSocket } = useServices();
  const isOnline = useAppSelector(state => state.api.config.online);
  const isInForeground = useAppSelector(state => state.api.config.focused);

  const client = useMemo(
    () =>
      createRealtimeClient({
        openSocket: () =>
          createSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`, token),
        onUnauthenticated: () => dispatch(signedOut()),
      }),
    [apiUrl, createSocket, dispatch, token],
  );

  useEffect(() => client.disconnect, [client]);

  useEffect(() => {
    if (isOnline) {
      client.ensureConnected();
    } else {
      client.disconnect();
    }
  }, [client, isOnline, isInForeground]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}

export function useRealtime(): RealtimeClient {
  const client = useContext(RealtimeContext);

  if (!client) {
    throw new Error('useRealtime was called outside RealtimeProvider');
  }

  return client;
}

/** Calls the latest `listener` for each frame of `type` while the component is mounted. */
export function useFrame<Type extends FrameType>(
  type: Type,
  listener: (data: ServerFrames[Type]) => void,
): void {
  const client = useRealtime();
  const handleFrame = useEffectEvent(listener);

  useEffect(
    () => client.subscribe(type, data => handleFrame(data)),
    [client, type],
  );
}
