import { expect, test } from 'vitest';
import { drainServer } from '../../src/stopServer.ts';
import { startApp, startAppWithoutDatabase } from '../support/apps.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

test('a server with a database is ready', async () => {
  expect((await server.guest.get('/health')).status).toBe(200);
});

test('a server without a database is live', async () => {
  const { guest } = await startAppWithoutDatabase(server);

  expect((await guest.get('/health/live')).status).toBe(200);
});

test('a server without a database is not ready', async () => {
  const { guest } = await startAppWithoutDatabase(server);

  expect(await guest.get('/health')).toMatchObject({
    status: 503,
    body: { code: 'service_unavailable' },
  });
});

test('a draining server is not ready, but is live', async () => {
  const { app, guest } = await startApp(server);

  await drainServer(app, 0);

  expect((await guest.get('/health')).status).toBe(503);
  expect((await guest.get('/health/live')).status).toBe(200);
});
