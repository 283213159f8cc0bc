import type { WebSocket } from '@fastify/websocket';
import type { Context } from '../context.ts';
import type { Session } from '../http/session.ts';
import { CLOSE_CODES } from './closeCodes.ts';
import { type FrameHandler, handleFrame } from './frames.ts';
import { type Connection, sendFrame } from './socketHub.ts';

/** Android stops the app's timers in the background, but still answers a protocol ping. */
const PING_INTERVAL_MS = 30_000;
const IDLE_TIMEOUT_MS = 70_000;
const RATE_WINDOW_MS = 60_000;
const MAX_PENDING_FRAMES = 200;
const MAX_BUFFERED_BYTES = 1024 * 1024;

function createConnection(socket: WebSocket, session: Session): Connection {
  return {
    session,
    close: code => socket.close(code),
    onClose: listener => socket.once('close', listener),
    sendText(text) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
        socket.terminate();
      } else {
        socket.send(text);
      }
    },
  };
}

/** Returns a function that counts one frame, and tells whether it is within the limit. */
function createFrameLimiter(context: Context): () => boolean {
  let windowStartMs = 0;
  let frameCount = 0;

  return () => {
    const nowMs = context.clock.now().getTime();

    if (nowMs - windowStartMs >= RATE_WINDOW_MS) {
      windowStartMs = nowMs;
      frameCount = 0;
    }

    frameCount += 1;
    return frameCount <= context.config.REQUESTS_PER_MINUTE;
  };
}

/** Handles a socket's frames one at a time, in the order that they were sent. */
export function serveSocket(
  context: Context,
  handlers: FrameHandler[],
  socket: WebSocket,
  session: Session,
): void {
  const connection = createConnection(socket, session);
  const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);
  const pingTimer = setInterval(() => socket.ping(), PING_INTERVAL_MS);
  const admitFrame = createFrameLimiter(context);
  let frameQueue = Promise.resolve();
  let pendingFrameCount = 0;

  async function processFrame(text: string): Promise<void> {
    try {
      if (socket.readyState === socket.OPEN) {
        await handleFrame(context, handlers, connection, text);
      }
    } catch (error) {
      // Closing makes the client resend its unacknowledged frames in order.
      context.logger.error(error, `frame of session ${session.id} failed`);
      socket.close(CLOSE_CODES.internalError);
    }

    pendingFrameCount -= 1;
  }

  socket.on('message', (data: Buffer) => {
    if (!admitFrame() || pendingFrameCount >= MAX_PENDING_FRAMES) {
      socket.close(CLOSE_CODES.rateLimited);
      return;
    }

    idleTimer.refresh();
    pendingFrameCount += 1;
    frameQueue = frameQueue.then(() => processFrame(data.toString()));
  });

  socket.on('pong', () => idleTimer.refresh());

  socket.on('close', () => {
    clearTimeout(idleTimer);
    clearInterval(pingTimer);
    // A frame in progress may still subscribe the connection to a topic.
    void frameQueue.then(() => context.sockets.unsubscribeAll(connection));
  });

  context.sockets.subscribe(connection, `user:${session.userId}`);
  context.sockets.subscribe(connection, `session:${session.id}`);
  context.sockets.subscribe(connection, 'show:all');
  sendFrame(connection, { type: 'ready', data: {} });
}
