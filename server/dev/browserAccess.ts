import cors from '@fastify/cors';
import type { App } from '../src/module.ts';

/** A phone needs neither CORS nor a substitute for the handshake's Authorization header. */
export async function allowBrowserPreview(app: App): Promise<void> {
  await app.register(cors, {
    origin: /^http:\/\/(localhost|[\d.]+)(:\d+)?$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });

  app.addHook('onRequest', async ({ headers }) => {
    const token = /^bearer, ?(\S+)$/.exec(
      headers['sec-websocket-protocol'] ?? '',
    )?.[1];

    if (token) {
      headers.authorization = `Bearer ${token}`;
    }
  });
}
