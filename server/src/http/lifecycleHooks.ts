import type { App } from '../module.ts';

/** Registered first, so that they also cover requests that another hook refuses. */
export function registerLifecycleHooks(app: App): void {
  app.addHook('onRequest', async (request, reply) => {
    reply.header('x-request-id', request.id);
  });

  // Node neither times out nor closes the connection of a refused WebSocket
  // handshake, and @fastify/websocket does so only if its own hook was reached.
  app.addHook('onResponse', async request => {
    if (request.headers.upgrade) {
      request.socket.destroy();
    }
  });
}
