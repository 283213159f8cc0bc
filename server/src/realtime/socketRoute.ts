import websocket from '@fastify/websocket';
import { Type } from 'typebox';
import type { Context } from '../context.ts';
import type { App, Module } from '../module.ts';
import { CLOSE_CODES } from './closeCodes.ts';
import { type EventListener, startEventListener } from './eventListener.ts';
import { defineFrameHandler } from './frames.ts';
import { serveSocket } from './serveSocket.ts';
import { sendFrame } from './socketHub.ts';

const MAX_FRAME_BYTES = 16 * 1024;

const pingHandler = defineFrameHandler(
  'ping',
  Type.Object({}),
  (_, connection) => sendFrame(connection, { type: 'pong', data: {} }),
);

export async function registerSocketRoute(
  app: App,
  context: Context,
  modules: Module[],
): Promise<void> {
  const frameHandlers = [
    pingHandler,
    ...modules.flatMap(module => module.frames ?? []),
  ];
  const eventHandlers = modules.map(module => module.events ?? {});
  let listener: Promise<EventListener> | undefined;

  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });

  // The first handshake starts the listener, and no socket opens before it listens.
  async function waitForListener(): Promise<void> {
    listener ??= startEventListener(context, eventHandlers, () => {
      app.websocketServer.clients.forEach(socket =>
        socket.close(CLOSE_CODES.resynchronize),
      );
    });
    await listener;
  }

  app.addHook('onClose', async () => (await listener)?.stop());

  app.get(
    '/ws',
    {
      websocket: true,
      preHandler: waitForListener,
      config: { access: 'public' },
      schema: {
        operationId: 'openSocket',
        description: 'A WebSocket whose frames are `{ type, data }`.',
      },
    },
    (socket, request) => {
      if (request.session) {
        serveSocket(context, frameHandlers, socket, request.session);
      } else {
        socket.close(CLOSE_CODES.unauthenticated);
      }
    },
  );
}
