import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { createApiClient } from '../../dev/apiClient.ts';
import { createDevDependencies } from '../../dev/devDependencies.ts';
import { buildApp } from '../../src/app.ts';
import { stopServer } from '../../src/stopServer.ts';
import type { TestServer } from './testServer.ts';

/**
 * Starts the production app with its own settings, until the test ends or calls
 * `stop`. `registerHooks` can also add routes.
 */
export async function startApp(
  server: TestServer,
  { settings = {}, registerHooks = undefined } = {},
) {
  const { app, context } = await buildApp(
    createDevDependencies({ ...server.context.config, ...settings }),
    registerHooks,
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  let stopping;
  const stop = () => (stopping ??= stopServer(app, context));
  onTestFinished(stop);

  return { app, context, url, stop, guest: createApiClient(app) };
}

/** The database's address is a socket that drops every connection. */
export async function startAppWithoutDatabase(server: TestServer) {
  const listener = createServer(socket => socket.destroy());
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close());

  return startApp(server, {
    settings: {
      DATABASE_URL: `postgresql://127.0.0.1:${listener.address().port}/rehang`,
      LOG_LEVEL: 'silent',
    },
  });
}
