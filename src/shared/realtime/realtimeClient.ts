import type { FrameType, ServerFrames } from './frames';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const PING_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 8000;
const MIN_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;

export interface RealtimeClient {
  /** Connects at once, or checks that the open connection is still alive. */
  ensureConnected(): void;
  disconnect(): void;
  /** Returns false, having sent nothing, unless the connection is ready. */
  sendFrame(type: string, data: object): boolean;
  subscribe<Type extends FrameType>(
    type: Type,
    listener: (data: ServerFrames[Type]) => void,
  ): () => void;
}

interface RealtimeOptions {
  openSocket(): WebSocket;
  onUnauthenticated(): void;
}

export function createRealtimeClient(options: RealtimeOptions): RealtimeClient {
  const subscriptions = new Set<{
    type: string;
    listener(data: unknown): void;
  }>();
  let socket: WebSocket | undefined;
  let isReady = false;
  let failureCount = 0;
  /** The next ping or connection attempt, or the deadline of a response. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendFrame(type: string, data: object): boolean {
    if (isReady) {
      socket?.send(JSON.stringify({ type, data }));
    }

    return isReady;
  }

  function disconnect(): void {
    clearTimeout(timer);
    isReady = false;

    if (socket) {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  }

  function scheduleReconnect(): void {
    const backoffMs = Math.min(
      MIN_BACKOFF_MS * 2 ** failureCount,
      MAX_BACKOFF_MS,
    );
    failureCount += 1;
    disconnect();
    // Jitter keeps the clients of a restarted server from returning together.
    setTimer(connect, backoffMs * (0.5 + Math.random() / 2));
  }

  function sendPing(): void {
    sendFrame('ping', {});
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  function handleFrame({ type, data }: { type: string; data: unknown }): void {
    if (type === 'ready' || type === 'pong') {
      isReady = true;
      failureCount = 0;
      setTimer(sendPing, PING_INTERVAL_MS);
    }

    for (const subscription of [...subscriptions]) {
      if (subscription.type === type) {
        subscription.listener(data);
      }
    }
  }

  function connect(): void {
    socket = options.openSocket();
    socket.onmessage = event => handleFrame(JSON.parse(event.data));
    socket.onclose = event => {
      if (event.code === UNAUTHENTICATED_CLOSE_CODE) {
        disconnect();
        options.onUnauthenticated();
      } else {
        scheduleReconnect();
      }
    };
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  return {
    disconnect,
    sendFrame,

    ensureConnected() {
      if (isReady) {
        sendPing();
      } else if (!socket) {
        connect();
      }
    },

    subscribe(type, listener) {
      const subscription = { type, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}
