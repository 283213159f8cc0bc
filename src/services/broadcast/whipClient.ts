import type { BroadcastTarget } from '../Broadcaster';

const CONNECT_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 1000;

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

/** The part of RTCPeerConnection that react-native-webrtc and browsers share. */
export interface PeerConnection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  close(): void;
}

/**
 * The WHIP handshake (RFC 9725). The offer waits for no ICE candidate: the
 * server has a public address, and learns ours from the connectivity checks.
 */
async function negotiateSession(
  connection: PeerConnection,
  { url, streamKey }: BroadcastTarget,
  signal: AbortSignal,
): Promise<void> {
  await connection.setLocalDescription();

  const response = await fetch(url, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${streamKey}`,
      'Content-Type': 'application/sdp',
    },
    body: connection.localDescription?.sdp,
    signal,
  });

  if (response.status !== 201) {
    throw new Error(`WHIP offer to ${url}: status ${response.status}`);
  }

  await connection.setRemoteDescription({
    type: 'answer',
    sdp: await response.text(),
  });
}

/**
 * Publishes to `target`, with a new connection after each failure, until the
 * returned function is called. `createConnection` adds the tracks to send.
 */
export function publishOverWhip(
  createConnection: () => PeerConnection,
  target: BroadcastTarget,
  onConnectionChange: (isConnected: boolean) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closeConnection: () => void;

  function connect(): void {
    const connection = createConnection();
    const controller = new AbortController();

    closeConnection = () => {
      clearTimeout(timer);

      if (!controller.signal.aborted) {
        controller.abort();
        connection.close();
        onConnectionChange(false);
      }
    };

    function handleFailure(): void {
      if (!controller.signal.aborted) {
        closeConnection();
        timer = setTimeout(connect, RETRY_DELAY_MS);
      }
    }

    connection.addEventListener('connectionstatechange', () => {
      const state = connection.connectionState;

      if (state === 'connected' && !controller.signal.aborted) {
        clearTimeout(timer);
        onConnectionChange(true);
      } else if (['disconnected', 'failed', 'closed'].includes(state)) {
        handleFailure();
      }
    });

    timer = setTimeout(handleFailure, CONNECT_TIMEOUT_MS);
    negotiateSession(connection, target, controller.signal).catch(
      handleFailure,
    );
  }

  connect();
  return () => closeConnection();
}
